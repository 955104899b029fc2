import fc from 'fast-check';
import { buildReadState } from '@test/buildReadState';
import { applyMessage, applyRead, mergeReadState, sumUnreadStatus } from './readState';

const senders = fc.array(fc.constantFrom('self', 'blocked', 'other'), { maxLength: 40 });
const readStates = fc
  .record({ lastSequence: fc.nat(20), readSequence: fc.nat(20), mentionCount: fc.nat(20) })
  .map(buildReadState);

test('a DM counts the messages of others since the last own one, even when events repeat', () => {
  fc.assert(
    fc.property(senders, list => {
      const state = list.reduce(
        (previous, sender, index) =>
          applyMessage(applyMessage(previous, index + 1, sender), index + 1, sender),
        buildReadState(),
      );

      const unreadSenders = list.slice(list.lastIndexOf('self') + 1);
      expect(state.mentionCount).toBe(unreadSenders.filter(sender => sender === 'other').length);
    }),
  );
});

test('a merge lowers neither sequence', () => {
  fc.assert(
    fc.property(readStates, readStates, (cached, received) => {
      expect(mergeReadState(cached, received)).toMatchObject({
        lastSequence: Math.max(cached.lastSequence, received.lastSequence),
        readSequence: Math.max(cached.readSequence, received.readSequence),
      });
    }),
  );
});

test('reading the newest message clears the badge', () => {
  fc.assert(
    fc.property(readStates, state => {
      expect(sumUnreadStatus([applyRead(state, state.lastSequence)])).toEqual({
        isUnread: false,
        mentionCount: 0,
      });
    }),
  );
});

test('a mention is kept when its count arrives after a newer message', () => {
  const cached = buildReadState({ serverId: 'server-1', lastSequence: 6 });
  const received = { ...cached, lastSequence: 5, mentionCount: 1 };

  expect(mergeReadState(cached, received).mentionCount).toBe(1);
});

test('a channel at level none adds nothing to a badge', () => {
  const state = buildReadState({ lastSequence: 3, mentionCount: 3, notificationLevel: 'none' });

  expect(sumUnreadStatus([state])).toEqual({ isUnread: false, mentionCount: 0 });
});
