import { getModel } from 'react-native-device-info';

/** Resolves to the model name. iOS 16 and later give the user's own name only with an entitlement. */
export function getDeviceName(): Promise<string> {
  return Promise.resolve(getModel());
}
