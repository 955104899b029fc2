import type { Settings } from '@config/settings';
import type { Device } from '@shared/device/Device';
import { createAudioRouter } from './audioRouter/createAudioRouter';
import { browser } from './browser';
import { createCallService } from './callService/createCallService';
import { clipboard } from './clipboard';
import { DateTimePicker } from './DateTimePicker';
import { getDeviceName } from './getDeviceName';
import { getLanguageTags } from './getLanguageTags';
import { LinearGradient } from './LinearGradient';
import { links } from './links';
import { network } from './network';
import { createNotificationEvents } from './notifications/createNotificationEvents';
import { createNotifier } from './notifications/createNotifier';
import { permissions } from './permissions';
import { pickImages } from './pickImages';
import { ringer } from './ringer';
import { secureStorage } from './secureStorage';
import { createCrashReporter } from './sentry/createCrashReporter';
import { setLayoutDirection } from './setLayoutDirection';
import { shareText } from './shareText';
import { storage } from './storage';
import { triggerHaptic } from './triggerHaptic';
import { webRtc } from './webRtc/webRtc';

/** Call it once, at the top level of an entry point: it registers Android's headless tasks. */
export function createNativeDevice(settings: Settings): Device {
  const notificationEvents = createNotificationEvents();
  return {
    crashReporter: createCrashReporter(settings.sentryDsn),
    secureStorage,
    storage,
    network,
    links,
    browser,
    clipboard,
    permissions,
    ringer,
    webRtc,
    audioRouter: createAudioRouter(),
    callService: createCallService(notificationEvents),
    notifier: createNotifier(notificationEvents),
    shareText,
    triggerHaptic,
    getDeviceName,
    getLanguageTags,
    setLayoutDirection,
    LinearGradient,
    pickImages,
    DateTimePicker,
  };
}
