import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';
import type { LayoutDirection } from '@shared/i18n/DirectionContext';
import type { Billing } from './Billing';
import type { Notifier } from './Notifier';
import type { DateTimePickerProps, PickImages } from './Pickers';
import type { PushGateway } from './PushGateway';
import type { AudioRouter, CallService, Ringer } from './Telephony';
import type { WebRtc } from './WebRtc';

/** Holds one secret, the session, in the platform keychain. */
export interface SecureStorage {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  removeSecret(): Promise<void>;
}

/** The subset of async-storage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  removeMany(keys: string[]): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface LinkSource {
  /** Resolves to the URL that launched the app, or null. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` for each URL opened while the app runs. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}

export interface SystemBrowser {
  /** The URL with which a web page returns to the app. It arrives through `LinkSource`. */
  returnUrl: string;
  open(url: string): Promise<void>;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export type PermissionName = 'microphone' | 'camera' | 'notifications';

export interface Permissions {
  /** Resolves to whether the permission is granted, and prompts when the system still allows it. */
  request(name: PermissionName): Promise<boolean>;
  /** Reads the state of the notification permission without a prompt. */
  areNotificationsAllowed(): Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}

export type HapticFeedback = 'selection' | 'impact' | 'success' | 'error';

export interface CrashReporter {
  reportError(error: unknown): void;
  /** `message` must be a constant or a route name, never text that a user wrote. */
  addBreadcrumb(category: 'navigation' | 'realtime' | 'session', message: string): void;
}

export interface LinearGradientProps extends Pick<ViewProps, 'aria-hidden' | 'children' | 'style'> {
  colors: readonly string[];
  /** One value from 0 to 1 per colour. Defaults to even spacing. */
  locations?: readonly number[];
  /** Degrees, as in CSS: 90 runs left to right and 180 runs top to bottom. */
  angle: number;
}

/** The platform capabilities that an entry point passes to `App`. */
export interface Device {
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  links: LinkSource;
  browser: SystemBrowser;
  clipboard: Clipboard;
  crashReporter: CrashReporter;
  permissions: Permissions;
  webRtc: WebRtc;
  audioRouter: AudioRouter;
  callService: CallService;
  ringer: Ringer;
  notifier: Notifier;
  /** Absent when no push vendor is connected. */
  pushGateway?: PushGateway;
  /** Absent in a release, which sells nothing. */
  billing?: Billing;
  /** Opens the share sheet. Resolves when it closes, also when the user cancels. */
  shareText(text: string): Promise<void>;
  triggerHaptic(feedback: HapticFeedback): void;
  getDeviceName(): Promise<string>;
  /** Returns the user's BCP 47 language tags, most preferred first. */
  getLanguageTags(): readonly string[];
  /** Tells the platform's own views and gestures which way the interface runs. */
  setLayoutDirection(direction: LayoutDirection): void;
  LinearGradient: ComponentType<LinearGradientProps>;
  pickImages: PickImages;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
