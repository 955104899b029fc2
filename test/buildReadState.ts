import type { Schemas } from '@shared/api/types';

export function buildReadState(overrides = {}): Schemas['ReadState'] {
  return {
    channelId: 'channel-1',
    lastSequence: 0,
    readSequence: 0,
    mentionCount: 0,
    notificationLevel: 'all',
    isLevelInherited: true,
    ...overrides,
  };
}
