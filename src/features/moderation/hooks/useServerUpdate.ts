import { useServerCache } from '@features/server';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { useAction } from '@shared/hooks/useAction';

type ModerationSettings = Partial<Pick<Schemas['Server'], 'areInvitesPaused' | 'filterLevel'>>;

/** Returns a function that shows a changed setting at once and reverts it when saving fails. */
export function useServerUpdate(serverId: string): (settings: ModerationSettings) => void {
  const { http } = useAccountScope();
  const cache = useServerCache(serverId);
  return useAction((body: ModerationSettings) =>
    cache.applyOptimistically(
      body,
      http('patch', '/servers/{serverId}', { path: { serverId }, body }),
    ),
  ).mutate;
}
