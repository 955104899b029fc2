import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Schemas } from '@shared/api/types';
import { updateCachedQuery } from '@shared/api/updateCachedQuery';
import type { PersistedQuery, StoredQuery } from '@shared/storage/persistQueries';
import type { StoredFormat } from '@shared/storage/StoredFormat';

export const serverQueryKeys = {
  list: ['servers', 'list'],
  details: ['servers', 'detail'],
  getDetail: (serverId: string): QueryKey => [...serverQueryKeys.details, serverId],
  getInvitePreview: (code: string): QueryKey => ['invites', code],
};

export const serverFormat: StoredFormat<StoredQuery<Schemas['Server']>> = {
  name: 'server',
  migrations: [
    (stored: unknown): unknown => {
      const { queryKey, data } = stored as StoredQuery<object>;
      return { queryKey, data: { ...data, filterLevel: 'standard' } };
    },
    (stored: unknown): unknown => {
      const { queryKey, data } = stored as StoredQuery<object>;
      return { queryKey, data: { ...data, ownRoleIds: [] } };
    },
  ],
};

export const persistedServerQueries: PersistedQuery[] = [
  { keyPrefix: serverQueryKeys.list, format: { name: 'server-list', migrations: [] } },
  { keyPrefix: serverQueryKeys.details, format: serverFormat },
];

export function addServerToList(
  queryClient: QueryClient,
  { id, name, iconUrl }: Schemas['ServerSummary'],
): void {
  updateCachedQuery<Schemas['ServerList']>(queryClient, serverQueryKeys.list, list =>
    list.items.some(server => server.id === id)
      ? list
      : { items: [...list.items, { id, name, iconUrl }] },
  );
}

export function removeServerFromList(queryClient: QueryClient, serverId: string): void {
  updateCachedQuery<Schemas['ServerList']>(queryClient, serverQueryKeys.list, list => ({
    items: list.items.filter(({ id }) => id !== serverId),
  }));
}

export function listCachedServers(queryClient: QueryClient): Schemas['Server'][] {
  return queryClient
    .getQueriesData<Schemas['Server']>({ queryKey: serverQueryKeys.details })
    .flatMap(([, server]) => server ?? []);
}

export function updateServer(
  queryClient: QueryClient,
  serverId: string,
  getChange: (server: Schemas['Server']) => Partial<Schemas['Server']>,
): void {
  updateCachedQuery<Schemas['Server']>(
    queryClient,
    serverQueryKeys.getDetail(serverId),
    server => ({
      ...server,
      ...getChange(server),
    }),
  );
}

export function updateMemberCount(
  queryClient: QueryClient,
  { serverId, memberCount }: Pick<Schemas['MemberJoin'], 'serverId' | 'memberCount'>,
): void {
  updateServer(queryClient, serverId, () => ({ memberCount }));
}

/** Refetches the server if it is in use, and marks it stale otherwise. */
export function refreshServer(queryClient: QueryClient, serverId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: serverQueryKeys.getDetail(serverId) });
}
