import type { NetworkMonitor } from '@shared/device/Device';

export const network: NetworkMonitor = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};
