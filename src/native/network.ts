import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '@shared/device/Device';

// By default the library polls a Google URL to test reachability. The app reads only isConnected.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkMonitor = {
  // isConnected is null while the state is unknown, which must not show the offline banner.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
