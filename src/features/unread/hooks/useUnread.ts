import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { sumUnreadStatus, type UnreadStatus } from '../readState';
import { UNREAD_KEY, UnreadCache, type UnreadIndex } from '../services/UnreadCache';

const READ_STATUS: UnreadStatus = { isUnread: false, mentionCount: 0 };

export function useUnreadCache(): UnreadCache {
  const queryClient = useQueryClient();
  const { http } = useAccountScope();
  return useMemo(() => new UnreadCache(queryClient, http), [queryClient, http]);
}

export function useUnreadIndex<Selection>(
  select: (index: UnreadIndex) => Selection,
): UseQueryResult<Selection> {
  const cache = useUnreadCache();
  return useQuery({
    queryKey: UNREAD_KEY,
    queryFn: () => cache.fetchIndex(),
    select,
    // Every badge observes this query, so a failed fetch must not be repeated for each new row.
    refetchOnMount: query => query.state.errorUpdateCount === 0,
    retryOnMount: false,
  });
}

/** The combined status of `channelIds`. */
export function useChannelsUnread(channelIds: readonly string[]): UnreadStatus {
  const query = useUnreadIndex(({ channels }) =>
    sumUnreadStatus(channelIds.map(channelId => channels[channelId])),
  );
  return query.data ?? READ_STATUS;
}

/** The combined status of the channels of `serverId`, or of every server when it is omitted. */
export function useServerUnread(serverId?: string): UnreadStatus {
  const query = useUnreadIndex(({ channels }) =>
    sumUnreadStatus(
      Object.values(channels).filter(state =>
        serverId === undefined ? state.serverId !== undefined : state.serverId === serverId,
      ),
    ),
  );
  return query.data ?? READ_STATUS;
}

/** The effective level of a server or a channel, or undefined until it is loaded. */
export function useNotificationLevel(targetId: string): Schemas['NotificationLevel'] | undefined {
  return useUnreadIndex(
    ({ channels, serverLevels }) => channels[targetId]?.notificationLevel ?? serverLevels[targetId],
  ).data;
}
