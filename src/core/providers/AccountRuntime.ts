import type { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { persistedRelationshipsQuery } from '@features/friend';
import { persistedHistoryQuery } from '@features/message';
import { persistedServerQueries } from '@features/server';
import { persistedThreadsQuery } from '@features/thread';
import { persistedUnreadQuery } from '@features/unread';
import type { AccountScope } from '@shared/account/AccountContext';
import { createQueryClient, revalidateQueries } from '@shared/api/queryClient';
import type { Device } from '@shared/device/Device';
import { RealtimeClient } from '@shared/realtime/RealtimeClient';
import type { Session } from '@shared/session/Session';
import { AccountStorage } from '@shared/storage/AccountStorage';
import {
  type PersistedQuery,
  persistQueries,
  restoreQueries,
} from '@shared/storage/persistQueries';

const PERSISTED_QUERIES: readonly PersistedQuery[] = [
  ...persistedServerQueries,
  persistedHistoryQuery,
  persistedRelationshipsQuery,
  persistedThreadsQuery,
  persistedUnreadQuery,
];

export interface AccountRuntime {
  scope: AccountScope;
  queryClient: QueryClient;
}

/** Creates the services of an account and fills its cache from storage. Nothing runs yet. */
export async function openAccountRuntime(
  apiUrl: string,
  accountId: string,
  session: Session,
  device: Device,
): Promise<AccountRuntime> {
  const storage = await AccountStorage.open(device.storage, accountId);
  const queryClient = createQueryClient(device.crashReporter);
  restoreQueries(queryClient, storage, PERSISTED_QUERIES);
  const realtime = new RealtimeClient(apiUrl, session);
  return { scope: { http: session.http, realtime, storage }, queryClient };
}

/** Connects the socket and keeps the cache current and stored. Returns the function that stops it. */
export function startAccountRuntime(
  { scope: { realtime, storage }, queryClient }: AccountRuntime,
  session: Session,
  { network, crashReporter }: Device,
): () => void {
  const reportError = (error: unknown): void => crashReporter.reportError(error);
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      realtime.connect();
    }
  });
  const stopFunctions = [
    () => appStateSubscription.remove(),
    persistQueries(queryClient, storage, PERSISTED_QUERIES, reportError),
    realtime.status.subscribe(status => crashReporter.addBreadcrumb('realtime', status)),
    realtime.onConnect(() => void revalidateQueries(queryClient)),
    network.subscribe(isOnline => (isOnline ? realtime.connect() : realtime.disconnect())),
  ];

  return () => {
    stopFunctions.forEach(stop => stop());
    realtime.disconnect();
    if (!session.store.getState().credentials) {
      storage.clear().catch(reportError);
    }
  };
}
