import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';

/** Returns what `search` can complete to. Without `search` it requests and returns nothing. */
export function useMentionSuggestions(
  channelId: string,
  search: string | undefined,
): Schemas['MentionSuggestions'] | undefined {
  const { http } = useAccountScope();
  const { data } = useQuery({
    queryKey: ['mentionSuggestions', channelId, search],
    queryFn: () =>
      http('get', '/channels/{channelId}/mention-suggestions', {
        path: { channelId },
        query: { search },
      }),
    enabled: search !== undefined,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return search === undefined ? undefined : data;
}
