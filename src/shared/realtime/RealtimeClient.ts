import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand/vanilla';
import { isErrorBody, RequestError } from '@shared/api/RequestError';
import type { Schemas } from '@shared/api/types';
import { Batcher } from '@shared/utils/Batcher';
import { Listeners } from '@shared/utils/Listeners';

type BackendEvents = Schemas['BackendEvents'];
type ClientEvents = Schemas['ClientEvents'];
type ClientEventResults = Schemas['ClientEventResults'];
type Acknowledgement<Result> = { data: Result } | { error: Schemas['Error'] };

/** `offline` lasts from a lost network or a failed attempt until the next connection. */
export type ConnectionStatus = 'connecting' | 'connected' | 'offline';

export interface TokenSource {
  getAccessToken(): string;
  refreshAccessToken(rejectedToken: string): Promise<void>;
}

interface Timing {
  /** How long the backend has to answer a request or a connection attempt. */
  responseTimeoutMs: number;
  /** The first delay between connection attempts. It grows to five times this value. */
  reconnectDelayMs: number;
}

const DEFAULT_TIMING: Timing = { responseTimeoutMs: 8000, reconnectDelayMs: 1000 };

const MESSAGE_BATCH_PAUSE_MS = 100;
/** Frequent events that can overtake a batch of messages. Any other event is delivered after it. */
const UNORDERED_EVENTS: readonly (keyof BackendEvents)[] = ['typing', 'presence'];

/** The typed Socket.IO connection of one account. */
export class RealtimeClient {
  readonly status = createStore<ConnectionStatus>(() => 'connecting');
  private readonly socket: Socket;
  private readonly messageListeners = new Listeners<Schemas['Message'][]>();
  private readonly messageBatcher = new Batcher<Schemas['Message']>(
    MESSAGE_BATCH_PAUSE_MS,
    messages => this.messageListeners.notify(messages),
  );
  private presentedToken = '';
  private refusalCount = 0;
  private isEnabled = false;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    apiUrl: string,
    private readonly tokens: TokenSource,
    private readonly timing: Timing = DEFAULT_TIMING,
  ) {
    this.socket = io(apiUrl, {
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      timeout: timing.responseTimeoutMs,
      reconnectionDelay: timing.reconnectDelayMs,
      reconnectionDelayMax: timing.reconnectDelayMs * 5,
      auth: send => {
        this.presentedToken = tokens.getAccessToken();
        send({ token: this.presentedToken });
      },
    });
    this.socket.on('connect', () => {
      this.refusalCount = 0;
      this.status.setState('connected');
    });
    this.socket.on('disconnect', reason => {
      this.status.setState('connecting');
      if (reason === 'io server disconnect') {
        this.scheduleRetry();
      }
    });
    // socket.io-client calls this before the handlers of the event's name.
    this.socket.onAny((name: keyof BackendEvents, payload: unknown) => {
      if (name === 'message:new') {
        this.messageBatcher.add(payload as Schemas['Message']);
      } else if (!UNORDERED_EVENTS.includes(name)) {
        this.messageBatcher.flush();
      }
    });
    this.socket.on('connect_error', error => void this.handleConnectError(error));
  }

  /** Connects now, without waiting for the backoff delay. */
  connect(): void {
    this.isEnabled = true;
    if (!this.socket.connected) {
      this.restartSocket();
    }
  }

  disconnect(): void {
    this.isEnabled = false;
    clearTimeout(this.retryTimer);
    this.messageBatcher.flush();
    this.socket.disconnect();
    this.status.setState('offline');
  }

  isConnected(): boolean {
    return this.socket.connected;
  }

  /** Calls `handler` after each connection, including the first. Returns the unsubscribe function. */
  onConnect(handler: () => void): () => void {
    return this.status.subscribe(status => {
      if (status === 'connected') {
        handler();
      }
    });
  }

  /** Returns the unsubscribe function. */
  on<Name extends keyof BackendEvents>(
    name: Name,
    handler: (payload: BackendEvents[Name]) => void,
  ): () => void {
    const eventName: string = name;
    this.socket.on(eventName, handler);
    return () => this.socket.off(eventName, handler);
  }

  /** Like `on('message:new')`, in batches that bound the rate of renders in a busy channel. */
  onNewMessages(handler: (messages: Schemas['Message'][]) => void): () => void {
    return this.messageListeners.add(handler);
  }

  /** Sends an event without an acknowledgement. It is dropped while disconnected. */
  emit<Name extends keyof ClientEvents>(name: Name, payload: ClientEvents[Name]): void {
    if (this.socket.connected) {
      this.socket.emit(name, payload);
    }
  }

  /** Sends an event and resolves to its result. Rejects with a `RequestError`. */
  async request<Name extends keyof ClientEventResults>(
    name: Name,
    payload: ClientEvents[Name],
  ): Promise<ClientEventResults[Name]> {
    if (!this.socket.connected) {
      throw new RequestError({ code: 'network', message: `${name} needs a connected socket` });
    }
    const acknowledgement = (await this.socket
      .timeout(this.timing.responseTimeoutMs)
      .emitWithAck(name, payload)
      .catch(() => {
        throw this.handleMissingAck(name);
      })) as Acknowledgement<ClientEventResults[Name]>;
    if ('error' in acknowledgement) {
      throw new RequestError(acknowledgement.error);
    }
    return acknowledgement.data;
  }

  private handleMissingAck(name: string): RequestError {
    if (!this.socket.connected) {
      return new RequestError({ code: 'network', message: `the socket closed during ${name}` });
    }
    // After a change of network the old connection stays open until the heartbeat times out.
    this.restartSocket();
    return new RequestError({ code: 'timeout', message: `${name} was not acknowledged` });
  }

  private async handleConnectError(error: Error & { data?: unknown }): Promise<void> {
    if (this.socket.active) {
      this.status.setState('offline');
      return;
    }
    // The backend refused the CONNECT packet, after which socket.io-client does not retry.
    if (isErrorBody(error.data) && error.data.code === 'unauthorized') {
      try {
        await this.tokens.refreshAccessToken(this.presentedToken);
      } catch {
        this.status.setState('offline');
      }
    } else {
      this.status.setState('offline');
    }
    this.scheduleRetry();
  }

  /** The first retry is immediate, since it usually follows a token refresh. */
  private scheduleRetry(): void {
    if (!this.isEnabled) {
      return;
    }
    const delayMs = Math.min(this.refusalCount, 5) * this.timing.reconnectDelayMs;
    this.refusalCount += 1;
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => {
      this.connect();
    }, delayMs);
  }

  private restartSocket(): void {
    clearTimeout(this.retryTimer);
    this.socket.disconnect().connect();
  }
}
