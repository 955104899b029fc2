import * as Sentry from '@sentry/react-native';
import { createCrashReporter } from './createCrashReporter';

const DSN = 'http://key@127.0.0.1:1/1';

// The real SDK runs, with its transport replaced.
const mockSendEnvelope = jest.fn();
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  return { ...sdk, init: (options: object) => sdk.init({ ...options, transport }) };
});

async function getSentText() {
  await Sentry.flush();
  return JSON.stringify(mockSendEnvelope.mock.calls);
}

beforeEach(() => {
  // A development build sends stack traces to Metro for symbolication.
  jest.replaceProperty(globalThis as { __DEV__?: boolean }, '__DEV__', false);
  mockSendEnvelope.mockReset().mockResolvedValue({});
});

afterEach(async () => {
  await Sentry.close();
  jest.restoreAllMocks();
});

test('sends nothing without a DSN', async () => {
  createCrashReporter(undefined).reportError(new Error('Render failed'));

  await Sentry.flush();
  expect(mockSendEnvelope).not.toHaveBeenCalled();
});

test('sends an error with the breadcrumbs of the app', async () => {
  const reporter = createCrashReporter(DSN);

  reporter.addBreadcrumb('navigation', 'AuditLog');
  reporter.reportError(new Error('Render failed'));

  const sentText = await getSentText();
  expect(sentText).toContain('Render failed');
  expect(sentText).toContain('AuditLog');
});

test('omits the request body and the token of a failed request', async () => {
  const config = { data: 'meet at mid', headers: { Authorization: 'secret-token' } };

  createCrashReporter(DSN).reportError(Object.assign(new Error('Network Error'), { config }));

  const sentText = await getSentText();
  expect(sentText).toContain('Network Error');
  expect(sentText).not.toMatch(/meet at mid|secret-token/);
});

test('omits a thrown value that is not an Error', async () => {
  createCrashReporter(DSN).reportError('meet at mid');

  const sentText = await getSentText();
  expect(sentText).toContain('A value of type string was thrown');
  expect(sentText).not.toContain('meet at mid');
});

test('drops an event silently when Sentry is unreachable', async () => {
  const logError = jest.spyOn(console, 'error');
  mockSendEnvelope.mockRejectedValue(new Error('Connection refused'));

  createCrashReporter(DSN).reportError(new Error('Render failed'));

  await Sentry.flush();
  expect(mockSendEnvelope).toHaveBeenCalledTimes(1);
  expect(logError).not.toHaveBeenCalled();
});
