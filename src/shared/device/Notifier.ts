import type { PushHandler, PushMessage } from './PushGateway';

/** Shows system notifications from the running app. */
export interface Notifier {
  /** `categoryName` is the translated name of the category in the system settings. */
  show(message: PushMessage, categoryName: string): Promise<void>;
  /**
   * Calls `handler` for each tapped notification, including the one that launched the app.
   * Returns the unsubscribe function.
   */
  onOpen(handler: PushHandler): () => void;
}
