import type { Device } from '@shared/device/Device';
import { FakeAudioRouter } from '@test/fakes/FakeAudioRouter';
import { FakeCallService } from '@test/fakes/FakeCallService';
import { DevBilling } from '../DevBilling';
import { DevPushGateway } from '../DevPushGateway';
import { browser } from './standIns/browser';
import { BrowserNotifier } from './standIns/BrowserNotifier';
import { clipboard } from './standIns/clipboard';
import { crashReporter } from './standIns/crashReporter';
import { DateTimePicker } from './standIns/DateTimePicker';
import { LinearGradient } from './standIns/LinearGradient';
import { links } from './standIns/links';
import { network } from './standIns/network';
import { permissions } from './standIns/permissions';
import { pickImages } from './standIns/pickImages';
import { secureStorage } from './standIns/secureStorage';
import { storage } from './standIns/storage';
import { webRtc } from './standIns/webRtc';

export function createBrowserDevice(apiUrl: string): Device {
  const notifier = new BrowserNotifier();
  return {
    secureStorage,
    storage,
    network,
    links,
    browser,
    clipboard,
    crashReporter,
    permissions,
    webRtc,
    audioRouter: new FakeAudioRouter(),
    callService: new FakeCallService(),
    ringer: { start: () => {}, stop: () => {} },
    notifier,
    pushGateway: new DevPushGateway(apiUrl, notifier),
    billing: new DevBilling(storage),
    // Desktop browsers do not all have a share sheet, so sharing copies the text.
    shareText: text => clipboard.writeText(text),
    triggerHaptic: () => {},
    getDeviceName: () => Promise.resolve('Browser preview'),
    getLanguageTags: () => navigator.languages,
    setLayoutDirection: direction => document.documentElement.setAttribute('dir', direction),
    LinearGradient,
    pickImages,
    DateTimePicker,
  };
}
