import { otherUser } from '@test/factories';
import { TypingTracker } from './TypingTracker';

const typing = { channelId: 'channel-1', user: otherUser };

jest.useFakeTimers();

test('removes a user 6 seconds after their last event', () => {
  const tracker = new TypingTracker();

  tracker.add(typing);
  jest.advanceTimersByTime(6000);

  expect(tracker.store.getState()).toEqual([]);
});

test('keeps one entry for a user who repeats the event', () => {
  const tracker = new TypingTracker();

  tracker.add(typing);
  jest.advanceTimersByTime(4000);
  tracker.add(typing);
  jest.advanceTimersByTime(4000);

  expect(tracker.store.getState()).toEqual([typing]);
});
