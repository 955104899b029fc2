import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';

export const API_URL = process.env.E2E_API_URL;

export function createUsername(prefix = 'player') {
  return `${prefix}_${randomUUID().slice(0, 6)}`;
}

async function listEmails(email: string) {
  const response = await fetch(`${API_URL}/dev/mail.json?to=${encodeURIComponent(email)}`);
  return response.json();
}

/** Runs `requestCode` and returns the code of the email that it causes. */
export async function receiveCode(email: string, requestCode: () => Promise<unknown>) {
  const previousCount = (await listEmails(email)).length;
  await requestCode();
  await expect.poll(async () => (await listEmails(email)).length).toBeGreaterThan(previousCount);
  return (await listEmails(email))[0].code as string;
}

async function callApi(method: string, path: string, body?: object, accessToken?: string) {
  const response = await fetch(API_URL + path, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${accessToken}` },
    body: JSON.stringify(body),
  });
  const result = response.status === 204 ? undefined : await response.json();
  if (result?.code === 'rate_limited' && result.retryAfterMs < 10_000) {
    await sleep(result.retryAfterMs);
    return callApi(method, path, body, accessToken);
  }
  if (!response.ok) {
    throw new Error(`${method} ${path} returned ${response.status}: ${JSON.stringify(result)}`);
  }
  return result;
}

/** An account that acts through the HTTP API, for the steps that a test does not examine. */
export class ApiUser {
  private constructor(readonly credentials) {}

  static async signIn(email: string) {
    const code = await receiveCode(email, () => callApi('POST', '/auth/code', { email }));
    return new ApiUser(await callApi('POST', '/auth/verify', { email, code, deviceName: 'Test' }));
  }

  static async create(username = createUsername()) {
    const user = await ApiUser.signIn(`${username}@example.com`);
    user.credentials.account = await user.call('PATCH', '/me', { username });
    return user;
  }

  get id(): string {
    return this.credentials.account.id;
  }

  get username(): string {
    return this.credentials.account.username;
  }

  call(method: string, path: string, body?: object) {
    return callApi(method, path, body, this.credentials.tokens.accessToken);
  }

  /** Creates a server that `members` have joined. */
  async createServer(members: ApiUser[] = [], name = 'Squad') {
    const server = await this.call('POST', '/servers', { clientId: randomUUID(), name });
    if (members.length > 0) {
      const { code } = await this.createInvite(server.id);
      await Promise.all(members.map(member => member.call('POST', `/invites/${code}/redeem`)));
    }
    const textChannelId = server.channels.find(({ type }) => type === 'text').id;
    const voiceChannelId = server.channels.find(({ type }) => type === 'voice').id;
    return { ...server, textChannelId, voiceChannelId };
  }

  createInvite(serverId: string, limits = {}) {
    return this.call('POST', `/servers/${serverId}/invites`, limits);
  }

  sendMessage(channelId: string, content: string) {
    return this.call('POST', `/channels/${channelId}/messages`, {
      clientId: randomUUID(),
      content,
    });
  }

  /** Returns the text of every stored message, oldest first. */
  async listContents(channelId: string) {
    const contents: string[] = [];
    let query = '';
    for (;;) {
      const page = await this.call('GET', `/channels/${channelId}/messages${query}`);
      contents.push(...page.items.map(({ content }) => content));
      if (!page.nextCursor) {
        return contents.reverse();
      }
      query = `?cursor=${page.nextCursor}`;
    }
  }
}
