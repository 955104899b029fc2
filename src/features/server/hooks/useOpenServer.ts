import { useQueryClient } from '@tanstack/react-query';
import type { Schemas } from '@shared/api/types';
import { useDevice } from '@shared/device/DeviceContext';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { addServerToList, serverQueryKeys } from '../services/serverQueries';
import { useSelectedServerId } from './useSelectedServerId';

/** Returns a function that caches a server that was just created or joined and shows it on Home. */
export function useOpenServer(): (server: Schemas['Server']) => void {
  const queryClient = useQueryClient();
  const navigation = useStackNavigation();
  const device = useDevice();
  const [, selectServer] = useSelectedServerId();

  return server => {
    queryClient.setQueryData(serverQueryKeys.getDetail(server.id), server);
    addServerToList(queryClient, server);
    selectServer(server.id);
    device.triggerHaptic('success');
    navigation.popTo('Tabs', { screen: 'Home' });
  };
}
