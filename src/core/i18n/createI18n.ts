import { createInstance, type i18n } from 'i18next';
import {
  DEFAULT_LOCALE,
  type Locale,
  selectDeviceLocale,
  selectRegionalTag,
} from '@shared/i18n/languages';
import en from './locales/en.json';
import es from './locales/es.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources: Record<Locale, { translation: typeof en }> = {
  en: { translation: en },
  es: { translation: es },
};

/** Creates an instance in the first supported language among the device's `languageTags`. */
export function createI18n(languageTags: readonly string[]): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: selectRegionalTag(selectDeviceLocale(languageTags), languageTags),
    fallbackLng: DEFAULT_LOCALE,
    initAsync: false,
    // Text components render no markup, so values need no HTML escaping.
    interpolation: { escapeValue: false },
  });
  return instance;
}
