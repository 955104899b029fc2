import notifee, { EventType } from 'react-native-notify-kit';
import { createNotificationEvents } from './createNotificationEvents';
import { createNotifier } from './createNotifier';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const message = { id: '1', title: 'Team found', body: 'Tap', data: { type: 'match:found' } };

test('reports the message of a tapped notification', async () => {
  const events = createNotificationEvents();
  const notifier = createNotifier(events);
  const handler = jest.fn();
  notifier.onOpen(handler);
  await notifier.show(message, 'Activity');

  const [notification] = jest.mocked(notifee.displayNotification).mock.lastCall;
  events.notify({ type: EventType.PRESS, detail: { notification } });

  expect(handler.mock.calls).toEqual([[message]]);
});

test('ignores a tap on the call notification', () => {
  const events = createNotificationEvents();
  const handler = jest.fn();
  createNotifier(events).onOpen(handler);

  events.notify({ type: EventType.PRESS, detail: { notification: { id: 'voice-call' } } });

  expect(handler).not.toHaveBeenCalled();
});
