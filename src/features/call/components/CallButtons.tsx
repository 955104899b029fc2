import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { Button } from '@shared/components/Button';
import { IconButton } from '@shared/components/IconButton';
import { useAction } from '@shared/hooks/useAction';
import { useTranslation } from '@shared/i18n/useTranslation';
import { isActiveCall, useStartCall } from '../hooks/useCall';

export function CallButtons({ thread }: { thread: Schemas['DMThread'] }): ReactElement {
  const { t } = useTranslation();
  const startCall = useStartCall();
  const calling = useAction((isVideo: boolean) => startCall(thread.id, isVideo));
  return (
    <View className="flex-row gap-1.5 pe-1.5">
      {isActiveCall(thread.call) ? (
        <Button
          isCompact
          icon="phone"
          label={t('call.join')}
          isLoading={calling.isPending}
          onPress={() => calling.mutate(false)}
        />
      ) : (
        <>
          <IconButton
            icon="phone"
            label={t('call.entry.other.voice')}
            onPress={() => calling.mutate(false)}
            className="bg-surface3"
          />
          <IconButton
            icon="video"
            label={t('call.entry.other.video')}
            onPress={() => calling.mutate(true)}
            className="bg-surface3"
          />
        </>
      )}
    </View>
  );
}
