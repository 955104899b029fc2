import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { io, type Socket } from 'socket.io-client';
import { API_URL, type ApiUser } from './ApiUser';

export const EXAMPLE_PATH = 'examples/scrimBot.mjs';

export function waitForSocketEvent(socket: Socket, name: string) {
  return new Promise<Record<string, unknown>>(resolve => socket.once(name, resolve));
}

export async function connectUser(user: ApiUser) {
  const token = user.credentials.tokens.accessToken;
  const socket = io(API_URL, { transports: ['websocket'], auth: { token }, forceNew: true });
  await waitForSocketEvent(socket, 'connect');
  return socket;
}

/** Installs a bot with what its consent proposes. */
export async function acceptConsent(owner: ApiUser, serverId: string, botId: string) {
  const path = `/servers/${serverId}/bots/${botId}`;
  const { version, grantablePermissions, settings } = await owner.call('GET', path);
  await owner.call('PUT', path, { version, permissions: grantablePermissions, settings });
}

/** Creates and installs a code bot, and runs the guide's example with its token until `stop`. */
export async function startExampleBot(owner: ApiUser, serverId: string) {
  const creation = { clientId: randomUUID(), kind: 'code', name: 'Scrim Bot' };
  const { ownBot, token } = await owner.call('POST', '/bots', creation);
  await acceptConsent(owner, serverId, ownBot.bot.id);
  const child = spawn(process.execPath, [EXAMPLE_PATH], {
    env: { API_URL, BOT_TOKEN: token },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  await once(child.stdout, 'data'); // It prints one line when it has connected.
  return { botId: ownBot.bot.id as string, stop: () => child.kill() };
}

export function interact(user: ApiUser, channelId: string, request: object) {
  const path = `/channels/${channelId}/interactions`;
  return user.call('POST', path, { id: randomUUID(), ...request });
}
