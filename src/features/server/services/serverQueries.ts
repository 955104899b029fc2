import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Schemas } from '@shared/api/types';
import { updateCachedQuery } from '@shared/api/updateCachedQuery';
import type { PersistedQuery } from '@shared/storage/persistQueries';

export const serverQueryKeys = {
  list: ['servers', 'list'],
  details: ['servers', 'detail'],
  getDetail: (serverId: string): QueryKey => [...serverQueryKeys.details, serverId],
  getInvitePreview: (code: string): QueryKey => ['invites', code],
};

export const persistedServerQueries: PersistedQuery[] = [
  { keyPrefix: serverQueryKeys.list, format: { name: 'server-list', migrations: [] } },
  { keyPrefix: serverQueryKeys.details, format: { name: 'server', migrations: [] } },
];

export function addServerToList(
  queryClient: QueryClient,
  { id, name }: Schemas['ServerSummary'],
): void {
  updateCachedQuery<Schemas['ServerList']>(queryClient, serverQueryKeys.list, list =>
    list.items.some(server => server.id === id) ? list : { items: [...list.items, { id, name }] },
  );
}

export function updateMemberCount(
  queryClient: QueryClient,
  { serverId, memberCount }: Schemas['MemberJoin'],
): void {
  updateCachedQuery<Schemas['Server']>(
    queryClient,
    serverQueryKeys.getDetail(serverId),
    server => ({
      ...server,
      memberCount,
    }),
  );
}
