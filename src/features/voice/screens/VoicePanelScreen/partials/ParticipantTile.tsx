import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gradient } from '@shared/components/Gradient';
import { Icon } from '@shared/components/Icon';
import { LevelMeter } from '@shared/components/LevelMeter';
import { Text } from '@shared/components/Text';
import { Touchable } from '@shared/components/Touchable';
import { gradients, radii } from '@shared/theme/tokens';
import { SpeakerAvatar } from '../../../components/SpeakerAvatar';
import { useParticipantStatus } from '../../../hooks/useParticipantStatus';
import type { Participant } from '../../../services/voiceState';

interface ParticipantTileProps {
  participant: Participant;
  isOwn: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function ParticipantTile({
  participant,
  isOwn,
  isSelected,
  onSelect,
}: ParticipantTileProps): ReactElement {
  const { text, icon, isSpeaking, isSilenced } = useParticipantStatus(participant);
  return (
    <Touchable
      role="radio"
      aria-label={`${participant.user.username}, ${text}`}
      aria-checked={isSelected}
      disabled={isOwn}
      onPress={onSelect}
      className={clsx(
        'min-h-40 grow items-center justify-center gap-3.5 rounded-cardLarge border-2 px-1.5 pb-3 pt-5',
        isSelected ? 'border-primary bg-primaryContainer' : 'border-transparent bg-surface1',
      )}
    >
      {isSpeaking && (
        <Gradient colors={gradients.speaking} angle={180} radius={radii.cardLarge - 2} />
      )}
      <SpeakerAvatar user={participant.user} size={60} isSpeaking={isSpeaking} />
      <View className="items-center gap-0.5 self-stretch">
        <Text variant="buttonCompact" numberOfLines={1}>
          {participant.user.username}
        </Text>
        <View className="flex-row items-center gap-1">
          {isSpeaking && <LevelMeter color="statusActive" height={12} />}
          {icon && <Icon name={icon} size={14} color={isSilenced ? 'danger' : 'textSecondary'} />}
          <Text
            variant="caption"
            color={isSpeaking ? 'statusActive' : 'textSecondary'}
            className="shrink"
          >
            {text}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
