import {
  type EmitterSubscription,
  NativeEventEmitter,
  type NativeModule,
  NativeModules,
} from 'react-native';
import {
  isBluetoothHeadphonesConnectedSync,
  isWiredHeadphonesConnectedSync,
} from 'react-native-device-info';
import InCallManager from 'react-native-incall-manager';
import type { AudioRoute, AudioRouter, AudioRoutes } from '@shared/device/Telephony';

/** react-native-device-info emits it for every route change of the audio session. */
const ROUTE_CHANGE_EVENT = 'RNDeviceInfo_headphoneConnectionDidChange';

/** Returns the headset that is the current output. A headset overridden by the speaker is not. */
function readActiveHeadset(): AudioRoute | null {
  if (isWiredHeadphonesConnectedSync()) {
    return 'wiredHeadset';
  }
  return isBluetoothHeadphonesConnectedSync() ? 'bluetooth' : null;
}

/**
 * iOS offers two routes: the speaker override, and the system's choice, which is the headset
 * connected last or else the earpiece.
 */
export function createIosAudioRouter(): AudioRouter {
  let subscription: EmitterSubscription | undefined;
  let notifyListener: ((routes: AudioRoutes) => void) | undefined;
  let systemRoute: AudioRoute = 'earpiece';
  let selected: AudioRoute = 'speaker';

  function selectRoute(route: AudioRoute): void {
    selected = route;
    InCallManager.setForceSpeakerphoneOn(route === 'speaker');
    if (route === 'earpiece') {
      InCallManager.startProximitySensor();
    } else {
      InCallManager.stopProximitySensor();
    }
    notifyListener?.({ available: ['speaker', systemRoute], selected });
  }

  function updateRoute(): void {
    const headset = readActiveHeadset();
    const isHeadsetDisconnected = !headset && selected !== 'speaker' && selected !== 'earpiece';
    if (headset) {
      systemRoute = headset;
      selectRoute(headset);
    } else if (isHeadsetDisconnected) {
      systemRoute = 'earpiece';
      selectRoute('speaker');
    } else {
      // libwebrtc reconfigures the audio session when audio starts, which clears the override.
      selectRoute(selected);
    }
  }

  function removeListener(): void {
    subscription?.remove();
    subscription = undefined;
    notifyListener = undefined;
  }

  return {
    start(listener) {
      removeListener();
      notifyListener = listener;
      systemRoute = 'earpiece';
      selected = 'speaker';
      // The media type audio selects the voice chat mode, which libwebrtc also sets.
      InCallManager.start({ media: 'audio' });
      InCallManager.setKeepScreenOn(false);
      const emitter = new NativeEventEmitter(NativeModules.RNDeviceInfo as NativeModule);
      subscription = emitter.addListener(ROUTE_CHANGE_EVENT, updateRoute);
      updateRoute();
    },

    selectRoute,

    stop() {
      removeListener();
      InCallManager.stop();
    },
  };
}
