import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';
import fc from 'fast-check';
import type { Account, Cluster } from '../cluster/Cluster';
import { ChatClient } from './ChatClient';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const MAX_PAUSE_MS = 100;
/** The acknowledged sends that must precede a fault, and follow it. */
const PROGRESS_COUNT = 50;

/** One channel whose clients send continuously. */
export class Chat {
  readonly clients: ChatClient[] = [];
  private readonly ackedIds: string[] = [];
  private readonly pausesMs = fc.sample(fc.nat(MAX_PAUSE_MS), { seed: SEED, numRuns: 1000 });
  private senders: Promise<void>[] = [];
  private isSending = false;

  constructor(
    private readonly cluster: Cluster,
    readonly accounts: Account[],
    readonly server: Awaited<ReturnType<Cluster['createServer']>>,
  ) {}

  async connect(account: Account, url: string) {
    const client = new ChatClient(url, account, this.server.channelId);
    this.clients.push(client);
    await client.waitForEvent('connect');
    return client;
  }

  async sendMessage(client: ChatClient, content: string) {
    this.ackedIds.push(await client.sendMessage(content));
  }

  /** Runs `injectFault` while the clients that exist now keep sending. */
  async sendDuring(injectFault: () => Promise<unknown>) {
    this.isSending = true;
    this.senders = this.clients.map((client, index) => this.sendMessages(client, index));
    await this.waitForProgress();
    await injectFault();
    await this.waitForProgress();
    this.isSending = false;
    await Promise.all(this.senders);
  }

  /** Every acknowledged message is stored once, without a gap, and every client has them all. */
  async expectConvergence() {
    const rows = await this.cluster.storage.selectRows(`
      SELECT sequence, client_id FROM messages
      WHERE channel_id = '${this.server.channelId}' ORDER BY sequence`);
    const storedIds = rows.map(row => row.client_id);
    expect(storedIds.toSorted()).toEqual(this.ackedIds.toSorted());
    expect(rows.at(-1).sequence).toBe(rows.length);
    for (const client of this.clients) {
      await expect.poll(() => client.history).toEqual(storedIds);
    }
  }

  close() {
    this.isSending = false;
    this.clients.forEach(client => client.close());
  }

  private async waitForProgress() {
    const expectedCount = this.ackedIds.length + PROGRESS_COUNT;
    await expect.poll(() => this.ackedIds.length).toBeGreaterThanOrEqual(expectedCount);
  }

  private async sendMessages(client: ChatClient, clientIndex: number) {
    for (let number = 0; this.isSending; number += 1) {
      await this.sendMessage(client, `message ${number} of client ${clientIndex}`);
      await sleep(this.pausesMs[(clientIndex * 97 + number) % this.pausesMs.length]);
    }
  }
}
