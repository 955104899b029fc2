import { AccountStorage } from '@shared/storage/AccountStorage';
import { createMemoryStorage } from '@test/fakes/createFakeDevice';
import { UploadQueue } from './UploadQueue';

const HOUR_MS = 60 * 60_000;
const file = {
  name: 'ace.png',
  type: 'image/png',
  size: 1,
  uri: '',
  width: 1,
  height: 1,
  body: {},
};

/** Uploads `file` with `response`, and returns the uploads after a restart `elapsedMs` later. */
async function listUploadsAfterRestart(response: Promise<unknown>, elapsedMs: number) {
  const storage = await AccountStorage.open(createMemoryStorage(), 'account-1');
  const scope = { http: jest.fn().mockReturnValue(response), storage };
  new UploadQueue(scope, jest.fn()).add('channel-1', file);
  await jest.advanceTimersByTimeAsync(elapsedMs);
  const restartedQueue = new UploadQueue(scope, jest.fn());
  restartedQueue.removeExpired();
  return restartedQueue.store.getState();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('restores a finished upload without its local file', async () => {
  const uploads = await listUploadsAfterRestart(Promise.resolve({ id: 'attachment-1' }), HOUR_MS);

  expect(uploads).toMatchObject([{ attachment: { id: 'attachment-1' }, file: undefined }]);
});

test('does not restore an unfinished upload', async () => {
  expect(await listUploadsAfterRestart(new Promise(() => {}), HOUR_MS)).toEqual([]);
});

test('removes an upload that the backend has discarded', async () => {
  expect(await listUploadsAfterRestart(Promise.resolve({}), 24 * HOUR_MS)).toEqual([]);
});
