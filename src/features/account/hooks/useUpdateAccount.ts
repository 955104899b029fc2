import type { Schemas } from '@shared/api/types';
import { useSession } from '@shared/session/SessionContext';

export function useUpdateAccount(): (update: Schemas['AccountUpdate']) => Promise<void> {
  const session = useSession();
  return async update => {
    await session.updateAccount(await session.http('patch', '/me', { body: update }));
  };
}
