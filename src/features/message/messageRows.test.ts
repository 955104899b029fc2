import { buildMessage, currentUser } from '@test/factories';
import { buildMessageRows, findFirstUnreadRow } from './messageRows';

function buildEntry(operation, overrides = {}) {
  const createdAt = '2027-01-01T12:00:00Z';
  return {
    id: 'entry-1',
    channelId: 'channel-1',
    operation,
    createdAt,
    attemptCount: 0,
    ...overrides,
  };
}

function listContents(messages, entries) {
  return buildMessageRows(messages, entries, currentUser).map(({ content }) => content);
}

test('lists queued messages after the stored ones', () => {
  const entries = [buildEntry({ type: 'send', content: 'queued' })];

  expect(listContents([buildMessage(2), buildMessage(1)], entries)).toEqual([
    'message 1',
    'message 2',
    'queued',
  ]);
});

test('shows a queued message once after it is stored', () => {
  const message = buildMessage(1, { author: currentUser, clientId: 'entry-1', content: 'gg' });

  expect(listContents([message], [buildEntry({ type: 'send', content: 'gg' })])).toEqual(['gg']);
});

test('shows a queued message whose client id another author used', () => {
  const message = buildMessage(1, { clientId: 'entry-1' });

  expect(listContents([message], [buildEntry({ type: 'send', content: 'gg' })])).toHaveLength(2);
});

test('shows the text of a queued edit', () => {
  const entry = buildEntry({ type: 'edit', messageId: 'message-1', content: 'edited' });

  expect(listContents([buildMessage(1)], [entry])).toEqual(['edited']);
});

test('hides a message whose deletion is queued', () => {
  const entry = buildEntry({ type: 'delete', messageId: 'message-1' });

  expect(listContents([buildMessage(1)], [entry])).toEqual([]);
});

test('shows a message again when its deletion failed', () => {
  const entry = buildEntry(
    { type: 'delete', messageId: 'message-1' },
    { failure: { code: 'timeout' } },
  );

  expect(listContents([buildMessage(1)], [entry])).toEqual(['message 1']);
});

test('updates a row when its first reaction is queued', () => {
  const messages = [buildMessage(1)];
  const entry = buildEntry({ type: 'react', messageId: 'message-1', emoji: '🔥', isAdded: true });

  const [previousRow] = buildMessageRows(messages, [], currentUser);
  const [row] = buildMessageRows(messages, [entry], currentUser);

  expect([previousRow?.hasReactions, row?.hasReactions]).toEqual([false, true]);
});

test.each([
  ['the same author within 5 minutes', { createdAt: '2027-01-01T12:05:00Z' }, false],
  ['the same author after 5 minutes', { createdAt: '2027-01-01T12:05:01Z' }, true],
  ['another author', { author: currentUser }, true],
])('grouping of a message by %s', (_description, overrides, expectedGroupStart) => {
  const rows = buildMessageRows([buildMessage(2, overrides), buildMessage(1)], [], currentUser);

  expect(rows[1]?.isGroupStart).toBe(expectedGroupStart);
});

test('finds the first unread message by another user', () => {
  const author = { id: 'other-user', username: 'other' };
  const messages = [
    buildMessage(3, { author }),
    buildMessage(2, { author: currentUser }),
    buildMessage(1, { author }),
  ];
  const rows = buildMessageRows(messages, [], currentUser);

  expect(findFirstUnreadRow(rows, 1, currentUser.id, true)?.content).toBe('message 3');
});

test.each([
  { readSequence: 4, expectedContent: 'message 5' },
  { readSequence: 3, expectedContent: undefined },
])(
  'finds $expectedContent after sequence $readSequence when older pages are not loaded',
  ({ readSequence, expectedContent }) => {
    const rows = buildMessageRows([buildMessage(6), buildMessage(5)], [], currentUser);

    expect(findFirstUnreadRow(rows, readSequence, currentUser.id, false)?.content).toBe(
      expectedContent,
    );
  },
);

test('keeps the identity of a row that a new message does not affect', () => {
  const messages = [buildMessage(2), buildMessage(1)];
  const [firstRow] = buildMessageRows(messages, [], currentUser);

  expect(buildMessageRows([buildMessage(3), ...messages], [], currentUser)[0]).toBe(firstRow);
});
