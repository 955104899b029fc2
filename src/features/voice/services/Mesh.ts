import type { StoreApi } from 'zustand/vanilla';
import type { Schemas } from '@shared/api/types';
import type { MediaTrack } from '@shared/device/WebRtc';
import { PeerLink, type PeerLinkOptions } from './PeerLink';
import { getGain, isTransmitting, type VoiceState } from './voiceState';

/** The peak level above which a participant counts as speaking, about -34 dBFS. */
const SPEAKING_LEVEL = 0.02;

export interface MeshOptions extends Pick<PeerLinkOptions, 'webRtc' | 'onError' | 'getTimeMs'> {
  store: StoreApi<VoiceState>;
  getIceServer: () => Schemas['IceServer'];
  getMicrophoneTrack: () => MediaTrack | null;
  sendSignal: (signal: Schemas['VoiceSignal']) => void;
}

/** Keeps one link from the participant `ownId` to each other participant in the store. */
export class Mesh {
  private readonly links = new Map<string, PeerLink>();
  private readonly unsubscribe: () => void;

  constructor(
    private readonly ownId: string,
    private readonly options: MeshOptions,
  ) {
    this.unsubscribe = options.store.subscribe(() => this.applyState());
    this.applyState();
  }

  receiveSignal(signal: Schemas['VoiceSignal']): void {
    if (signal.to === this.ownId) {
      this.links.get(signal.from)?.receiveSignal(signal);
    }
  }

  restartIce(): void {
    this.links.forEach(link => link.restartIce());
  }

  recoverStalledLinks(): void {
    this.links.forEach(link => link.recoverIfStalled());
  }

  /** Resolves to the ids of the participants who can be heard right now. */
  async listSpeakingIds(): Promise<string[]> {
    const state = this.options.store.getState();
    const [firstLink] = this.links.values();
    const levels = await Promise.all(
      state.participants.map(async participant => {
        if (participant.id === this.ownId) {
          return isTransmitting(state) ? firstLink?.readMicrophoneLevel() : 0;
        }
        return getGain(state, participant) > 0
          ? this.links.get(participant.id)?.readRemoteLevel()
          : 0;
      }),
    );
    return state.participants
      .filter((_, index) => (levels[index] ?? 0) > SPEAKING_LEVEL)
      .map(({ id }) => id);
  }

  /** Resolves to the median round trip time of the connected links, if there are any. */
  async readRoundTripMs(): Promise<number | undefined> {
    const connectedLinks = [...this.links.values()].filter(link => link.status === 'connected');
    const times = await Promise.all(connectedLinks.map(link => link.readRoundTripMs()));
    return times.sort((a, b) => a - b)[Math.floor(times.length / 2)];
  }

  close(): void {
    this.unsubscribe();
    this.links.forEach(link => link.close());
    this.links.clear();
  }

  private applyState(): void {
    const state = this.options.store.getState();
    const ownIndex = state.participants.findIndex(({ id }) => id === this.ownId);
    const participants = ownIndex === -1 ? [] : state.participants;

    const departedIds = [...this.links.keys()].filter(
      id => !participants.some(other => other.id === id),
    );
    for (const id of departedIds) {
      this.links.get(id)?.close();
      this.links.delete(id);
    }
    participants.forEach((participant, index) => {
      if (index !== ownIndex) {
        const link =
          this.links.get(participant.id) ?? this.createLink(participant.id, index < ownIndex);
        link.setGain(getGain(state, participant));
        link.setLocalTrack('audio', this.options.getMicrophoneTrack());
        link.setLocalTrack('video', state.camera?.track ?? null);
      }
    });
    if (departedIds.length > 0) {
      this.publishPeers();
    }
  }

  private createLink(participantId: string, isOfferer: boolean): PeerLink {
    const { webRtc, onError, getTimeMs, getIceServer, sendSignal } = this.options;
    const link = new PeerLink({
      webRtc,
      onError,
      getTimeMs,
      isOfferer,
      // Relay-only ICE keeps each participant's IP address from the others.
      getConfiguration: () => ({
        iceServers: [getIceServer()],
        iceTransportPolicy: 'relay',
        bundlePolicy: 'max-bundle',
      }),
      sendSignal: signal => sendSignal({ ...signal, from: this.ownId, to: participantId }),
      onChange: () => {
        if (this.links.has(participantId)) {
          this.publishPeers();
        }
      },
    });
    this.links.set(participantId, link);
    return link;
  }

  private publishPeers(): void {
    const entries = [...this.links].map(
      ([id, { status, videoTrack }]) => [id, { status, videoTrack }] as const,
    );
    this.options.store.setState({ peers: Object.fromEntries(entries) });
  }
}
