import { describeFailure } from '@shared/i18n/describeFailure';
import { createI18n } from './createI18n';
import en from './locales/en.json';

test('starts in the first supported device language', () => {
  expect(createI18n(['sw-KE', 'es-MX', 'en-US']).t('common.retry')).toBe('Reintentar');
});

test('formats times for the region of the device', () => {
  const date = new Date(2027, 0, 10, 21, 5);

  expect(createI18n(['en-GB']).t('time.time', { date })).toBe('21:05');
});

test('shows a value that looks like a placeholder as it is', () => {
  const name = '{{url}} $t(common.retry) <b>';

  expect(createI18n(['en']).t('channel.startTitle', { name })).toBe(`Welcome to #${name}`);
});

test('describes an unknown error code as an internal error', () => {
  const { t } = createI18n(['en']);

  expect(describeFailure(t, { code: 'new_code' as never })).toBe(en.errors.internal);
});

test.each([
  ['nb-NO', 'no'],
  ['iw-IL', 'he'],
  ['pt-PT', 'pt-BR'],
  ['zh-Hans-HK', 'zh-CN'],
  ['zh-Hant-CN', 'zh-TW'],
  ['zh-HK', 'zh-TW'],
])('a device in %s gets the catalogue %s', (languageTag, locale) => {
  expect(createI18n([languageTag]).t('common.retry')).toBe(
    require(`./locales/${locale}.json`).common.retry,
  );
});

test('loads only the active catalogue and English', () => {
  expect(Object.keys(createI18n(['de-AT']).store.data).sort()).toEqual(['de-AT', 'en']);
});

test('selects the plural form of the language', () => {
  const { t } = createI18n(['pl']);

  expect([1, 2, 5].map(count => t('time.hours', { count }))).toEqual([
    '1 godzina',
    '2 godziny',
    '5 godzin',
  ]);
});
