import type { Schemas } from '@shared/api/types';

/** Describes a channel without a server, in which every member has the same permissions. */
export function buildDirectChannel(
  id: string,
  type: Schemas['ChannelType'],
  name: string,
): Schemas['Channel'] {
  return {
    id,
    type,
    name,
    isPrivate: true,
    slowModeSec: 0,
    permissions: ['viewChannel', 'sendMessages', 'attachFiles', 'addReactions', 'mentionEveryone'],
  };
}

export function isThreadType(type: Schemas['ChannelType']): boolean {
  return type === 'dm' || type === 'group';
}
