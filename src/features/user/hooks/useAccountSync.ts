import { useQuery } from '@tanstack/react-query';
import { useSession } from '@shared/session/SessionContext';

export const ACCOUNT_KEY = ['account'];

/** Picks up the profile and the settings that were changed on another device. */
export function useAccountSync(): void {
  const session = useSession();
  useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: async () => {
      const account = await session.http('get', '/me', {});
      await session.updateAccount(account);
      return account;
    },
  });
}
