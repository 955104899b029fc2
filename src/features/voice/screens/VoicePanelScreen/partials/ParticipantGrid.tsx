import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { EmptySlot } from '@shared/components/EmptySlot';
import { Skeleton } from '@shared/components/Skeleton';
import { Text } from '@shared/components/Text';
import { useIsLargeText } from '@shared/hooks/useIsLargeText';
import { useTranslation } from '@shared/i18n/useTranslation';
import { VolumeCard } from '../../../components/VolumeCard';
import { useVoiceState } from '../../../hooks/useVoice';
import { ParticipantTile } from './ParticipantTile';
import { SharedScreenCard } from './SharedScreenCard';

/** The participants with their shared screens, and the volume of the selected one. */
export function ParticipantGrid(): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const participants = useVoiceState(state => state.participants);
  const ownId = useVoiceState(state => state.participantId);
  const [selectedUserId, setSelectedUserId] = useState<string>();
  const others = participants.filter(({ id }) => id !== ownId);
  const selected = others.find(({ user }) => user.id === selectedUserId) ?? others[0];
  const cellClasses = participants.length > 2 && !isLargeText ? 'w-1/3 p-1' : 'w-1/2 p-1';

  if (ownId === undefined) {
    return (
      <Skeleton>
        <View className="flex-row gap-2 pb-2">
          <View className="h-40 flex-1 rounded-cardLarge bg-surface3" />
          <View className="h-40 flex-1 rounded-cardLarge bg-surface3" />
        </View>
      </Skeleton>
    );
  }
  return (
    <>
      {others.map(participant => (
        <SharedScreenCard key={participant.id} participant={participant} />
      ))}
      <View className="-m-1 flex-row flex-wrap pb-2">
        {participants.map(participant => (
          <View key={participant.id} className={cellClasses}>
            <ParticipantTile
              participant={participant}
              isOwn={participant.id === ownId}
              isSelected={participant === selected}
              onSelect={() => setSelectedUserId(participant.user.id)}
            />
          </View>
        ))}
        {others.length === 0 && (
          <View className={cellClasses}>
            <View className="min-h-40 grow items-center justify-center gap-3 rounded-cardLarge bg-surface1/60 p-3">
              <EmptySlot size={60} rotation={5} />
              <Text variant="bodySmall" color="textTertiary" className="text-center">
                {t('voice.alone')}
              </Text>
            </View>
          </View>
        )}
      </View>
      {selected && <VolumeCard key={selected.user.id} user={selected.user} />}
    </>
  );
}
