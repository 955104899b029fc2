import type { Schemas } from '@shared/api/types';

export function canSetSlowMode({ type, permissions }: Schemas['Channel']): boolean {
  return (
    type === 'text' &&
    (permissions.includes('manageChannels') || permissions.includes('manageMessages'))
  );
}

export function hasRaidControls({ permissions }: Schemas['Server']): boolean {
  return permissions.includes('manageServer') || permissions.includes('banMembers');
}

export function canOpenModeration(server: Schemas['Server']): boolean {
  return hasRaidControls(server) || server.channels.some(canSetSlowMode);
}
