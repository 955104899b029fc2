import { useStore } from 'zustand';
import { useAccountScope } from '@shared/account/AccountContext';

export function useIsOffline(): boolean {
  return useStore(useAccountScope().realtime.status, status => status === 'offline');
}
