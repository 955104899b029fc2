import { useEffect } from 'react';
import { useAccountScope } from '@shared/account/AccountContext';
import { useDevice } from '@shared/device/DeviceContext';
import type { StoredFormat } from '@shared/storage/StoredFormat';
import { MAX_CACHED_CHANNEL_COUNT } from '../services/HistoryCache';
import { useMessaging } from './useMessaging';

const recentChannelsFormat: StoredFormat<readonly string[]> = {
  name: 'recent-channels',
  migrations: [],
};

/** Makes room in the cache for the open channel `channelId`, and trims its history when it closes. */
export function useHistoryRetention(channelId: string): void {
  const { historyCache } = useMessaging();
  const { storage } = useAccountScope();
  const { crashReporter } = useDevice();

  useEffect(() => {
    const otherIds = (storage.read(recentChannelsFormat) ?? []).filter(id => id !== channelId);
    const recentIds = [channelId, ...otherIds].slice(0, MAX_CACHED_CHANNEL_COUNT);
    storage
      .write(recentChannelsFormat, recentIds)
      .catch((error: unknown) => crashReporter.reportError(error));
    historyCache.evictHistories(recentIds);
    return () => historyCache.releaseOlderPages(channelId);
  }, [historyCache, storage, crashReporter, channelId]);
}
