import type { Notifier } from '@shared/device/Notifier';
import type { PushHandler, PushMessage } from '@shared/device/PushGateway';
import { Listeners } from '@shared/utils/Listeners';

/** Holds the notifications that a phone would show. */
export class FakeNotifier implements Notifier {
  readonly messages = new Map<string, PushMessage>();
  private readonly openListeners = new Listeners<PushMessage>();

  show(message: PushMessage): Promise<void> {
    this.messages.set(message.id, message);
    return Promise.resolve();
  }

  onOpen(handler: PushHandler): () => void {
    return this.openListeners.add(handler);
  }

  /** Simulates a tap on the notification of `message`. */
  openMessage(message: PushMessage): void {
    this.messages.delete(message.id);
    this.openListeners.notify(message);
  }
}
