import { Linking } from 'react-native';
import type { SystemBrowser } from '@shared/device/Device';

export const browser: SystemBrowser = {
  // Registered in AndroidManifest.xml and Info.plist.
  returnUrl: 'com.fivestack.app://oauth',
  async open(url) {
    await Linking.openURL(url);
  },
};
