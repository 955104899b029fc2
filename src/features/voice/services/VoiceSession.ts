import { shallow } from 'zustand/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Failure } from '@shared/api/RequestError';
import type { Device } from '@shared/device/Device';
import type { CameraFacing, Capture } from '@shared/device/WebRtc';
import { RoomConnection, type VoiceTransport } from './RoomConnection';
import {
  EMPTY_ROOM_STATE,
  getFlags,
  isInRoom,
  isTransmitting,
  type VoiceState,
  type VoiceTarget,
} from './voiceState';

interface VoiceSessionOptions {
  device: Pick<Device, 'webRtc' | 'permissions' | 'crashReporter'>;
  transport: VoiceTransport;
  getTimeMs: () => number;
  noiseSuppression: boolean;
}

/** The user's voice: at most one room, the microphone, and the settings that outlast a room. */
export class VoiceSession {
  readonly store: StoreApi<VoiceState>;
  private room?: RoomConnection;
  private microphone?: Capture;
  private camera?: Capture;
  /** Serializes changes of the microphone and the camera, and with them their permission prompts. */
  private lastCaptureChange = Promise.resolve();

  constructor(private readonly options: VoiceSessionOptions) {
    const { noiseSuppression } = options;
    this.store = createStore<VoiceState>(() => ({
      ...EMPTY_ROOM_STATE,
      isMuted: false,
      isDeafened: false,
      noiseSuppression,
      volumes: {},
      blockedUserIds: [],
    }));
    this.store.subscribe((state, previousState) => {
      if (this.microphone) {
        this.microphone.track.enabled = isTransmitting(state);
      }
      if (!shallow(getFlags(state), getFlags(previousState))) {
        this.room?.synchronize();
      }
    });
  }

  /** Only a user's action in the foreground may open the microphone. */
  join(target: VoiceTarget, { opensMicrophone = true } = {}): void {
    const state = this.store.getState();
    if (isInRoom(state) && state.target?.channelId === target.channelId) {
      return;
    }
    const { device, transport, getTimeMs } = this.options;
    this.closeRoom();
    this.store.setState({
      ...EMPTY_ROOM_STATE,
      target,
      microphone: opensMicrophone ? 'pending' : 'closed',
    });
    this.room = new RoomConnection(target.channelId, {
      store: this.store,
      webRtc: device.webRtc,
      transport,
      getTimeMs,
      getMicrophoneTrack: () => this.microphone?.track ?? null,
      onError: error => device.crashReporter.reportError(error),
      onFailure: failure => this.failRoom(failure),
    });
    if (opensMicrophone) {
      this.reopenMicrophone();
    }
  }

  leave(): void {
    this.closeRoom();
    this.store.setState(EMPTY_ROOM_STATE);
  }

  /** Unmuting also ends deafening, which implies muting. */
  toggleMute(): void {
    this.store.setState(({ isMuted, isDeafened }) =>
      isMuted || isDeafened ? { isMuted: false, isDeafened: false } : { isMuted: true },
    );
  }

  toggleDeafen(): void {
    this.store.setState(({ isDeafened }) => ({ isDeafened: !isDeafened }));
  }

  setVolume(userId: string, volume: number): void {
    this.store.setState(({ volumes }) => ({ volumes: { ...volumes, [userId]: volume } }));
  }

  setNoiseSuppression(noiseSuppression: boolean): void {
    this.store.setState({ noiseSuppression });
    if (this.store.getState().microphone === 'open') {
      this.reopenMicrophone();
    }
  }

  /** Asks for the permission when needed. Resolves to whether the microphone is open. */
  async openMicrophone(): Promise<boolean> {
    this.store.setState({ isMuted: false, isDeafened: false });
    this.reopenMicrophone();
    await this.lastCaptureChange;
    return this.microphone !== undefined;
  }

  /** Null turns the camera off. Resolves to whether the camera is on. */
  async setCamera(facing: CameraFacing | null): Promise<boolean> {
    this.changeCapture(async isCurrent => {
      this.closeCamera();
      const camera = facing
        ? await this.requestCapture('camera', isCurrent, () =>
            this.options.device.webRtc.openCamera(facing),
          )
        : undefined;
      if (isCurrent()) {
        this.camera = camera;
        this.store.setState({
          camera: camera && facing ? { track: camera.track, facing } : undefined,
        });
      }
    });
    await this.lastCaptureChange;
    return this.camera !== undefined;
  }

  setBlockedUserIds(blockedUserIds: readonly string[]): void {
    this.store.setState({ blockedUserIds });
  }

  async sampleSpeakers(): Promise<void> {
    const speakingIds = (await this.room?.mesh?.listSpeakingIds()) ?? [];
    if (!shallow<readonly string[]>(speakingIds, this.store.getState().speakingIds)) {
      this.store.setState({ speakingIds });
    }
  }

  async sampleRoundTrip(): Promise<void> {
    this.store.setState({ roundTripMs: await this.room?.mesh?.readRoundTripMs() });
  }

  private reopenMicrophone(): void {
    this.changeCapture(async isCurrent => {
      this.closeMicrophone();
      const microphone = await this.requestCapture('microphone', isCurrent, () =>
        this.options.device.webRtc.openMicrophone({
          noiseSuppression: this.store.getState().noiseSuppression,
        }),
      );
      if (isCurrent()) {
        this.microphone = microphone;
        this.store.setState({ microphone: microphone ? 'open' : 'unavailable' });
      }
    });
  }

  /** `isCurrent` reports whether the user is still in the room for which the change was requested. */
  private changeCapture(change: (isCurrent: () => boolean) => Promise<void>): void {
    const { room } = this;
    const isCurrent = (): boolean => room !== undefined && room === this.room;
    this.lastCaptureChange = this.lastCaptureChange.then(() =>
      isCurrent() ? change(isCurrent) : undefined,
    );
  }

  private async requestCapture(
    name: 'microphone' | 'camera',
    isCurrent: () => boolean,
    open: () => Promise<Capture>,
  ): Promise<Capture | undefined> {
    const { permissions, crashReporter } = this.options.device;
    try {
      const capture = (await permissions.request(name)) && isCurrent() ? await open() : undefined;
      if (isCurrent()) {
        return capture;
      }
      capture?.close();
    } catch (error) {
      crashReporter.reportError(error);
    }
    return undefined;
  }

  private failRoom(failure: Failure): void {
    this.closeRoom();
    this.store.setState(({ target }) => ({
      ...EMPTY_ROOM_STATE,
      target,
      status: 'failed',
      failure,
    }));
  }

  private closeRoom(): void {
    this.room?.close();
    this.room = undefined;
    this.closeMicrophone();
    this.closeCamera();
  }

  private closeCamera(): void {
    this.camera?.close();
    this.camera = undefined;
  }

  private closeMicrophone(): void {
    this.microphone?.close();
    this.microphone = undefined;
  }
}
