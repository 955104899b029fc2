import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { io, type Socket } from 'socket.io-client';
import type { Account } from '../cluster/Cluster';

const ACK_TIMEOUT_MS = 8000;
const RETRY_DELAY_MS = 100;
const RETRIED_CODES = ['internal', 'unavailable', 'rate_limited'];

/** A socket.io client that recovers as the app does: it repeats sends, and refetches on connect. */
export class ChatClient {
  readonly socket: Socket;
  /** The client id of each known message, by sequence. */
  private readonly clientIds = new Map<number, string>();
  private isClosed = false;

  constructor(
    private readonly url: string,
    readonly account: Account,
    private readonly channelId: string,
  ) {
    this.socket = io(url, {
      transports: ['websocket'],
      forceNew: true,
      reconnectionDelay: 200,
      reconnectionDelayMax: 1000,
      auth: { token: account.token },
    });
    this.socket.on('message:new', message => this.addMessage(message));
    this.socket.on('connect', () => this.refetchHistory());
  }

  /** The known client ids in sequence order. */
  get history() {
    return [...this.clientIds].sort(([a], [b]) => a - b).map(([, clientId]) => clientId);
  }

  waitForEvent(name: string) {
    return new Promise(resolve => this.socket.once(name, resolve));
  }

  /** Repeats the send with one client id until it is acknowledged, and returns that id. */
  async sendMessage(content: string) {
    const request = { channelId: this.channelId, clientId: randomUUID(), content };
    for (; !this.isClosed; await sleep(RETRY_DELAY_MS)) {
      const { data, error } = await this.emitIfConnected('message:send', request);
      if (data) {
        this.addMessage(data);
        return request.clientId;
      }
      if (!RETRIED_CODES.includes(error.code)) {
        throw new Error(`message:send was refused: ${JSON.stringify(error)}`);
      }
    }
  }

  close() {
    this.isClosed = true;
    this.socket.close();
  }

  private async emitIfConnected(name: string, payload: object) {
    const unavailable = { error: { code: 'unavailable' } };
    if (!this.socket.connected) {
      return unavailable;
    }
    const reply = this.socket.timeout(ACK_TIMEOUT_MS).emitWithAck(name, payload);
    return reply.catch(() => unavailable);
  }

  private addMessage({ sequence, clientId }) {
    this.clientIds.set(sequence, clientId);
  }

  /** Reads from the newest page back to the messages that are already known without a gap. */
  private async refetchHistory() {
    let knownSequence = 0;
    while (this.clientIds.has(knownSequence + 1)) {
      knownSequence += 1;
    }
    let query = '';
    while (!this.isClosed) {
      const page = await this.fetchPage(query).catch(() => sleep(RETRY_DELAY_MS));
      if (page) {
        page.items.forEach(message => this.addMessage(message));
        if (!page.nextCursor || Number(page.nextCursor) <= knownSequence) {
          return;
        }
        query = `?cursor=${page.nextCursor}`;
      }
    }
  }

  private async fetchPage(query: string) {
    const response = await fetch(`${this.url}/channels/${this.channelId}/messages${query}`, {
      headers: { Authorization: `Bearer ${this.account.token}` },
    });
    const body = await response.json();
    return response.ok ? body : Promise.reject(new Error(body.message));
  }
}
