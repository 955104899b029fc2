import type { Schemas } from '@shared/api/types';

export interface PermissionGroup {
  name: 'access' | 'messages' | 'voice' | 'moderation' | 'management';
  permissions: Schemas['Permission'][];
}

const messageGroup: PermissionGroup = {
  name: 'messages',
  permissions: ['sendMessages', 'attachFiles', 'addReactions', 'mentionEveryone', 'manageMessages'],
};
const voiceGroup: PermissionGroup = { name: 'voice', permissions: ['connect', 'speak'] };

export const rolePermissionGroups: PermissionGroup[] = [
  { name: 'access', permissions: ['viewChannel', 'createInvite', 'changeNickname'] },
  messageGroup,
  voiceGroup,
  {
    name: 'moderation',
    permissions: [
      'moderateMembers',
      'kickMembers',
      'banMembers',
      'manageNicknames',
      'viewAuditLog',
    ],
  },
  {
    name: 'management',
    permissions: ['manageChannels', 'manageRoles', 'manageServer', 'administrator'],
  },
];

export function listChannelPermissionGroups(type: Schemas['ChannelType']): PermissionGroup[] {
  return [
    { name: 'access', permissions: ['viewChannel', 'manageChannels', 'manageRoles'] },
    type === 'voice' ? voiceGroup : messageGroup,
  ];
}
