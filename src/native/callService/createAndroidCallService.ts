import notifee, { type Event, EventType } from 'react-native-notify-kit';
import type { CallAction, CallService } from '@shared/device/Telephony';
import { Listeners } from '@shared/utils/Listeners';
import { CALL_NOTIFICATION_ID, displayCallNotification } from './displayCallNotification';

interface HeadlessTask {
  completion: Promise<void>;
  complete(): void;
}

function createHeadlessTask(): HeadlessTask {
  let complete = (): void => {};
  const completion = new Promise<void>(resolve => {
    complete = resolve;
  });
  return { completion, complete };
}

export function createAndroidCallService(events: Listeners<Event>): CallService {
  const listeners = new Listeners<CallAction>();
  let task: HeadlessTask | null = null;
  let lastOperation = Promise.resolve();

  /** Runs operations in call order, so that a slow show cannot start the service after a stop. */
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = lastOperation.then(operation);
    // The caller gets the rejection through result.
    lastOperation = result.catch(() => {});
    return result;
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.ACTION_PRESS && detail.notification?.id === CALL_NOTIFICATION_ID) {
      const action = detail.pressAction?.id as CallAction;
      listeners.notify(action);
    }
  }

  // Android runs JavaScript timers in the background only while a headless task is pending.
  notifee.registerForegroundService(() => task?.completion ?? Promise.resolve());
  events.add(handleEvent);

  return {
    show: notification =>
      enqueueOperation(() => {
        task ??= createHeadlessTask();
        return displayCallNotification(notification);
      }),

    stop: () =>
      enqueueOperation(async () => {
        // The library would start a service that is not running in order to stop it.
        if (task) {
          task.complete();
          task = null;
          await notifee.stopForegroundService();
        }
      }),

    subscribe: listener => listeners.add(listener),
  };
}
