import { type BackendModule, createInstance, type i18n } from 'i18next';
import {
  DEFAULT_LOCALE,
  findLocale,
  selectDeviceLocale,
  selectRegionalTag,
} from '@shared/i18n/languages';
import { catalogueLoaders } from './catalogues';
import type en from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const bundledCatalogues: BackendModule = {
  type: 'backend',
  init: () => {},
  read: (languageTag, _namespace, callback) =>
    callback(null, catalogueLoaders[findLocale(languageTag) ?? DEFAULT_LOCALE]()),
};

/** Creates an instance in the first supported language among the device's `languageTags`. */
export function createI18n(languageTags: readonly string[]): i18n {
  const instance = createInstance().use(bundledCatalogues);
  void instance.init({
    load: 'currentOnly',
    lng: selectRegionalTag(selectDeviceLocale(languageTags), languageTags),
    fallbackLng: DEFAULT_LOCALE,
    initAsync: false,
    // Text components render no markup, so values need no HTML escaping.
    interpolation: { escapeValue: false },
  });
  return instance;
}
