import { DeviceEventEmitter, type EmitterSubscription } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type { AudioRoute, AudioRouter, AudioRoutes } from '@shared/device/Telephony';

const DEVICE_NAMES: Record<AudioRoute, string> = {
  speaker: 'SPEAKER_PHONE',
  earpiece: 'EARPIECE',
  wiredHeadset: 'WIRED_HEADSET',
  bluetooth: 'BLUETOOTH',
};
const ROUTES = Object.keys(DEVICE_NAMES) as AudioRoute[];

interface DeviceStatus {
  /** A JSON array of device names, in no fixed order. */
  availableAudioDeviceList: string;
  /** A device name, or NONE before the first selection. */
  selectedAudioDevice: string;
}

function parseRoutes(status: DeviceStatus): AudioRoutes {
  const availableNames = JSON.parse(status.availableAudioDeviceList) as string[];
  return {
    available: ROUTES.filter(route => availableNames.includes(DEVICE_NAMES[route])),
    selected: ROUTES.find(route => DEVICE_NAMES[route] === status.selectedAudioDevice) ?? 'speaker',
  };
}

/** The library tracks the devices, and lets the proximity sensor act only on the earpiece. */
export function createAndroidAudioRouter(): AudioRouter {
  let subscription: EmitterSubscription | undefined;

  return {
    start(listener) {
      subscription?.remove();
      subscription = DeviceEventEmitter.addListener(
        'onAudioDeviceChanged',
        (status: DeviceStatus) => {
          // start keeps the screen on from another thread, and emits its first event after that.
          InCallManager.setKeepScreenOn(false);
          listener(parseRoutes(status));
        },
      );
      // The media type video makes the speaker the default when no headset is connected.
      InCallManager.start({ media: 'video' });
    },

    selectRoute(route) {
      void InCallManager.chooseAudioRoute(DEVICE_NAMES[route]);
    },

    stop() {
      subscription?.remove();
      InCallManager.stop();
    },
  };
}
