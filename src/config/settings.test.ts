import { parseSettings } from './settings';

test('accepts an API URL without a Sentry DSN', () => {
  expect(parseSettings({ apiUrl: 'https://api.example.com' })).toEqual({
    apiUrl: 'https://api.example.com',
  });
});

test('removes the trailing slash of the API URL', () => {
  expect(parseSettings({ apiUrl: 'http://127.0.0.1:8080/' }).apiUrl).toBe('http://127.0.0.1:8080');
});

test.each([undefined, '', 'api.example.com', 'ftp://example.com', 'https://example.com?a=1'])(
  'rejects the API URL %j',
  apiUrl => {
    expect(() => parseSettings({ apiUrl })).toThrow('apiUrl');
  },
);

test('accepts a Sentry DSN', () => {
  const settings = { apiUrl: 'https://example.com', sentryDsn: 'https://key@sentry.example.com/1' };

  expect(parseSettings(settings)).toEqual(settings);
});

test('rejects a Sentry DSN without a key', () => {
  const settings = { apiUrl: 'https://example.com', sentryDsn: 'https://sentry.example.com/1' };

  expect(() => parseSettings(settings)).toThrow('sentryDsn');
});
