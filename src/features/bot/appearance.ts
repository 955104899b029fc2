import type { Schemas } from '@shared/api/types';
import type { IconName } from '@shared/components/Icon';
import type { IdentityColor } from '@shared/theme/tokens';

export const templateTiles: Record<
  Schemas['BotTemplate'],
  { icon: IconName; color: IdentityColor }
> = {
  welcome: { icon: 'hand-wave', color: 'amber' },
  rolePicker: { icon: 'tag-multiple', color: 'violet' },
  rules: { icon: 'clipboard-check', color: 'cyan' },
  inviteGuard: { icon: 'shield-link-variant', color: 'coral' },
};

/** In display order. */
export const permissionIcons: Record<Schemas['BotPermission'], IconName> = {
  viewChannel: 'eye-outline',
  sendMessages: 'message-text-outline',
  attachFiles: 'paperclip',
  addReactions: 'emoticon-outline',
  mentionEveryone: 'bullhorn-outline',
  manageMessages: 'trash-can-outline',
  manageRoles: 'tag-multiple-outline',
  moderateMembers: 'microphone-off',
  kickMembers: 'exit-run',
  banMembers: 'gavel',
};
