import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';

/** The outline of an empty `Composer`, below the space of the typing indicator. */
export function StaticComposer({
  channel: { permissions },
}: {
  channel: Schemas['Channel'];
}): ReactElement {
  const button = <View className="w-composer rounded-pill bg-surface2" />;
  return (
    <View className="mx-3 mb-2.5 mt-6 h-composer flex-row gap-2">
      {permissions.includes('sendMessages') ? (
        <>
          {permissions.includes('attachFiles') && button}
          <View className="flex-1 rounded-cardLarge bg-surface2" />
          {button}
        </>
      ) : (
        <View className="flex-1 rounded-cardLarge bg-surface1" />
      )}
    </View>
  );
}
