import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BotTag } from '@features/botInteraction';
import { RoleDot } from '@features/server';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { UserAvatar } from '@shared/components/UserAvatar';
import { formatDayAndTime } from '@shared/i18n/formatDay';
import { useTranslation } from '@shared/i18n/useTranslation';
import { maxBarFontScale } from '@shared/theme/tokens';

interface MemberRowProps {
  server: Schemas['Server'];
  member: Schemas['Member'];
  isDisabled: boolean;
  /** Without it the row is a button instead of a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function MemberRow({
  server,
  member,
  isDisabled,
  isChecked,
  onPress,
  onLongPress,
}: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { user, nickname, roleIds } = member;
  const topRole = server.roles.find(({ id }) => id === roleIds[0]);
  const isOwner = user.id === server.ownerId;
  const isMuted = member.mutedUntil !== undefined;
  const joinTime = formatDayAndTime(t, member.joinedAt);
  const labelParts = [
    nickname,
    user.username,
    user.appearance?.isBot && t('botInteraction.tag'),
    isOwner && t('members.owner'),
    isMuted && t('members.muted'),
    topRole?.name,
    t('members.joined', { time: joinTime }),
  ];

  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      onLongPress={onLongPress}
      className={clsx(
        'mx-2 my-px min-h-[60px] flex-row items-center gap-3 rounded-input px-2.5 py-1.5',
        isChecked && 'bg-primaryContainer',
        isDisabled && 'opacity-50',
      )}
    >
      <UserAvatar user={user} size={40} />
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <Text variant="titleSmall" numberOfLines={1} className="shrink">
            {nickname ?? user.username}
          </Text>
          {user.appearance?.isBot && <BotTag />}
          {isOwner && <Icon name="crown" size={16} color="currency" />}
          {isMuted && <Icon name="microphone-off" size={16} color="warning" />}
        </View>
        <Text
          variant="bodySmall"
          color={isChecked ? 'textSecondary' : 'textTertiary'}
          numberOfLines={2}
        >
          {nickname === undefined ? joinTime : `${user.username} · ${joinTime}`}
        </Text>
      </View>
      {topRole && (
        <View className="max-w-[34%] flex-row items-center gap-1.5 rounded-tag bg-surface2 px-2 py-1">
          <RoleDot color={topRole.color} />
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={maxBarFontScale}
            numberOfLines={1}
            className="shrink"
          >
            {roleIds.length > 1 ? `${topRole.name} +${roleIds.length - 1}` : topRole.name}
          </Text>
        </View>
      )}
      {isChecked !== undefined && !isDisabled && (
        <Icon
          name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={24}
          color={isChecked ? 'primary' : 'textTertiary'}
        />
      )}
    </Touchable>
  );
}
