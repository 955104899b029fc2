import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { ListGroup } from '@shared/components/ListGroup';
import { MenuRow } from '@shared/components/MenuRow';
import { Text } from '@shared/components/Text';
import { useToast } from '@shared/components/Toast';
import { Touchable } from '@shared/components/Touchable';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';

interface ModerationActionsProps {
  serverId: string;
  user: Schemas['User'];
  actions: readonly Schemas['MemberAction'][];
  warningCount?: number;
  /** Called when the user chooses an action. */
  onLeave: () => void;
}

export function ModerationActions({
  serverId,
  user,
  actions,
  warningCount = 0,
  onLeave,
}: ModerationActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const { http } = useAccountScope();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const params = { serverId, user };
  const unmuting = useAction(async () => {
    await http('delete', '/servers/{serverId}/members/{userId}/mute', {
      path: { serverId, userId: user.id },
    });
    showToast(t('unmute.done', { name: user.username }));
  });

  const rows = (
    [
      {
        action: 'warn',
        icon: 'alert-outline',
        tone: 'warning',
        run: () => navigation.navigate('WarnMember', params),
      },
      {
        action: 'mute',
        icon: 'microphone-off',
        tone: 'warning',
        run: () => navigation.navigate('MuteMember', params),
      },
      { action: 'unmute', icon: 'microphone', tone: 'primary', run: () => unmuting.mutate() },
      {
        action: 'kick',
        icon: 'exit-run',
        tone: 'danger',
        run: () => navigation.navigate('KickMember', params),
      },
      {
        action: 'ban',
        icon: 'gavel',
        tone: 'danger',
        run: () => navigation.navigate('BanMembers', { serverId, users: [user] }),
      },
    ] as const
  ).filter(({ action }) => actions.includes(action));

  if (rows.length === 0 && warningCount === 0) {
    return null;
  }
  return (
    <View className="mt-1 gap-2">
      <View className="flex-row items-center justify-between">
        <Text role="heading" variant="overline" color="textTertiary">
          {t('moderation.title')}
        </Text>
        {warningCount > 0 && (
          <Touchable
            hitSlop={10}
            onPress={() => {
              onLeave();
              navigation.navigate('Warnings', params);
            }}
            className="flex-row items-center gap-1 rounded-tag bg-warning/15 px-2 py-1"
          >
            <Icon name="alert" size={14} color="warning" />
            <Text variant="caption" color="warning">
              {t('warn.count', { count: warningCount })}
            </Text>
          </Touchable>
        )}
      </View>
      {rows.length > 0 && (
        <ListGroup isNested>
          {rows.map(({ action, icon, tone, run }) => (
            <MenuRow
              key={action}
              icon={icon}
              tone={tone}
              label={t(`${action}.action`)}
              description={t(`${action}.summary`)}
              hasChevron={action !== 'unmute'}
              onPress={() => {
                onLeave();
                run();
              }}
            />
          ))}
        </ListGroup>
      )}
    </View>
  );
}
