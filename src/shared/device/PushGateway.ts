export interface PushMessage {
  id: string;
  title: string;
  body: string;
  /** `data.type` names the event, for example `match:found`. */
  data: Readonly<Record<string, string>>;
}

export type PushHandler = (message: PushMessage) => void;

/** The boundary behind which a push vendor is connected. */
export interface PushGateway {
  /** Starts delivery of the messages that are addressed to the device token `token`. */
  register(token: string): Promise<void>;
  /** Calls `handler` for each received message. Returns the unsubscribe function. */
  onMessage(handler: PushHandler): () => void;
  /** Calls `handler` when the user taps a notification. Returns the unsubscribe function. */
  onOpen(handler: PushHandler): () => void;
}
