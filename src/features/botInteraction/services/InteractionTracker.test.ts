import { botLimits } from '@shared/api/botLimits';
import { RequestError } from '@shared/api/RequestError';
import { InteractionTracker } from './InteractionTracker';

const press = { type: 'button', messageId: 'message-1', componentId: 'join' } as const;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createTracker() {
  const sendRequest = jest.fn().mockResolvedValue(undefined);
  const tracker = new InteractionTracker(sendRequest);
  const getInteraction = () => tracker.store.getState().interactions[0];
  const listSentIds = (): string[] => sendRequest.mock.calls.map(([, request]) => request.id);
  const endFirst = () => tracker.endInteraction({ id: listSentIds()[0]!, channelId: 'general' });
  return { tracker, sendRequest, getInteraction, listSentIds, endFirst };
}

test('an interaction without a response times out', async () => {
  const { tracker, getInteraction } = createTracker();
  await tracker.startInteraction('general', press);

  jest.advanceTimersByTime(botLimits.interactionTimeoutMs);

  expect(getInteraction()?.status).toBe('unanswered');
});

test('a response that precedes the HTTP response ends the interaction', async () => {
  const { tracker, getInteraction, endFirst } = createTracker();
  const request = tracker.startInteraction('general', press);

  endFirst();
  await request;
  jest.runAllTimers();

  expect(getInteraction()).toBeUndefined();
});

test('a late response clears the timeout', async () => {
  const { tracker, getInteraction, endFirst } = createTracker();
  await tracker.startInteraction('general', press);
  jest.runAllTimers();

  endFirst();

  expect(getInteraction()).toBeUndefined();
});

test('the timeout does not replace the error of a flow', async () => {
  const { tracker, getInteraction, listSentIds } = createTracker();
  await tracker.startInteraction('general', press);

  tracker.endInteraction({ id: listSentIds()[0]!, channelId: 'general', errorCode: 'forbidden' });
  jest.runAllTimers();

  expect(getInteraction()).toMatchObject({ status: 'failed', failure: { code: 'forbidden' } });
});

test('an undelivered request is retried with the same id', async () => {
  const { tracker, sendRequest, getInteraction, listSentIds } = createTracker();
  sendRequest.mockRejectedValueOnce(new RequestError({ code: 'timeout', message: 'timeout' }));
  await tracker.startInteraction('general', press);

  await tracker.retryInteraction(getInteraction()!);

  expect(listSentIds()[1]).toBe(listSentIds()[0]);
});

test('an unanswered request is retried with a new id', async () => {
  const { tracker, getInteraction, listSentIds } = createTracker();
  await tracker.startInteraction('general', press);
  jest.runAllTimers();

  await tracker.retryInteraction(getInteraction()!);

  expect(new Set(listSentIds()).size).toBe(2);
});
