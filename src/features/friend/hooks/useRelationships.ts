import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import type { PersistedQuery } from '@shared/storage/persistQueries';

type Relationship = Schemas['Relationship'];
type RelationshipList = Schemas['RelationshipList'];

export const RELATIONSHIPS_KEY = ['relationships'];

export const persistedRelationshipsQuery: PersistedQuery = {
  keyPrefix: RELATIONSHIPS_KEY,
  format: { name: 'relationships', migrations: [] },
};

const NO_USER_IDS: readonly string[] = [];

function useRelationshipSelection<Selection>(
  select: (list: RelationshipList) => Selection,
): UseQueryResult<Selection> {
  const { http } = useAccountScope();
  return useQuery({
    queryKey: RELATIONSHIPS_KEY,
    queryFn: () => http('get', '/relationships', {}),
    select,
  });
}

export function useRelationships(): UseQueryResult<Relationship[]> {
  return useRelationshipSelection(({ items }) => items);
}

export function useFriends(): UseQueryResult<Relationship[]> {
  return useRelationshipSelection(({ items }) => items.filter(({ type }) => type === 'friend'));
}

export function useRelationship(userId: string | undefined): Relationship | undefined {
  return useRelationshipSelection(({ items }) => items.find(({ user }) => user.id === userId)).data;
}

/** The result keeps its identity until a block changes. */
export function useBlockedUserIds(): readonly string[] {
  const query = useRelationshipSelection(({ items }) =>
    items.filter(({ type }) => type === 'blocked').map(({ user }) => user.id),
  );
  return query.data ?? NO_USER_IDS;
}

interface RelationshipActions {
  addFriend: (request: Schemas['FriendRequest']) => Promise<void>;
  removeFriend: (userId: string) => Promise<void>;
  blockUser: (userId: string) => Promise<void>;
  unblockUser: (userId: string) => Promise<void>;
}

export function useRelationshipActions(): RelationshipActions {
  const { http } = useAccountScope();
  const queryClient = useQueryClient();
  const storeList = (list: RelationshipList): void =>
    void queryClient.setQueryData(RELATIONSHIPS_KEY, list);
  return {
    addFriend: body => http('post', '/friends', { body }).then(storeList),
    removeFriend: userId =>
      http('delete', '/friends/{userId}', { path: { userId } }).then(storeList),
    blockUser: userId => http('put', '/blocks/{userId}', { path: { userId } }).then(storeList),
    unblockUser: userId => http('delete', '/blocks/{userId}', { path: { userId } }).then(storeList),
  };
}
