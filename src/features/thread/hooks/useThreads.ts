import {
  type QueryClient,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { updateCachedQuery } from '@shared/api/updateCachedQuery';
import type { PersistedQuery } from '@shared/storage/persistQueries';

type Thread = Schemas['DMThread'];

export const THREADS_KEY = ['dms'];

export const persistedThreadsQuery: PersistedQuery<Schemas['DMThreadList']> = {
  keyPrefix: THREADS_KEY,
  format: { name: 'dms', migrations: [] },
  // A stored call would ring at the next launch.
  compact: ({ items }) => ({ items: items.map(thread => ({ ...thread, call: undefined })) }),
};

export function useThreads<Selection>(
  select: (threads: Thread[]) => Selection,
): UseQueryResult<Selection> {
  const { http } = useAccountScope();
  return useQuery({
    queryKey: THREADS_KEY,
    queryFn: () => http('get', '/dms', {}),
    select: ({ items }) => select(items),
  });
}

/** The data is null when the user is not a member of the thread. */
export function useThread(channelId: string): UseQueryResult<Thread | null> {
  return useThreads(threads => threads.find(({ id }) => id === channelId) ?? null);
}

export function findCachedThread(queryClient: QueryClient, channelId: string): Thread | undefined {
  return queryClient
    .getQueryData<Schemas['DMThreadList']>(THREADS_KEY)
    ?.items.find(({ id }) => id === channelId);
}

export function useRefetchThreads(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: THREADS_KEY });
}

interface ThreadActions {
  /** Resolves to the id of the DM with one user, or of a new group with several. */
  openThread: (userIds: string[]) => Promise<string>;
  renameGroup: (channelId: string, name: string) => Promise<void>;
  addMembers: (channelId: string, userIds: string[]) => Promise<void>;
  leaveGroup: (channelId: string) => Promise<void>;
}

export function useThreadActions(): ThreadActions {
  const { http } = useAccountScope();
  const queryClient = useQueryClient();
  const refetchThreads = useRefetchThreads();
  const [clientId] = useState(() => createUuid());

  function storeThread(thread: Thread): void {
    updateCachedQuery<Schemas['DMThreadList']>(queryClient, THREADS_KEY, ({ items }) => ({
      items: items.some(({ id }) => id === thread.id)
        ? items.map(item =>
            item.id === thread.id ? { ...item, name: thread.name, members: thread.members } : item,
          )
        : [thread, ...items],
    }));
  }

  return {
    openThread: async userIds => {
      const thread = await http('post', '/dms', { body: { clientId, userIds } });
      storeThread(thread);
      return thread.id;
    },
    renameGroup: (channelId, name) =>
      http('patch', '/dms/{channelId}', { path: { channelId }, body: { name } }).then(storeThread),
    addMembers: (channelId, userIds) =>
      http('post', '/dms/{channelId}/members', { path: { channelId }, body: { userIds } }).then(
        storeThread,
      ),
    leaveGroup: channelId =>
      http('delete', '/dms/{channelId}', { path: { channelId } }).then(refetchThreads),
  };
}
