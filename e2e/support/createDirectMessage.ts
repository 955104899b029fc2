import { randomUUID } from 'node:crypto';
import type { ApiUser } from './ApiUser';

/** Opens the DM of two users who share a server, and returns its channel id. */
export async function createDirectMessage(sender: ApiUser, recipient: ApiUser): Promise<string> {
  const body = { clientId: randomUUID(), userIds: [recipient.id] };
  return (await sender.call('POST', '/dms', body)).id;
}
