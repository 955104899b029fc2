import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useAccountScope } from '@shared/account/AccountContext';
import { useOpenServer } from './useOpenServer';

export function useCreateServer(): (name: string) => Promise<void> {
  const { http } = useAccountScope();
  const openServer = useOpenServer();
  // One id per form, so that Retry after a lost response does not create a second server.
  const [clientId] = useState(() => createUuid());

  return async name => {
    openServer(await http('post', '/servers', { body: { clientId, name } }));
  };
}
