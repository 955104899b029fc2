import { randomUUID } from 'node:crypto';
import type { Schemas } from '@shared/api/types';

export const currentUser = { id: randomUUID(), username: 'kestrel' };
export const otherUser = { id: randomUUID(), username: 'toastie' };

export function buildCredentials(account = {}): Schemas['SignInResult'] {
  return {
    tokens: { accessToken: 'access-1', refreshToken: 'refresh-1' },
    account: {
      ...currentUser,
      email: 'kestrel@example.com',
      locale: 'en',
      createdAt: '2027-01-01T12:00:00Z',
      ...account,
    },
  };
}

export function buildChannel(overrides = {}): Schemas['Channel'] {
  return {
    id: randomUUID(),
    type: 'text',
    name: 'general',
    isPrivate: false,
    permissions: ['viewChannel', 'sendMessages'],
    ...overrides,
  };
}

export function buildServer(overrides = {}): Schemas['Server'] {
  return {
    id: randomUUID(),
    name: 'Night Shift',
    ownerId: otherUser.id,
    memberCount: 2,
    permissions: ['createInvite'],
    categories: [],
    channels: [buildChannel()],
    roles: [{ id: randomUUID(), name: '@everyone', permissions: [] }],
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}

export function buildMessage(sequence: number, overrides = {}): Schemas['Message'] {
  return {
    id: `message-${sequence}`,
    channelId: 'channel-1',
    sequence,
    revision: 0,
    clientId: `client-${sequence}`,
    author: otherUser,
    content: `message ${sequence}`,
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}
