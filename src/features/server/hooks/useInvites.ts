import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { useStackNavigation } from '@shared/navigation/useStackNavigation';
import { serverQueryKeys } from '../services/serverQueries';
import { useOpenServer } from './useOpenServer';

export function useCreateInvite(
  serverId: string,
): UseMutationResult<Schemas['Invite'], Error, Schemas['InviteCreation']> {
  const { http } = useAccountScope();
  return useMutation({
    mutationFn: body => http('post', '/servers/{serverId}/invites', { path: { serverId }, body }),
  });
}

export function useInvitePreview(code: string): UseQueryResult<Schemas['InvitePreview']> {
  const { http } = useAccountScope();
  return useQuery({
    queryKey: serverQueryKeys.getInvitePreview(code),
    queryFn: () => http('get', '/invites/{code}', { path: { code } }),
    gcTime: 0,
  });
}

export function useRedeemInvite(code: string): UseMutationResult<Schemas['Server'], Error, void> {
  const { http } = useAccountScope();
  const navigation = useStackNavigation();
  const openServer = useOpenServer();
  return useMutation({
    mutationFn: () => http('post', '/invites/{code}/redeem', { path: { code } }),
    onSuccess: ({ inviteChannelId, ...server }) => {
      openServer(server);
      if (inviteChannelId !== undefined) {
        navigation.navigate('Channel', { serverId: server.id, channelId: inviteChannelId });
      }
    },
  });
}
