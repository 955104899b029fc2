import { Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType, EventType } from 'react-native-notify-kit';
import type { CallNotification, CallService } from '@shared/device/Telephony';
import { createNotificationEvents } from '../notifications/createNotificationEvents';
import { createCallService } from './createCallService';

jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

const { FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK, FOREGROUND_SERVICE_TYPE_MICROPHONE } =
  AndroidForegroundServiceType;
const CALL: CallNotification = {
  categoryName: 'Voice calls',
  title: 'Lobby',
  body: 'Connected',
  usesMicrophone: true,
  actions: [
    { id: 'toggleMute', label: 'Mute' },
    { id: 'leave', label: 'Leave' },
  ],
};
const library = jest.mocked(notifee);
let service: CallService;

function getDisplayedNotification() {
  return library.displayNotification.mock.lastCall![0];
}

/** Starts the headless task as the native service does. The result is called when the task ends. */
function startHeadlessTask(): jest.Mock {
  const onComplete = jest.fn();
  const [runTask] = library.registerForegroundService.mock.lastCall!;
  void runTask(getDisplayedNotification()).then(onComplete);
  return onComplete;
}

function createLeaveEvent(type: EventType, notification = getDisplayedNotification()) {
  return { type, detail: { notification, pressAction: { id: 'leave' } } };
}

function flushPromises(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  service = createCallService(createNotificationEvents());
});

test('starts a microphone service with an ongoing notification and its actions', async () => {
  await service.show(CALL);

  expect(getDisplayedNotification()).toMatchObject({
    title: 'Lobby',
    body: 'Connected',
    android: {
      asForegroundService: true,
      foregroundServiceTypes: [FOREGROUND_SERVICE_TYPE_MICROPHONE],
      ongoing: true,
      actions: [
        { title: 'Mute', pressAction: { id: 'toggleMute' } },
        { title: 'Leave', pressAction: { id: 'leave' } },
      ],
    },
  });
});

test('starts a media playback service for a listen-only call', async () => {
  await service.show({ ...CALL, usesMicrophone: false });

  expect(getDisplayedNotification().android?.foregroundServiceTypes).toEqual([
    FOREGROUND_SERVICE_TYPE_MEDIA_PLAYBACK,
  ]);
});

test('upgrades the running service when the microphone is granted during the call', async () => {
  await service.show({ ...CALL, usesMicrophone: false });
  const { id } = getDisplayedNotification();

  await service.show(CALL);

  expect(getDisplayedNotification()).toMatchObject({
    id,
    android: { foregroundServiceTypes: [FOREGROUND_SERVICE_TYPE_MICROPHONE] },
  });
  expect(library.stopForegroundService).not.toHaveBeenCalled();
});

test('escapes markup in the notification text', async () => {
  await service.show({ ...CALL, title: '<b>Lobby', body: 'Duos & trios' });

  expect(getDisplayedNotification()).toMatchObject({
    title: '&lt;b&gt;Lobby',
    body: 'Duos &amp; trios',
  });
});

test('keeps the headless task pending across an update', async () => {
  await service.show(CALL);
  const onComplete = startHeadlessTask();

  await service.show({ ...CALL, body: 'Muted' });
  await flushPromises();

  expect(getDisplayedNotification().body).toBe('Muted');
  expect(onComplete).not.toHaveBeenCalled();
});

test('stops the service and completes the headless task', async () => {
  await service.show(CALL);
  await service.show({ ...CALL, body: 'Muted' });
  const onComplete = startHeadlessTask();

  await service.stop();

  expect(library.stopForegroundService).toHaveBeenCalledTimes(1);
  expect(onComplete).toHaveBeenCalled();
});

test('completes a headless task that starts after the stop', async () => {
  await service.show(CALL);
  await service.stop();

  const onComplete = startHeadlessTask();
  await flushPromises();

  expect(onComplete).toHaveBeenCalled();
});

test('keeps the headless task of a second call pending', async () => {
  await Promise.all([service.show(CALL), service.stop(), service.show(CALL)]);

  const onComplete = startHeadlessTask();
  await flushPromises();

  expect(onComplete).not.toHaveBeenCalled();
});

test('delays a stop until a pending show has started the service', async () => {
  let finishDisplay = (_id: string) => {};
  library.displayNotification.mockReturnValueOnce(
    new Promise(resolve => (finishDisplay = resolve)),
  );
  const operations = Promise.all([service.show(CALL), service.stop()]);
  await flushPromises();
  expect(library.stopForegroundService).not.toHaveBeenCalled();

  finishDisplay('id');
  await operations;

  expect(library.stopForegroundService).toHaveBeenCalledTimes(1);
});

test('does not stop a service that never started', async () => {
  await service.stop();

  expect(library.stopForegroundService).not.toHaveBeenCalled();
});

test('rejects a failed show and runs the next one', async () => {
  library.displayNotification.mockRejectedValueOnce(new Error('Start not allowed'));

  await expect(service.show(CALL)).rejects.toThrow('Start not allowed');
  await service.show(CALL);

  expect(library.displayNotification).toHaveBeenCalledTimes(2);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports an action that arrives through %s',
  async registration => {
    const listener = jest.fn();
    service.subscribe(listener);
    await service.show(CALL);

    await library[registration].mock.lastCall![0](createLeaveEvent(EventType.ACTION_PRESS));

    expect(listener.mock.calls).toEqual([['leave']]);
  },
);

test('ignores other event types and other notifications', async () => {
  const listener = jest.fn();
  service.subscribe(listener);
  await service.show(CALL);
  const [emitEvent] = library.onForegroundEvent.mock.lastCall!;

  emitEvent(createLeaveEvent(EventType.PRESS));
  emitEvent(createLeaveEvent(EventType.ACTION_PRESS, { id: 'other' }));

  expect(listener).not.toHaveBeenCalled();
});

test('reports no action after unsubscribing', async () => {
  const listener = jest.fn();
  const unsubscribe = service.subscribe(listener);
  await service.show(CALL);

  unsubscribe();
  library.onForegroundEvent.mock.lastCall![0](createLeaveEvent(EventType.ACTION_PRESS));

  expect(listener).not.toHaveBeenCalled();
});

test('displays no notification on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createCallService(createNotificationEvents()).show(CALL);

  expect(library.displayNotification).not.toHaveBeenCalled();
});
