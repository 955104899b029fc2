import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccountScope } from '@shared/account/AccountContext';
import { tokenQueryKeys } from '@shared/api/tokenQueryKeys';
import type { Schemas } from '@shared/api/types';
import { updateCachedQuery } from '@shared/api/updateCachedQuery';
import { useErrorToast } from '@shared/hooks/useErrorToast';
import { useRealtimeEvent } from '@shared/realtime/useRealtimeEvent';

type QuestBoard = Schemas['QuestBoard'];

export function useQuestBoard(): UseQueryResult<QuestBoard> {
  const { http } = useAccountScope();
  return useQuery({ queryKey: tokenQueryKeys.quests, queryFn: () => http('get', '/quests', {}) });
}

export function useClaimQuest(questId: string): UseMutationResult<QuestBoard, Error, void> {
  const { http } = useAccountScope();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => http('post', '/quests/{questId}/claim', { path: { questId } }),
    onSuccess: board => {
      queryClient.setQueryData(tokenQueryKeys.quests, board);
      void queryClient.invalidateQueries({ queryKey: tokenQueryKeys.shop });
    },
    onError: useErrorToast(),
  });
}

export function useQuestEvents(): void {
  const queryClient = useQueryClient();
  useRealtimeEvent('quest:progress', ({ questId, progress }) =>
    updateCachedQuery<QuestBoard>(queryClient, tokenQueryKeys.quests, board => ({
      ...board,
      items: board.items.map(quest => (quest.id === questId ? { ...quest, progress } : quest)),
    })),
  );
}
