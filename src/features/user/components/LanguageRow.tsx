import { type ReactElement, useState } from 'react';
import { ListRow } from '@shared/components/ListRow';
import { type Locale, nativeLanguageNames, useLocale } from '@shared/i18n/languages';
import { useTranslation } from '@shared/i18n/useTranslation';
import { LanguageSheet } from './LanguageSheet';

export function LanguageRow({ onSelect }: { onSelect: (locale: Locale) => void }): ReactElement {
  const { t } = useTranslation();
  const [locale] = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="translate"
        label={t('language.label')}
        value={nativeLanguageNames[locale]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LanguageSheet onSelect={onSelect} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
