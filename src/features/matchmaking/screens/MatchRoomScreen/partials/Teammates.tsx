import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FriendButton } from '@features/friend';
import { SpeakerAvatar, useRoomMember } from '@features/voice';
import { useCurrentUser } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { Icon } from '@shared/components/Icon';
import { IconButton } from '@shared/components/IconButton';
import { LevelMeter } from '@shared/components/LevelMeter';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { useCopyText } from '@shared/hooks/useCopyText';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { getNameColor } from '@shared/theme/nameColor';
import { RankEmblem } from '../../../components/RankEmblem';
import { getTierName } from '../../../games';

/** The team side by side, tallest in the middle, like the logo. */
export function TeamLineup({ match }: { match: Schemas['Match'] }): ReactElement {
  const middleIndex = (match.members.length - 1) / 2;
  return (
    <View aria-hidden className="flex-row justify-center gap-3 pb-3 pt-5">
      {match.members.map(({ user }, index) => {
        const distance = Math.abs(index - middleIndex);
        return (
          <View key={user.id} style={{ marginTop: distance * 18 }}>
            <LineupAvatar matchId={match.id} user={user} size={70 - distance * 10} />
          </View>
        );
      })}
    </View>
  );
}

function LineupAvatar({
  matchId,
  user,
  size,
}: {
  matchId: string;
  user: Schemas['User'];
  size: number;
}): ReactElement {
  return (
    <SpeakerAvatar
      user={user}
      size={size}
      isSpeaking={useRoomMember(matchId, user.id) === 'speaking'}
    />
  );
}

export function TeammateRow({
  match,
  member,
}: {
  match: Schemas['Match'];
  member: Schemas['MatchMember'];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const copyText = useCopyText();
  const { user, tierIndex, playerName } = member;
  const isOwn = user.id === useCurrentUser().id;
  const presence = useRoomMember(match.id, user.id);

  return (
    <View className="min-h-[60px] flex-row items-center gap-3 px-3.5 py-1">
      <Touchable
        onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
        className="min-h-touch flex-1 flex-row items-center gap-3"
      >
        <SpeakerAvatar user={user} size={40} isSpeaking={presence === 'speaking'} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text
              variant="titleSmall"
              numberOfLines={1}
              className="max-w-full"
              style={{ color: getNameColor(user) }}
            >
              {user.username}
            </Text>
            {presence === 'speaking' && <LevelMeter color="statusActive" height={13} />}
            {presence === 'muted' && <Icon name="microphone-off" size={16} color="danger" />}
            {presence === 'absent' && (
              <Text variant="caption" color="textTertiary">
                {t('match.notInVoice')}
              </Text>
            )}
          </View>
          <View className="flex-row items-center gap-1">
            <RankEmblem game={match.game} tierIndex={tierIndex} size={18} />
            <Text variant="bodySmall" color="textTertiary" className="shrink">
              {[getTierName(t, match.game, tierIndex), playerName].filter(Boolean).join(' · ')}
            </Text>
          </View>
        </View>
      </Touchable>
      {isOwn ? (
        <View className="rounded-tag bg-surface3 px-2 py-1">
          <Text variant="caption">{t('voice.participant.you')}</Text>
        </View>
      ) : (
        playerName !== '' && (
          <IconButton
            icon="content-copy"
            label={t('match.copyName', { name: playerName })}
            color="textSecondary"
            onPress={() => copyText(playerName)}
            className="bg-surface2"
          />
        )
      )}
      <FriendButton isIconOnly user={user} />
    </View>
  );
}
