import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { countChanges } from '../overrideDrafts';

type Override = Schemas['Override'];

interface OverrideEditor {
  query: UseQueryResult<Schemas['OverrideList']>;
  /** The saved overrides with the drafts applied, then the added targets. */
  overrides: Override[];
  changeCount: number;
  setDraft: (override: Override) => void;
  resetDrafts: () => void;
  saving: UseMutationResult<void, Error, void>;
}

export function useOverrideEditor(serverId: string, channelId: string): OverrideEditor {
  const { http } = useAccountScope();
  const path = { channelId };
  const query = useQuery({
    queryKey: ['overrides', serverId, channelId],
    queryFn: () => http('get', '/channels/{channelId}/overrides', { path }),
    gcTime: 0,
  });
  const [drafts, setDrafts] = useState<Override[]>([]);
  const saved = query.data?.items ?? [];

  const saving = useMutation({
    mutationFn: async () => {
      const items = drafts
        .filter(draft => countChanges(draft, saved) > 0)
        .map(({ targetType, targetId, allow, deny }) => ({ targetType, targetId, allow, deny }));
      await http('patch', '/channels/{channelId}/overrides', { path, body: { items } });
      await query.refetch();
      // A draft that was edited during the request stays.
      setDrafts(current => current.filter(draft => !drafts.includes(draft)));
    },
  });

  return {
    query,
    overrides: mergeByTarget(saved, drafts),
    changeCount: drafts.reduce((count, draft) => count + countChanges(draft, saved), 0),
    setDraft: override => setDrafts(current => mergeByTarget(current, [override])),
    resetDrafts: () => {
      setDrafts([]);
      saving.reset();
    },
    saving,
  };
}

function mergeByTarget(base: readonly Override[], changes: readonly Override[]): Override[] {
  return [...new Map([...base, ...changes].map(item => [item.targetId, item])).values()];
}
