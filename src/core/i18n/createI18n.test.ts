import { describeFailure } from '@shared/i18n/describeFailure';
import { createI18n } from './createI18n';
import en from './locales/en.json';
import es from './locales/es.json';

/** Maps each key, without its plural suffix, to the placeholders of its text. */
function collectPlaceholders(catalogue: object, prefix = '') {
  return Object.entries(catalogue).reduce((result, [key, value]) => {
    const path = prefix + key.replace(/_(one|many|other)$/, '');
    return typeof value === 'string'
      ? { ...result, [path]: (value.match(/\{\{\w+/g) ?? []).sort() }
      : { ...result, ...collectPlaceholders(value, `${path}.`) };
  }, {});
}

test('Spanish has the keys and placeholders of English', () => {
  expect(collectPlaceholders(es)).toEqual(collectPlaceholders(en));
});

test('starts in the first supported device language', () => {
  expect(createI18n(['fi-FI', 'es-MX', 'en-US']).t('common.retry')).toBe('Reintentar');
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
