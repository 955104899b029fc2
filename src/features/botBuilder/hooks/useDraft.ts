import {
  type QueryKey,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { updateCachedQuery } from '@shared/api/updateCachedQuery';
import { useIsOffline } from '@shared/realtime/useIsOffline';
import type { StoredFormat } from '@shared/storage/StoredFormat';
import { useStoredValue } from '@shared/storage/useStoredValue';
import type { Flow } from '../flow/tree';

const unsavedFlowFormat: StoredFormat<Flow> = { name: 'unsaved-flow', migrations: [] };

export function getDraftKey(botId: string): QueryKey {
  return ['flow-drafts', botId];
}

export function useDraftQuery(botId: string): UseQueryResult<Schemas['FlowDraft']> {
  const { http } = useAccountScope();
  return useQuery({
    queryKey: getDraftKey(botId),
    queryFn: () => http('get', '/bots/{botId}/flow', { path: { botId } }),
    staleTime: 0,
  });
}

export interface Draft {
  flow: Flow;
  setFlow: (flow: Flow) => void;
  /** Those of the last flow that the backend saved. */
  problems: Schemas['FlowProblem'][];
  status: 'saving' | 'unsaved' | 'saved' | 'published';
  saveError: Error | null;
  /** Saves `flow` after the saves in progress. */
  saveFlow: () => Promise<Schemas['FlowDraft']>;
}

/** Keeps each change on the phone until the backend has saved it. */
export function useDraft(botId: string, initialDraft: Schemas['FlowDraft']): Draft {
  const { http, storage } = useAccountScope();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const [unsavedFlow, setUnsavedFlow] = useStoredValue(unsavedFlowFormat, botId);
  // Observers are notified later than the store, so the cache has the newer draft after a save.
  const savedDraft =
    queryClient.getQueryData<Schemas['FlowDraft']>(getDraftKey(botId)) ?? initialDraft;
  const flow = unsavedFlow ?? savedDraft.flow;
  const { mutate, mutateAsync, error } = useMutation({
    // Mutations of one scope run in order.
    scope: { id: `flow-draft/${botId}` },
    mutationFn: (body: Flow) => http('put', '/bots/{botId}/flow', { path: { botId }, body }),
    onSuccess: (draft, sentFlow) => {
      updateCachedQuery(queryClient, getDraftKey(botId), () => draft);
      if (storage.read(unsavedFlowFormat, botId) === sentFlow) {
        setUnsavedFlow(undefined);
      }
    },
  });

  useEffect(() => {
    if (unsavedFlow && !isOffline) {
      mutate(unsavedFlow);
    }
  }, [unsavedFlow, isOffline, mutate]);

  function getStatus(): Draft['status'] {
    if (unsavedFlow) {
      return isOffline || error ? 'unsaved' : 'saving';
    }
    return savedDraft.isPublished ? 'published' : 'saved';
  }

  return {
    flow,
    setFlow: setUnsavedFlow,
    problems: savedDraft.problems,
    status: getStatus(),
    saveError: unsavedFlow && !isOffline ? error : null,
    saveFlow: () => mutateAsync(flow),
  };
}
