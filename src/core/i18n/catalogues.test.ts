import { readFileSync } from 'node:fs';
import { findLocale, type Locale, locales } from '@shared/i18n/languages';
import { catalogueLoaders } from './catalogues';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const MAX_UNTRANSLATED_SHARE = 0.02;

function flattenCatalogue(catalogue: object, prefix = ''): [string, string][] {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenCatalogue(value, `${prefix}${key}.`),
  );
}

function loadTexts(locale: Locale) {
  return new Map(flattenCatalogue(catalogueLoaders[locale]() as object));
}

function listPlaceholders(text = '') {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
}

/** Whether the plural form of `key` covers one number only, so that its text can spell it out. */
function coversOneCount(key: string, locale: Locale) {
  const rules = new Intl.PluralRules(locale);
  const counts = Array.from({ length: 200 }, (_, count) => count);
  return counts.filter(count => key.endsWith(`_${rules.select(count)}`)).length === 1;
}

function countPluralFormsAboveTwo(locale: Locale) {
  const rules = new Intl.PluralRules(locale);
  return new Set(Array.from({ length: 200 }, (_, index) => rules.select(index + 3))).size;
}

const english = loadTexts('en');

describe.each(locales)('%s', locale => {
  const texts = loadTexts(locale);

  test('has every key, with every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
    const expectedKeys = [...english.keys()].flatMap(key =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map(category => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
        : key,
    );

    expect([...texts.keys()].sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('keeps the placeholders of English', () => {
    const changedKeys = [...texts].filter(([key, text]) => {
      const isCountOptional = PLURAL_SUFFIX_PATTERN.test(key) && coversOneCount(key, locale);
      const listRequired = (source?: string) =>
        listPlaceholders(source).filter(name => !(isCountOptional && name.startsWith('{{count')));
      const source = english.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'));
      return String(listRequired(text)) !== String(listRequired(source));
    });

    expect(changedKeys).toEqual([]);
  });
});

test('English formats every count and limit as a number', () => {
  const unformatted = [...english].filter(([, text]) => /\{\{(count|limit)\}\}/.test(text));

  expect(unformatted).toEqual([]);
});

// A limit selects no plural form. In these languages, a noun after it would need one.
test.each(locales.filter(locale => countPluralFormsAboveTwo(locale) > 1))(
  '%s puts no word after a limit',
  locale => {
    const inflected = [...loadTexts(locale)].filter(([, text]) =>
      /\{\{limit, number\}\}\s\p{L}/u.test(text),
    );

    expect(inflected).toEqual([]);
  },
);

test.each(locales.filter(locale => locale !== 'en'))('%s is not left in English', locale => {
  const texts = loadTexts(locale);
  // A single word, such as "Bot", is often the same in another language.
  const sentences = [...english].filter(([, text]) => /[a-z]+ [a-z]+ [a-z]+/i.test(text));

  const untranslated = sentences.filter(([key, text]) => texts.get(key) === text);

  expect(untranslated.length / sentences.length).toBeLessThan(MAX_UNTRANSLATED_SHARE);
});

test("iOS's permission prompts have every language", () => {
  const path = `${__dirname}/../../../ios/Fivestack/InfoPlist.xcstrings`;
  const { strings } = JSON.parse(readFileSync(path, 'utf8'));

  for (const { localizations } of Object.values<{ localizations: object }>(strings)) {
    expect(Object.keys(localizations).map(findLocale).sort()).toEqual([...locales].sort());
  }
});
