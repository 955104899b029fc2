import type { Device } from '@shared/device/Device';
import { createDevPushGateway } from '../createDevPushGateway';
import { clipboard } from './standIns/clipboard';
import { crashReporter } from './standIns/crashReporter';
import { LinearGradient } from './standIns/LinearGradient';
import { links } from './standIns/links';
import { network } from './standIns/network';
import { secureStorage } from './standIns/secureStorage';
import { storage } from './standIns/storage';

export function createBrowserDevice(): Device {
  return {
    secureStorage,
    storage,
    network,
    links,
    clipboard,
    crashReporter,
    pushGateway: createDevPushGateway(),
    // Desktop browsers do not all have a share sheet, so sharing copies the text.
    shareText: text => clipboard.writeText(text),
    triggerHaptic: () => {},
    getDeviceName: () => Promise.resolve('Browser preview'),
    getLanguageTags: () => navigator.languages,
    LinearGradient,
  };
}
