import type { ReactElement } from 'react';
import { View } from 'react-native';
import { QueryView } from '@shared/components/QueryView';
import { useServer } from '../../../hooks/useServers';
import { ChannelList } from './ChannelList';
import { ServerPanelSkeleton } from './HomeSkeleton';
import { ServerHeader } from './ServerHeader';

export function ServerPanel({ serverId }: { serverId: string }): ReactElement {
  return (
    <View className="flex-1 overflow-hidden rounded-ss-cardLarge bg-surface1">
      <QueryView query={useServer(serverId)} skeleton={<ServerPanelSkeleton />}>
        {server => (
          <>
            <ServerHeader server={server} />
            <ChannelList server={server} />
          </>
        )}
      </QueryView>
    </View>
  );
}
