import { useQuery } from '@tanstack/react-query';
import { useSession } from '@shared/session/SessionContext';

/** Picks up a username or a language that was changed on another device. */
export function useAccountSync(): void {
  const session = useSession();
  useQuery({
    queryKey: ['account'],
    queryFn: async () => {
      const account = await session.http('get', '/me', {});
      await session.updateAccount(account);
      return account;
    },
  });
}
