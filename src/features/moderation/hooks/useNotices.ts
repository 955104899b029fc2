import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccountScope } from '@shared/account/AccountContext';
import type { Schemas } from '@shared/api/types';
import { updateCachedQuery } from '@shared/api/updateCachedQuery';
import { useRealtimeEvent } from '@shared/realtime/useRealtimeEvent';

const NOTICES_KEY = ['notices'];

interface Notices {
  /** The oldest notice that the user has not acknowledged. */
  notice: Schemas['Notice'] | undefined;
  acknowledgeNotice: (noticeId: string) => void;
}

export function useNotices(): Notices {
  const { http } = useAccountScope();
  const queryClient = useQueryClient();
  const query = useQuery({ queryKey: NOTICES_KEY, queryFn: () => http('get', '/me/notices', {}) });

  function removeNotice(noticeId: string): void {
    updateCachedQuery<Schemas['NoticeList']>(queryClient, NOTICES_KEY, ({ items }) => ({
      items: items.filter(({ id }) => id !== noticeId),
    }));
  }

  // After a failure the backend keeps the notice, and the next connection shows it again.
  const acknowledgement = useMutation({
    mutationFn: (noticeId: string) =>
      http('delete', '/me/notices/{noticeId}', { path: { noticeId } }),
    onMutate: removeNotice,
  });

  useRealtimeEvent('notice:delete', ({ id }) => removeNotice(id));
  useRealtimeEvent(
    'notice:new',
    () => void queryClient.invalidateQueries({ queryKey: NOTICES_KEY }),
  );

  return { notice: query.data?.items[0], acknowledgeNotice: acknowledgement.mutate };
}
