import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { ApiUser } from './ApiUser';
import type { Phone } from './Phone';

export async function makeFriends(user: ApiUser, other: ApiUser) {
  await user.call('POST', '/friends', { username: other.username });
  await other.call('POST', '/friends', { username: user.username });
}

/** Creates an account followed by `count` accounts that are its friends. */
export async function createFriends(count = 1) {
  const users = await Promise.all(Array.from({ length: count + 1 }, () => ApiUser.create()));
  await Promise.all(users.slice(1).map(friend => makeFriends(users[0], friend)));
  return users;
}

/** Creates a DM or group that starts with the message `content` by `user`. */
export async function createThread(user: ApiUser, others: ApiUser[], content = 'duo?') {
  const userIds = others.map(({ id }) => id);
  const thread = await user.call('POST', '/dms', { clientId: randomUUID(), userIds });
  await user.sendMessage(thread.id, content);
  return thread;
}

export async function openThread(phone: Phone, name: string) {
  await phone.openTab('Messages');
  await phone.getButton(new RegExp(name)).click();
  await expect(phone.getButton(new RegExp(`${name}.*, details$`))).toBeVisible();
}

export async function openFriends(phone: Phone, tab: string) {
  await phone.openTab('Messages');
  await phone.getButton(/Friends/).click();
  await phone.openTab(tab);
}
