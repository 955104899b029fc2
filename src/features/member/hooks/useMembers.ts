import {
  type QueryKey,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { usePagedQuery } from '@shared/api/usePagedQuery';

export const memberQueryKeys = {
  getLists: (serverId: string): QueryKey => ['members', serverId, 'list'],
  getDetail: (serverId: string, userId: string): QueryKey => [
    'members',
    serverId,
    'detail',
    userId,
  ],
};

export function useMemberList(
  serverId: string,
  search: string,
  sort: Schemas['MemberSort'],
): UseInfiniteQueryResult<Schemas['Member'][]> {
  const { http } = useAccountScope();
  return usePagedQuery([...memberQueryKeys.getLists(serverId), search, sort], cursor =>
    http('get', '/servers/{serverId}/members', {
      path: { serverId },
      query: { search, sort, cursor },
    }),
  );
}

export function useMember(
  serverId: string,
  userId: string,
): UseQueryResult<Schemas['MemberDetail']> {
  const { http } = useAccountScope();
  return useQuery({
    queryKey: memberQueryKeys.getDetail(serverId, userId),
    queryFn: () =>
      http('get', '/servers/{serverId}/members/{userId}', { path: { serverId, userId } }),
    gcTime: 0,
  });
}
