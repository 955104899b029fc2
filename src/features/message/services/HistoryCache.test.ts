import { QueryObserver } from '@tanstack/react-query';
import fc from 'fast-check';
import { createQueryClient } from '@shared/api/queryClient';
import { buildMessage } from '@test/factories';
import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { buildReplyPreview } from '../messagePreview';
import { type History, listMessages } from './history';
import { getHistoryKey, HistoryCache } from './HistoryCache';

const queryKey = getHistoryKey('channel-1');

function createCache(sequences: number[], nextCursor?: string) {
  const queryClient = createQueryClient(createFakeDevice().crashReporter);
  const items = sequences.map(sequence => buildMessage(sequence));
  queryClient.setQueryData(queryKey, { pages: [{ items, nextCursor }], pageParams: [undefined] });
  const getHistory = () => queryClient.getQueryData(queryKey) as History;
  return {
    queryClient,
    cache: new HistoryCache(queryClient),
    getHistory,
    listSequences: () => listMessages(getHistory()).map(({ sequence }) => sequence),
  };
}

function buildReactionChange(version: number) {
  return {
    channelId: 'channel-1',
    messageId: buildMessage(1).id,
    reactions: { version, counts: [{ emoji: '🔥', count: version }] },
    userId: 'user-1',
    userReactions: { version, emojis: ['🔥'] },
  };
}

test('orders messages by sequence, whatever their arrival order and repetition', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 20 })), sequences => {
      const { cache, listSequences } = createCache([]);

      sequences.forEach(sequence => cache.addMessage(buildMessage(sequence)));

      expect(listSequences()).toEqual([...new Set(sequences)].sort((a, b) => b - a));
    }),
  );
});

test('keeps the highest revision, whatever the arrival order', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(9), { minLength: 1 }), revisions => {
      const { cache, getHistory } = createCache([1]);

      revisions.forEach(revision => cache.editMessage(buildMessage(1, { revision })));

      expect(listMessages(getHistory())[0]?.revision).toBe(Math.max(...revisions));
    }),
  );
});

test('does not restore a deleted message when its acknowledgement arrives late', () => {
  const { cache, listSequences } = createCache([1]);

  cache.deleteMessage({ id: 'message-2', channelId: 'channel-1' });
  cache.addMessage(buildMessage(2));

  expect(listSequences()).toEqual([1]);
});

test('ignores a message that is older than the loaded range', () => {
  const { cache, listSequences } = createCache([51, 50], '50');

  cache.addMessage(buildMessage(7));

  expect(listSequences()).toEqual([51, 50]);
});

test('does not append to the stale history of a closed channel', async () => {
  const { queryClient, cache, listSequences } = createCache([1]);
  await queryClient.invalidateQueries();

  cache.addMessage(buildMessage(122));

  expect(listSequences()).toEqual([1]);
});

test('keeps the newest 100 messages of a closed channel, with a cursor to the rest', () => {
  const { cache, getHistory } = createCache([]);

  for (let sequence = 1; sequence <= 130; sequence += 1) {
    cache.addMessage(buildMessage(sequence));
  }

  expect(getHistory().pages).toMatchObject([{ items: { length: 100 }, nextCursor: '31' }]);
});

test('keeps the newest reactions, whatever the arrival order', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1 }), versions => {
      const { cache, getHistory } = createCache([1]);

      versions.forEach(version => cache.changeReactions(buildReactionChange(version), false));

      expect(listMessages(getHistory())[0]?.reactions?.version).toBe(Math.max(...versions));
    }),
    { seed: 1 },
  );
});

test('keeps the reactions of an edited message', () => {
  const { cache, getHistory } = createCache([1]);
  cache.changeReactions(buildReactionChange(1), true);

  cache.editMessage(buildMessage(1, { revision: 1 }));

  expect(listMessages(getHistory())[0]).toMatchObject({
    revision: 1,
    ownReactions: { emojis: ['🔥'] },
  });
});

test('erases the text of a deleted message from its replies', () => {
  const { cache, getHistory } = createCache([1]);
  cache.addMessage(buildMessage(2, { replyTo: buildReplyPreview(buildMessage(1)) }));

  cache.deleteMessage({ id: 'message-1', channelId: 'channel-1' });

  expect(listMessages(getHistory())).toMatchObject([{ replyTo: { content: '', isDeleted: true } }]);
});

test('moves a released message to its new sequence', () => {
  const { cache, listSequences } = createCache([2]);
  cache.addMessage(buildMessage(1, { filtered: true }));

  cache.addMessage(buildMessage(1, { sequence: 3, revision: 1 }));

  expect(listSequences()).toEqual([3, 2]);
});

test.each([
  { received: { revision: 1 }, expectedSequences: [] },
  { received: { revision: 1, filtered: true }, expectedSequences: [1] },
  { received: { revision: 2 }, expectedSequences: [1] },
])(
  'lists $expectedSequences when $received follows a hold at revision 1',
  ({ received, expectedSequences }) => {
    const { cache, listSequences } = createCache([1]);
    cache.deleteMessage({ id: 'message-1', channelId: 'channel-1', revision: 1 });

    cache.addMessage(buildMessage(1, received));

    expect(listSequences()).toEqual(expectedSequences);
  },
);

describe('an open history of 500 messages', () => {
  function createFullCache() {
    const result = createCache(Array.from({ length: 500 }, (_, index) => 500 - index));
    const observer = new QueryObserver(result.queryClient, {
      queryKey,
      queryFn: result.getHistory,
    });
    const closeChannel = observer.subscribe(() => {});
    result.cache.addMessage(buildMessage(501));
    return { ...result, closeChannel };
  }

  test('takes a cursor instead of a new message', () => {
    expect(createFullCache().getHistory().pages).toMatchObject([
      { items: { length: 500 }, newerCursor: '500' },
    ]);
  });

  test('is stale once it has been closed', () => {
    const { queryClient, cache, closeChannel } = createFullCache();

    closeChannel();
    cache.releaseOlderPages('channel-1');

    expect(queryClient.getQueryState(queryKey)?.isInvalidated).toBe(true);
  });
});

test('evicts the history that is not among the 50 most recently opened', () => {
  const { queryClient, cache, getHistory } = createCache([1]);
  const recentIds = Array.from({ length: 50 }, (_, index) => `recent-${index}`);
  recentIds.forEach(id => queryClient.setQueryData(getHistoryKey(id), getHistory()));

  cache.evictHistories(recentIds);

  const cachedKeys = queryClient.getQueriesData({}).map(([key]) => key);
  expect(cachedKeys).toEqual(recentIds.map(getHistoryKey));
});
