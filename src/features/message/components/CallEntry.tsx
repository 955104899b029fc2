import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStartCall } from '@features/call';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { Icon } from '@shared/components/Icon';
import { Text } from '@shared/components/Text';
import { useAction } from '@shared/hooks/useAction';
import { describeCall } from '@shared/i18n/describeCall';
import { formatTime } from '@shared/i18n/formatDay';
import { formatTimer } from '@shared/i18n/formatTimer';
import { useTranslation } from '@shared/i18n/useTranslation';
import { useRowContext } from '../hooks/useRowContext';

interface CallEntryProps {
  message: Schemas['Message'];
  call: Schemas['CallEntry'];
}

export function CallEntry({ message, call }: CallEntryProps): ReactElement {
  const { t } = useTranslation();
  const { canSend } = useRowContext();
  const startCall = useStartCall();
  const calling = useAction(() => startCall(message.channelId, call.isVideo));
  const isOver = ['ended', 'missed', 'declined'].includes(call.status);
  const time = formatTime(t, message.createdAt);
  return (
    <View className="flex-row items-center gap-3 rounded-card bg-surface1 p-2.5">
      <View className="h-10 w-10 items-center justify-center rounded-control bg-surface3">
        <Icon
          name={call.isVideo ? 'video' : 'phone'}
          color={call.status === 'missed' ? 'danger' : 'primary'}
        />
      </View>
      <View className="flex-1">
        <Text variant="label">{describeCall(t, call)}</Text>
        <Text variant="caption" color="textTertiary">
          {call.durationSec ? `${time} · ${formatTimer(call.durationSec * 1000)}` : time}
        </Text>
      </View>
      {isOver && canSend && (
        <Button
          isCompact
          variant="secondary"
          label={t('message.callBack')}
          isLoading={calling.isPending}
          onPress={() => calling.mutate()}
        />
      )}
    </View>
  );
}
