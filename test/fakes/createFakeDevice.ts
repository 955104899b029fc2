import { createElement } from 'react';
import { View } from 'react-native';
import type { LinearGradientProps } from '@shared/device/Device';
import type { DateTimePickerProps, PickedImage } from '@shared/device/Pickers';
import { Listeners } from '@shared/utils/Listeners';
import { createFakeWebRtc } from './createFakeWebRtc';
import { FakeAudioRouter } from './FakeAudioRouter';
import { FakeBilling } from './FakeBilling';
import { FakeCallService } from './FakeCallService';
import { FakeNotifier } from './FakeNotifier';
import { FakePushGateway } from './FakePushGateway';

export function createMemoryStorage() {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
    getAllKeys: async () => [...values.keys()],
    removeMany: async (keys: string[]) => keys.forEach(key => values.delete(key)),
  };
}

/** An in-memory `Device`. Rendering the app again with the same one simulates a restart. */
export function createFakeDevice() {
  const networkListeners = new Listeners<boolean>();
  const linkListeners = new Listeners<string>();
  let secret: string | null = null;
  let clipboardText = '';
  let isOnline = true;

  return {
    secureStorage: {
      readSecret: async () => secret,
      writeSecret: async (value: string) => void (secret = value),
      removeSecret: async () => void (secret = null),
    },
    storage: createMemoryStorage(),
    network: {
      subscribe(listener: (isOnline: boolean) => void) {
        listener(isOnline);
        return networkListeners.add(listener);
      },
      setOnline(value: boolean) {
        isOnline = value;
        networkListeners.notify(value);
      },
    },
    links: {
      getInitialUrl: jest.fn(async (): Promise<string | null> => null),
      subscribe: (listener: (url: string) => void) => linkListeners.add(listener),
      open: (url: string) => linkListeners.notify(url),
    },
    browser: { returnUrl: 'com.fivestack.app://oauth', open: jest.fn(async (_url: string) => {}) },
    clipboard: {
      readText: async () => clipboardText,
      writeText: async (text: string) => void (clipboardText = text),
    },
    crashReporter: { reportError: jest.fn(), addBreadcrumb: jest.fn() },
    permissions: {
      request: jest.fn(async (_name: string) => true),
      areNotificationsAllowed: jest.fn(async () => true),
      openSettings: jest.fn(async () => {}),
    },
    webRtc: createFakeWebRtc(),
    audioRouter: new FakeAudioRouter(),
    callService: new FakeCallService(),
    ringer: { start: jest.fn(), stop: jest.fn() },
    notifier: new FakeNotifier(),
    pushGateway: new FakePushGateway(),
    billing: new FakeBilling(),
    shareText: jest.fn(async () => {}),
    triggerHaptic: jest.fn(),
    getDeviceName: async () => 'Test phone',
    getLanguageTags: jest.fn(() => ['en-US']),
    setLayoutDirection: jest.fn(),
    LinearGradient: jest.fn((props: LinearGradientProps) => createElement(View, props)),
    pickImages: jest.fn(async (): Promise<PickedImage[]> => []),
    DateTimePicker: jest.fn((_props: DateTimePickerProps) => null),
  };
}
