import fc from 'fast-check';
import { type FailureCode, RequestError } from '@shared/api/RequestError';
import { Outbox } from './Outbox';

function buildError(code: FailureCode, details = {}) {
  return new RequestError({ code, message: code, ...details });
}

function createTestOutbox(storedEntries = []) {
  let nextId = 0;
  const dependencies = {
    isConnected: jest.fn(() => true),
    deliver: jest.fn(async _entry => {}),
    save: jest.fn(async _entries => {}),
    onSaveError: jest.fn(),
    createId: () => `entry-${(nextId += 1)}`,
    getTime: () => new Date(0),
    sleep: jest.fn(async _durationMs => {}),
  };
  const outbox = new Outbox(storedEntries, dependencies);
  return {
    outbox,
    ...dependencies,
    send: (content: string, channelId = 'a') =>
      outbox.enqueue(channelId, { type: 'send', content }),
    listAttempts: () => dependencies.deliver.mock.calls.map(([entry]) => entry.operation.content),
  };
}

function waitUntilIdle() {
  return new Promise(resolve => setImmediate(resolve));
}

test('does not deliver an entry before it is saved', async () => {
  const { send, save, deliver } = createTestOutbox();
  save.mockReturnValue(new Promise(() => {}));

  send('gg');
  await waitUntilIdle();

  expect(deliver).not.toHaveBeenCalled();
});

test('delivers an entry that could not be saved', async () => {
  const { send, save, listAttempts } = createTestOutbox();
  save.mockRejectedValue(new Error('disk full'));

  send('gg');
  await waitUntilIdle();

  expect(listAttempts()).toEqual(['gg']);
});

test('makes no attempt while disconnected', async () => {
  const { send, isConnected, deliver } = createTestOutbox();
  isConnected.mockReturnValue(false);

  send('gg');
  await waitUntilIdle();

  expect(deliver).not.toHaveBeenCalled();
});

test('delivers saved entries in order after a restart', async () => {
  const offline = createTestOutbox();
  offline.isConnected.mockReturnValue(false);
  ['first', 'second'].forEach(content => offline.send(content));

  const restarted = createTestOutbox(offline.save.mock.lastCall?.[0]);
  restarted.outbox.drain();
  await waitUntilIdle();

  expect(restarted.listAttempts()).toEqual(['first', 'second']);
});

test('repeats a send with the same client id', async () => {
  const { send, deliver } = createTestOutbox();
  deliver.mockRejectedValueOnce(buildError('timeout'));

  send('gg');
  await waitUntilIdle();

  expect(deliver.mock.calls.map(([entry]) => entry.id)).toEqual(['entry-1', 'entry-1']);
});

test('fails an entry after three attempts', async () => {
  const { outbox, send, deliver } = createTestOutbox();
  deliver.mockRejectedValue(buildError('timeout'));

  send('gg');
  await waitUntilIdle();

  expect(outbox.store.getState()).toMatchObject([
    { attemptCount: 3, failure: { code: 'timeout' } },
  ]);
});

test('fails a rejected entry at once and continues with the next', async () => {
  const { send, deliver, listAttempts } = createTestOutbox();
  deliver.mockRejectedValueOnce(buildError('forbidden'));

  send('first');
  send('second');
  await waitUntilIdle();

  expect(listAttempts()).toEqual(['first', 'second']);
});

test('waits out a rate limit without counting an attempt', async () => {
  const { outbox, send, deliver, sleep } = createTestOutbox();
  for (let count = 0; count < 5; count += 1) {
    deliver.mockRejectedValueOnce(buildError('rate_limited', { retryAfterMs: 450 }));
  }

  send('gg');
  await waitUntilIdle();

  expect(sleep).toHaveBeenLastCalledWith(450);
  expect(outbox.store.getState()).toEqual([]);
});

test('delivers a failed entry when the user retries', async () => {
  const { outbox, send, deliver } = createTestOutbox();
  deliver.mockRejectedValueOnce(buildError('forbidden'));
  send('gg');
  await waitUntilIdle();

  outbox.retry('entry-1');
  await waitUntilIdle();

  expect(outbox.store.getState()).toEqual([]);
});

test('does not let one channel delay another', async () => {
  const { send, deliver, listAttempts } = createTestOutbox();
  deliver.mockReturnValueOnce(new Promise(() => {}));
  send('pending', 'a');
  await waitUntilIdle();

  send('waiting', 'a');
  send('independent', 'b');
  await waitUntilIdle();

  expect(listAttempts()).toEqual(['pending', 'independent']);
});

test('drops a failed edit when the message is edited again', async () => {
  const { outbox, deliver } = createTestOutbox();
  deliver.mockRejectedValueOnce(buildError('invalid_text'));
  outbox.enqueue('a', { type: 'edit', messageId: 'm', content: 'first' });
  await waitUntilIdle();

  outbox.enqueue('a', { type: 'edit', messageId: 'm', content: 'second' });
  await waitUntilIdle();

  expect(outbox.store.getState()).toEqual([]);
});

test('delivers or fails every entry, in order, under any sequence of errors', async () => {
  const outcomes = fc.array(fc.constantFrom(null, 'timeout', 'rate_limited', 'forbidden'));
  await fc.assert(
    fc.asyncProperty(outcomes, async errorCodes => {
      const { outbox, send, deliver } = createTestOutbox();
      const contents = ['1', '2', '3', '4', '5'];
      const delivered = [];
      deliver.mockImplementation(async ({ operation }) => {
        const code = errorCodes[deliver.mock.calls.length - 1];
        if (code) {
          throw buildError(code);
        }
        delivered.push(operation.content);
      });

      contents.forEach(content => send(content));
      await waitUntilIdle();

      const failed = outbox.store.getState().filter(entry => entry.failure);
      const failedContents = failed.map(({ operation }) => operation.content);
      expect(delivered).toEqual(contents.filter(content => !failedContents.includes(content)));
    }),
  );
});

test('waits out a short slow mode delay', async () => {
  const { send, deliver, listAttempts } = createTestOutbox();
  deliver.mockRejectedValueOnce(buildError('slow_mode', { retryAfterMs: 4000 }));

  send('gg');
  await waitUntilIdle();

  expect(listAttempts()).toEqual(['gg', 'gg']);
});

test('keeps a message as failed after a long slow mode delay', async () => {
  const { outbox, send, deliver } = createTestOutbox();
  deliver.mockRejectedValueOnce(buildError('slow_mode', { retryAfterMs: 3_600_000 }));

  send('gg');
  await waitUntilIdle();

  expect(outbox.store.getState()).toMatchObject([
    { operation: { content: 'gg' }, failure: { code: 'slow_mode' } },
  ]);
});
