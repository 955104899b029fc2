import type { ReactElement } from 'react';
import { OptionSheet } from '@shared/components/OptionSheet';
import { type Locale, locales, nativeLanguageNames, useLocale } from '@shared/i18n/languages';
import { useTranslation } from '@shared/i18n/useTranslation';

interface LanguageSheetProps {
  onSelect: (locale: Locale) => void;
  onClose: () => void;
}

export function LanguageSheet(props: LanguageSheetProps): ReactElement {
  const { t } = useTranslation();
  const [locale] = useLocale();
  const options = locales.map(value => ({ value, label: nativeLanguageNames[value] }));
  return <OptionSheet {...props} title={t('language.label')} options={options} value={locale} />;
}
