import type { CallAction, CallNotification, CallService } from '@shared/device/Telephony';
import { Listeners } from '@shared/utils/Listeners';

/** Records the ongoing notification. */
export class FakeCallService implements CallService {
  notification: CallNotification | null = null;
  private readonly actionListeners = new Listeners<CallAction>();

  show(notification: CallNotification): Promise<void> {
    this.notification = notification;
    return Promise.resolve();
  }

  stop(): Promise<void> {
    this.notification = null;
    return Promise.resolve();
  }

  subscribe(listener: (action: CallAction) => void): () => void {
    return this.actionListeners.add(listener);
  }

  pressAction(action: CallAction): void {
    this.actionListeners.notify(action);
  }
}
