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
    slowModeSec: 0,
    permissions: ['viewChannel', 'sendMessages'],
    ...overrides,
  };
}

export function buildRole(overrides = {}): Schemas['Role'] {
  return {
    id: randomUUID(),
    name: 'Mods',
    permissions: [],
    isManageable: true,
    isAssignable: true,
    ...overrides,
  };
}

export function buildMember(overrides = {}): Schemas['Member'] {
  return {
    user: otherUser,
    roleIds: [],
    joinedAt: '2027-01-01T12:00:00Z',
    actions: [],
    ...overrides,
  };
}

export function buildServer(overrides = {}): Schemas['Server'] {
  const id = randomUUID();
  return {
    id,
    areInvitesPaused: false,
    filterLevel: 'standard',
    name: 'Night Shift',
    ownerId: otherUser.id,
    memberCount: 2,
    permissions: ['createInvite'],
    categories: [],
    channels: [buildChannel()],
    roles: [buildRole({ id, name: '@everyone', isAssignable: false })],
    ownRoleIds: [],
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
