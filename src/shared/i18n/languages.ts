import type { Schemas } from '@shared/api/types';
import { useDevice } from '@shared/device/DeviceContext';
import { useTranslation } from '@shared/i18n/useTranslation';

export type Locale = Schemas['Locale'];

export const DEFAULT_LOCALE: Locale = 'en';

/** In the order of the language picker: by script, then by name. */
export const nativeLanguageNames: Record<Locale, string> = {
  id: 'Bahasa Indonesia',
  cs: 'Čeština',
  da: 'Dansk',
  de: 'Deutsch',
  en: 'English',
  es: 'Español',
  fr: 'Français',
  hr: 'Hrvatski',
  it: 'Italiano',
  lt: 'Lietuvių',
  hu: 'Magyar',
  nl: 'Nederlands',
  no: 'Norsk',
  pl: 'Polski',
  'pt-BR': 'Português do Brasil',
  ro: 'Română',
  fi: 'Suomi',
  sv: 'Svenska',
  vi: 'Tiếng Việt',
  tr: 'Türkçe',
  el: 'Ελληνικά',
  bg: 'Български',
  ru: 'Русский',
  uk: 'Українська',
  he: 'עברית',
  ar: 'العربية',
  hi: 'हिन्दी',
  th: 'ไทย',
  ko: '한국어',
  ja: '日本語',
  'zh-CN': '简体中文',
  'zh-TW': '繁體中文',
};

export const locales = Object.keys(nativeLanguageNames) as Locale[];

/** The language subtags that differ from their locale. Android still reports `iw` and `in`. */
const localeBySubtag: Partial<Record<string, Locale>> = {
  in: 'id',
  iw: 'he',
  nb: 'no',
  nn: 'no',
  pt: 'pt-BR',
  zh: 'zh-CN',
};

const TRADITIONAL_CHINESE_PATTERN = /^zh-(Hant|TW|HK|MO)\b/;

/** Returns the locale that serves a BCP 47 tag, if there is one. */
export function findLocale(languageTag: string): Locale | undefined {
  if (TRADITIONAL_CHINESE_PATTERN.test(languageTag)) {
    return 'zh-TW';
  }
  const [subtag = ''] = languageTag.split('-');
  return localeBySubtag[subtag] ?? locales.find(locale => locale === subtag);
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
