import { type ReactElement, useState } from 'react';
import { LanguageSheet } from '@features/user';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { nativeLanguageNames, useLocale } from '@shared/i18n/languages';
import { useTranslation } from '@shared/i18n/useTranslation';

export function LanguageButton(): ReactElement {
  const { t } = useTranslation();
  const [locale, setLocale] = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const language = nativeLanguageNames[locale];

  return (
    <>
      <Touchable
        aria-label={t('language.current', { language })}
        onPress={() => setIsSheetOpen(true)}
        className="min-h-touch flex-row items-center gap-1.5"
      >
        <Icon name="translate" size={18} color="text" />
        <Text variant="labelSmall">{language}</Text>
        <Icon name="chevron-down" size={18} color="text" />
      </Touchable>
      {isSheetOpen && <LanguageSheet onSelect={setLocale} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
