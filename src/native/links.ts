import { Linking } from 'react-native';
import type { LinkSource } from '@shared/device/Device';

export const links: LinkSource = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
