import { useTranslation } from 'react-i18next';
import type { Schemas } from '@shared/api/types';
import { useDevice } from '@shared/device/DeviceContext';

export type Locale = Schemas['Locale'];

export const DEFAULT_LOCALE: Locale = 'en';

export const nativeLanguageNames: Record<Locale, string> = { en: 'English', es: 'Español' };

export const locales = Object.keys(nativeLanguageNames) as Locale[];

function findLocale(languageTag: string): Locale | undefined {
  return locales.find(locale => languageTag === locale || languageTag.startsWith(`${locale}-`));
}

/** Returns the first supported language among the device's `languageTags`. */
export function selectDeviceLocale(languageTags: readonly string[]): Locale {
  return languageTags.map(findLocale).find(locale => locale !== undefined) ?? DEFAULT_LOCALE;
}

/** Returns the device's regional variant of `locale`, so that `en-GB` keeps its date format. */
export function selectRegionalTag(locale: Locale, languageTags: readonly string[]): string {
  return languageTags.find(tag => findLocale(tag) === locale) ?? locale;
}

/** The language of the interface and the function that changes it on this device. */
export function useLocale(): [Locale, (locale: Locale) => void] {
  const { i18n } = useTranslation();
  const device = useDevice();
  return [
    findLocale(i18n.language) ?? DEFAULT_LOCALE,
    locale => void i18n.changeLanguage(selectRegionalTag(locale, device.getLanguageTags())),
  ];
}
