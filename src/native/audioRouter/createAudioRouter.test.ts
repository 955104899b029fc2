import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import {
  isBluetoothHeadphonesConnectedSync,
  isWiredHeadphonesConnectedSync,
} from 'react-native-device-info';
import InCallManager from 'react-native-incall-manager';
import type { AudioRouter } from '@shared/device/Telephony';
import { createAudioRouter } from './createAudioRouter';

jest.mock('react-native-incall-manager');
jest.mock('react-native-device-info', () => ({
  isBluetoothHeadphonesConnectedSync: jest.fn(),
  isWiredHeadphonesConnectedSync: jest.fn(),
}));
NativeModules.RNDeviceInfo = { addListener() {}, removeListeners() {} };

const listener = jest.fn();
let router: AudioRouter;

beforeEach(() => jest.clearAllMocks());
afterEach(() => router.stop());

describe('Android', () => {
  function emitDevices(availableNames: string[], selectedAudioDevice: string): void {
    DeviceEventEmitter.emit('onAudioDeviceChanged', {
      availableAudioDeviceList: JSON.stringify(availableNames),
      selectedAudioDevice,
    });
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    router = createAudioRouter();
    router.start(listener);
  });

  test('starts with the media type that defaults to the speaker', () => {
    expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
  });

  test('reports the devices as routes in a fixed order', () => {
    emitDevices(['BLUETOOTH', 'EARPIECE', 'SPEAKER_PHONE'], 'BLUETOOTH');

    expect(listener).toHaveBeenLastCalledWith({
      available: ['speaker', 'earpiece', 'bluetooth'],
      selected: 'bluetooth',
    });
  });

  test('lets the screen turn off once the library has started', () => {
    emitDevices(['SPEAKER_PHONE'], 'SPEAKER_PHONE');

    expect(InCallManager.setKeepScreenOn).toHaveBeenLastCalledWith(false);
  });

  test.each([
    ['speaker', 'SPEAKER_PHONE'],
    ['earpiece', 'EARPIECE'],
    ['wiredHeadset', 'WIRED_HEADSET'],
    ['bluetooth', 'BLUETOOTH'],
  ] as const)('selects the route %s as the device %s', (route, deviceName) => {
    router.selectRoute(route);

    expect(InCallManager.chooseAudioRoute).toHaveBeenCalledWith(deviceName);
  });

  test('leaves call mode and reports nothing after stop', () => {
    router.stop();
    emitDevices(['SPEAKER_PHONE'], 'SPEAKER_PHONE');

    expect(InCallManager.stop).toHaveBeenCalled();
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('iOS', () => {
  function emitRouteChange(headset: 'wiredHeadset' | 'bluetooth' | null): void {
    jest.mocked(isWiredHeadphonesConnectedSync).mockReturnValue(headset === 'wiredHeadset');
    jest.mocked(isBluetoothHeadphonesConnectedSync).mockReturnValue(headset === 'bluetooth');
    DeviceEventEmitter.emit('RNDeviceInfo_headphoneConnectionDidChange', headset !== null);
  }

  function expectRoutes(available: string[], selected: string): void {
    expect(listener).toHaveBeenLastCalledWith({ available, selected });
    expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(selected === 'speaker');
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    router = createAudioRouter();
    emitRouteChange(null);
  });

  test('starts on the speaker without a headset', () => {
    router.start(listener);

    expectRoutes(['speaker', 'earpiece'], 'speaker');
  });

  test('turns off the proximity sensor and keep-screen-on for the speaker', () => {
    router.start(listener);

    expect(InCallManager.stopProximitySensor).toHaveBeenCalled();
    expect(InCallManager.setKeepScreenOn).toHaveBeenLastCalledWith(false);
  });

  test.each(['wiredHeadset', 'bluetooth'] as const)('starts on a connected %s', headset => {
    emitRouteChange(headset);

    router.start(listener);

    expectRoutes(['speaker', headset], headset);
  });

  test('selects the earpiece with the proximity sensor', () => {
    router.start(listener);

    router.selectRoute('earpiece');

    expectRoutes(['speaker', 'earpiece'], 'earpiece');
    expect(InCallManager.startProximitySensor).toHaveBeenCalled();
  });

  test('switches to a headset that connects during the call', () => {
    router.start(listener);

    emitRouteChange('bluetooth');

    expectRoutes(['speaker', 'bluetooth'], 'bluetooth');
  });

  test('returns to the speaker when the headset disconnects', () => {
    emitRouteChange('wiredHeadset');
    router.start(listener);

    emitRouteChange(null);

    expectRoutes(['speaker', 'earpiece'], 'speaker');
  });

  test('keeps offering a headset while the speaker overrides it', () => {
    emitRouteChange('bluetooth');
    router.start(listener);

    router.selectRoute('speaker');
    emitRouteChange(null);

    expectRoutes(['speaker', 'bluetooth'], 'speaker');
  });

  test('restores the speaker override after the audio session changes', () => {
    router.start(listener);
    jest.clearAllMocks();

    emitRouteChange(null);

    expectRoutes(['speaker', 'earpiece'], 'speaker');
  });

  test('leaves call mode and reports nothing after stop', () => {
    router.start(listener);
    listener.mockClear();

    router.stop();
    emitRouteChange('bluetooth');

    expect(InCallManager.stop).toHaveBeenCalled();
    expect(listener).not.toHaveBeenCalled();
  });
});
