import type { ReactElement } from 'react';
import { View } from 'react-native';
import { OfflineBanner } from '@shared/components/OfflineBanner';
import { QueryView } from '@shared/components/QueryView';
import { Screen } from '@shared/components/Screen';
import { useSelectedServerId } from '../../hooks/useSelectedServerId';
import { useServerList } from '../../hooks/useServers';
import { EmptyHome } from './partials/EmptyHome';
import { HomeSkeleton } from './partials/HomeSkeleton';
import { ServerPanel } from './partials/ServerPanel';
import { ServerRail } from './partials/ServerRail';

export function HomeScreen(): ReactElement {
  const serverList = useServerList();
  const [selectedServerId, selectServer] = useSelectedServerId();

  return (
    <Screen surface={serverList.data?.items.length === 0 ? 'backdrop' : 'surface0'}>
      <OfflineBanner />
      <QueryView query={serverList} skeleton={<HomeSkeleton />}>
        {({ items: servers }) => {
          const selectedServer = servers.find(({ id }) => id === selectedServerId) ?? servers[0];
          return selectedServer ? (
            <View className="flex-1 flex-row pt-1.5">
              <ServerRail
                servers={servers}
                selectedId={selectedServer.id}
                onSelect={selectServer}
              />
              <ServerPanel key={selectedServer.id} serverId={selectedServer.id} />
            </View>
          ) : (
            <EmptyHome />
          );
        }}
      </QueryView>
    </Screen>
  );
}
