import { scrubBreadcrumb, scrubEvent } from './scrubbing';

describe('scrubBreadcrumb', () => {
  test.each(['console', 'touch', 'ui.input', 'ui.click', 'xhr', 'http', 'sentry.event', undefined])(
    'drops the category %s',
    category => {
      expect(scrubBreadcrumb({ category, message: 'meet at mid' })).toBeNull();
    },
  );

  test('keeps a breadcrumb of the app without its data', () => {
    const breadcrumb = { category: 'navigation', message: 'Channel', timestamp: 1 };

    expect(scrubBreadcrumb({ ...breadcrumb, data: { code: 'K7QX2M' } })).toEqual(breadcrumb);
  });
});

describe('scrubEvent', () => {
  test('removes the request, the user, the message and the extra data', () => {
    const event = scrubEvent({
      type: undefined,
      release: '1.0',
      request: { data: { content: 'meet at mid' }, query_string: 'cursor=1' },
      user: { email: 'ana@example.com' },
      message: 'meet at mid',
      extra: { __serialized__: { content: 'meet at mid' } },
    });

    expect(event).toEqual({ release: '1.0' });
  });

  test('drops the breadcrumbs that the native SDK added', () => {
    const event = scrubEvent({
      type: undefined,
      breadcrumbs: [
        { category: 'http', data: { url: 'https://example.com/invites/K7QX2M' } },
        { category: 'realtime', message: 'connected' },
      ],
    });

    expect(event.breadcrumbs).toEqual([{ category: 'realtime', message: 'connected' }]);
  });

  test('keeps the type, message and stack trace of a runtime error', () => {
    const exception = {
      type: 'TypeError',
      value: "Cannot read property 'id' of undefined",
      stacktrace: { frames: [{ function: 'MessageRow', lineno: 12 }] },
    };

    const event = scrubEvent({ type: undefined, exception: { values: [exception] } });

    expect(event.exception?.values).toEqual([exception]);
  });

  test.each([
    ['Invalid payload {"content":"meet\nat mid"}', 'Invalid payload [redacted]'],
    ['Unexpected text "meet at mid"', 'Unexpected text [redacted]'],
    ['Cannot open fivestack://invite/K7QX2M now', 'Cannot open [redacted] now'],
    ['POST /invites/K7QX2M/redeem failed', 'POST [redacted] failed'],
    ['Token eyJhbGciOi.eyJzdWIi.c2ln expired', 'Token [redacted] expired'],
    ['Header Bearer opaque-token rejected', 'Header [redacted] rejected'],
    ['No account for ana@example.com', 'No account for [redacted]'],
  ])('redacts the error message %j', (value, expected) => {
    const event = scrubEvent({ type: undefined, exception: { values: [{ value }] } });

    expect(event.exception?.values).toEqual([{ value: expected }]);
  });
});
