import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { useDevice } from '@shared/device/DeviceContext';
import { useIsOffline } from '@shared/realtime/useIsOffline';
import { useInteraction, useInteractionTracker } from '../hooks/useInteraction';
import { ComponentsView } from './ComponentsView';
import { InteractionFailure } from './InteractionFailure';

/** The components of `message`, with the state of the user's interaction. */
export function MessageComponents({
  message: { id: messageId, channelId, components },
}: {
  message: Schemas['Message'];
}): ReactElement | null {
  const device = useDevice();
  const isOffline = useIsOffline();
  const tracker = useInteractionTracker();
  const interaction = useInteraction(channelId, messageId);
  if (!components) {
    return null;
  }
  const isPending = interaction?.status === 'pending';
  return (
    <View className="gap-1.5 pb-1.5 pt-1">
      <ComponentsView
        // A recycled row must not keep the open menu of another message.
        key={messageId}
        components={components}
        pendingSelection={isPending ? interaction.request : undefined}
        isDisabled={isOffline}
        onSelect={selection => {
          device.triggerHaptic('selection');
          void tracker.startInteraction(channelId, { ...selection, messageId });
        }}
      />
      {interaction && !isPending && <InteractionFailure interaction={interaction} />}
    </View>
  );
}
