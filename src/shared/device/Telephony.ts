export type AudioRoute = 'speaker' | 'earpiece' | 'wiredHeadset' | 'bluetooth';

export interface AudioRoutes {
  available: readonly AudioRoute[];
  selected: AudioRoute;
}

/** Puts the device in call mode and selects where audio plays. */
export interface AudioRouter {
  /** Starts on a connected headset, or else on the speaker. `listener` gets the routes and each change. */
  start(listener: (routes: AudioRoutes) => void): void;
  selectRoute(route: AudioRoute): void;
  stop(): void;
}

export type CallAction = 'toggleMute' | 'leave';

export interface CallNotification {
  /** The translated name of the notification category in the system settings. */
  categoryName: string;
  title: string;
  body: string;
  /** False for a listen-only call, which must not claim the microphone. */
  usesMicrophone: boolean;
  actions: readonly { id: CallAction; label: string }[];
}

/** Keeps a call running in the background, with an ongoing notification where the platform has one. */
export interface CallService {
  /** Starts the service, which must happen in the foreground, or updates its notification. */
  show(notification: CallNotification): Promise<void>;
  stop(): Promise<void>;
  /** Calls `listener` for each pressed notification action. Returns the unsubscribe function. */
  subscribe(listener: (action: CallAction) => void): () => void;
}

/** Plays the ringtone of an incoming call. */
export interface Ringer {
  start(): void;
  stop(): void;
}
