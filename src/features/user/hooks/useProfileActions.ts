import { useQueryClient } from '@tanstack/react-query';
import type { Schemas } from '@shared/api/types';
import type { LocalFile } from '@shared/device/Pickers';
import { useSession } from '@shared/session/SessionContext';
import type { ProfileValues } from '../input';

interface ProfileActions {
  saveProfile: (values: ProfileValues) => Promise<void>;
  uploadAvatar: (file: LocalFile) => Promise<void>;
  removeAvatar: () => Promise<void>;
}

export function useProfileActions(): ProfileActions {
  const session = useSession();
  const queryClient = useQueryClient();

  async function storeAccount(account: Schemas['Account']): Promise<void> {
    await session.updateAccount(account);
    // Any cached message or list can show the user.
    void queryClient.invalidateQueries();
  }

  return {
    saveProfile: body => session.http('patch', '/me', { body }).then(storeAccount),
    uploadAvatar: file => session.http('put', '/me/avatar', { file }).then(storeAccount),
    removeAvatar: () => session.http('delete', '/me/avatar', {}).then(storeAccount),
  };
}
