import { type InfiniteData, useQueryClient } from '@tanstack/react-query';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { updateCachedQuery } from '@shared/api/updateCachedQuery';
import { useRealtimeEvent } from '@shared/realtime/useRealtimeEvent';
import { memberQueryKeys } from './useMembers';

type Member = Schemas['Member'];
type MemberPages = InfiniteData<Schemas['MemberPage']>;

/** Updates the open member lists in place. A join adds no row, so rows hold still during a raid. */
export function useMemberEvents(): void {
  const queryClient = useQueryClient();
  const { http } = useAccountScope();
  const findLists = (serverId: string) =>
    queryClient.getQueriesData<MemberPages>({ queryKey: memberQueryKeys.getLists(serverId) });

  function updateLists(serverId: string, update: (members: Member[]) => Member[]): void {
    for (const [queryKey] of findLists(serverId)) {
      updateCachedQuery<MemberPages>(queryClient, queryKey, data => ({
        ...data,
        pages: data.pages.map(page => ({ ...page, items: update(page.items) })),
      }));
    }
  }

  function refreshDetail(serverId: string, userId: string): void {
    void queryClient.invalidateQueries({ queryKey: memberQueryKeys.getDetail(serverId, userId) });
  }

  useRealtimeEvent('member:leave', ({ serverId, userIds }) => {
    updateLists(serverId, members => members.filter(({ user }) => !userIds.includes(user.id)));
    userIds.forEach(userId => refreshDetail(serverId, userId));
  });

  useRealtimeEvent('member:update', ({ serverId, userId }) => {
    refreshDetail(serverId, userId);
    const isListed = findLists(serverId).some(([, data]) =>
      data?.pages.some(({ items }) => items.some(({ user }) => user.id === userId)),
    );
    if (isListed) {
      http('get', '/servers/{serverId}/members/{userId}', { path: { serverId, userId } }).then(
        ({ member }) =>
          updateLists(serverId, members =>
            members.map(item => (item.user.id === userId ? member : item)),
          ),
        () => queryClient.invalidateQueries({ queryKey: memberQueryKeys.getLists(serverId) }),
      );
    }
  });
}
