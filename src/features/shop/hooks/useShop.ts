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
import { useSession } from '@shared/session/SessionContext';

export function useShop(): UseQueryResult<Schemas['Shop']> {
  const { http } = useAccountScope();
  // Another device can have earned or spent tokens.
  return useQuery({
    queryKey: tokenQueryKeys.shop,
    queryFn: () => http('get', '/shop', {}),
    staleTime: 0,
  });
}

export function useBuyCosmetic(
  cosmeticId: string,
): UseMutationResult<Schemas['Shop'], Error, void> {
  const { http } = useAccountScope();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => http('post', '/shop/{cosmeticId}/purchase', { path: { cosmeticId } }),
    onSuccess: shop => {
      queryClient.setQueryData(tokenQueryKeys.shop, shop);
      void queryClient.invalidateQueries({ queryKey: tokenQueryKeys.quests });
    },
  });
}

export function useSetEquipped(cosmeticId: string): UseMutationResult<void, Error, boolean> {
  const session = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async isEquipped => {
      const input = { path: { cosmeticId } };
      const route = '/shop/{cosmeticId}/equipment';
      await session.updateAccount(
        await (isEquipped
          ? session.http('put', route, input)
          : session.http('delete', route, input)),
      );
    },
    // Any cached message or list can show the user.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
