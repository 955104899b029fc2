import type { TFunction } from 'i18next';
import { canOpenModeration } from '@features/moderation';
import type { Schemas } from '@shared/api/types';
import type { IconName } from '@shared/components/Icon';

interface SettingsLink {
  route:
    | 'Channels'
    | 'Roles'
    | 'OverrideChannels'
    | 'Members'
    | 'Invites'
    | 'TicketSettings'
    | 'ServerBots'
    | 'Moderation'
    | 'Bans'
    | 'AuditLog';
  icon: IconName;
  label: string;
  value?: string;
  badge?: string;
  isAllowed: boolean;
}

interface SettingsSection {
  title: string;
  tone: 'primary' | 'accent' | 'warning';
  links: SettingsLink[];
}

/** Returns the settings that the user may open. */
export function listSettingsSections(t: TFunction, server: Schemas['Server']): SettingsSection[] {
  const hasPermission = (permission: Schemas['Permission']): boolean =>
    server.permissions.includes(permission);
  const channels = server.channels.filter(({ type }) => type !== 'ticket');
  const hasChannelPermission = (permission: Schemas['Permission']): boolean =>
    channels.some(({ permissions }) => permissions.includes(permission));
  const ticketCount = server.channels.length - channels.length;
  const ticketState = t(server.ticketConfig ? 'common.on' : 'common.off');
  const botCount = server.roles.filter(({ botId }) => botId !== undefined).length;
  const inviteCount =
    server.activeInviteCount === undefined
      ? undefined
      : t('invites.activeCount', { count: server.activeInviteCount });

  const sections: SettingsSection[] = [
    {
      title: t('serverSettings.structure'),
      tone: 'primary',
      links: [
        {
          route: 'Channels',
          icon: 'pound',
          label: t('channels.title'),
          value: t('common.number', { value: channels.length }),
          isAllowed: hasPermission('manageChannels') || hasChannelPermission('manageChannels'),
        },
        {
          route: 'Roles',
          icon: 'tag-multiple',
          label: t('serverSettings.roles'),
          value: t('common.number', { value: server.roles.length }),
          isAllowed: hasPermission('manageRoles'),
        },
        {
          route: 'OverrideChannels',
          icon: 'lock',
          label: t('overrides.title'),
          isAllowed: hasChannelPermission('manageRoles'),
        },
      ],
    },
    {
      title: t('serverSettings.community'),
      tone: 'accent',
      links: [
        {
          route: 'Members',
          icon: 'account-multiple',
          label: t('members.title'),
          value: t('common.number', { value: server.memberCount }),
          isAllowed: true,
        },
        {
          route: 'Invites',
          icon: 'link-variant',
          label: t('invites.title'),
          value: server.areInvitesPaused ? t('invites.paused') : inviteCount,
          isAllowed: hasPermission('createInvite') || hasPermission('manageServer'),
        },
        {
          route: 'TicketSettings',
          icon: 'ticket-confirmation',
          label: t('tickets.title'),
          value: ticketCount > 0 ? undefined : ticketState,
          badge: ticketCount > 0 ? t('tickets.openCount', { count: ticketCount }) : undefined,
          isAllowed: hasPermission('manageServer'),
        },
        {
          route: 'ServerBots',
          icon: 'robot',
          label: t('bots.title'),
          value: botCount > 0 ? t('bots.addedCount', { count: botCount }) : undefined,
          isAllowed: hasPermission('manageServer'),
        },
      ],
    },
    {
      title: t('serverSettings.safety'),
      tone: 'warning',
      links: [
        {
          route: 'Moderation',
          icon: 'shield-check',
          label: t('moderation.title'),
          isAllowed: canOpenModeration(server),
        },
        {
          route: 'Bans',
          icon: 'gavel',
          label: t('bans.title'),
          isAllowed: hasPermission('banMembers'),
        },
        {
          route: 'AuditLog',
          icon: 'clipboard-text-clock',
          label: t('auditLog.title'),
          value: t('auditLog.retention'),
          isAllowed: hasPermission('viewAuditLog'),
        },
      ],
    },
  ];
  return sections
    .map(section => ({ ...section, links: section.links.filter(link => link.isAllowed) }))
    .filter(({ links }) => links.length > 0);
}
