import type { ReactElement } from 'react';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { Icon, type IconName } from '@shared/components/Icon';
import { type Option, OptionSheet } from '@shared/components/OptionSheet';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useNotificationLevel, useUnreadCache, useUnreadIndex } from '../hooks/useUnread';

type Level = Schemas['NotificationLevel'];
type Choice = Level | 'inherit';

const LEVELS: readonly Level[] = ['all', 'mentions', 'none'];

export const levelIcons: Record<Level, IconName> = {
  all: 'bell-ring-outline',
  mentions: 'bell-outline',
  none: 'bell-off-outline',
};

export interface NotificationTarget {
  /** `thread` is a DM or a group. */
  type: 'server' | 'channel' | 'thread';
  id: string;
}

interface NotificationLevelSheetProps {
  target: NotificationTarget;
  onClose: () => void;
}

export function NotificationLevelSheet({
  target: { type, id },
  onClose,
}: NotificationLevelSheetProps): ReactElement {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const cache = useUnreadCache();
  const level = useNotificationLevel(id);
  const isInherited = useUnreadIndex(({ channels }) => channels[id]?.isLevelInherited).data;

  const saveLevel = useAction(async (choice: Choice) => {
    const body = choice === 'inherit' ? {} : { level: choice };
    await (type === 'server'
      ? http('put', '/servers/{serverId}/notification-level', { path: { serverId: id }, body })
      : http('put', '/channels/{channelId}/notification-level', { path: { channelId: id }, body }));
    await cache.refetchIndex();
  });

  const options: Option<Choice>[] = LEVELS.map(value => ({
    value,
    label: t(`notificationLevel.levels.${value}`),
    leading: <Icon name={levelIcons[value]} />,
  }));
  const inheritOption: Option<Choice> = {
    value: 'inherit',
    label: t('notificationLevel.inherit'),
    leading: <Icon name="bell-cog-outline" />,
  };

  return (
    <OptionSheet
      title={t(`notificationLevel.titles.${type}`)}
      options={type === 'channel' ? [inheritOption, ...options] : options}
      value={type === 'channel' && isInherited ? 'inherit' : level}
      onSelect={saveLevel.mutate}
      onClose={onClose}
    />
  );
}
