import { getLocales } from 'react-native-localize';

export function getLanguageTags(): string[] {
  return getLocales().map(locale => locale.languageTag);
}
