import type { Settings } from '@config/settings';
import type { Device } from '@shared/device/Device';
import { clipboard } from './clipboard';
import { getDeviceName } from './getDeviceName';
import { getLanguageTags } from './getLanguageTags';
import { LinearGradient } from './LinearGradient';
import { links } from './links';
import { network } from './network';
import { secureStorage } from './secureStorage';
import { createCrashReporter } from './sentry/createCrashReporter';
import { shareText } from './shareText';
import { storage } from './storage';
import { triggerHaptic } from './triggerHaptic';

export function createNativeDevice(settings: Settings): Device {
  return {
    crashReporter: createCrashReporter(settings.sentryDsn),
    secureStorage,
    storage,
    network,
    links,
    clipboard,
    shareText,
    triggerHaptic,
    getDeviceName,
    getLanguageTags,
    LinearGradient,
  };
}
