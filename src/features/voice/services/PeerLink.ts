import type { Schemas } from '@shared/api/types';
import type {
  AudioOutput,
  ConnectionConfiguration,
  MediaTrack,
  PeerConnection,
  RtpTransceiver,
  WebRtc,
} from '@shared/device/WebRtc';
import { tuneOpus } from './opus';

/** How long one negotiation may take before the offerer starts another. */
const NEGOTIATION_TIMEOUT_MS = 8000;

const MEDIA_KINDS = ['audio', 'video'] as const;

type MediaKind = (typeof MEDIA_KINDS)[number];

export type Signal = Omit<Schemas['VoiceSignal'], 'from' | 'to'>;

/** `stalled` means that the connection was lost or that a negotiation timed out. */
export type LinkStatus = 'connecting' | 'connected' | 'stalled';

export interface PeerLinkOptions {
  webRtc: WebRtc;
  /** Only the participant who joined later offers, so two offers never collide. */
  isOfferer: boolean;
  getConfiguration: () => ConnectionConfiguration;
  sendSignal: (signal: Signal) => void;
  onChange: () => void;
  onError: (error: unknown) => void;
  getTimeMs: () => number;
}

/** The WebRTC connection to one other participant. */
export class PeerLink {
  status: LinkStatus = 'connecting';
  videoTrack?: MediaTrack;
  private readonly connection: PeerConnection;
  private output?: AudioOutput;
  private readonly transceivers: Partial<Record<MediaKind, RtpTransceiver>> = {};
  private readonly localTracks: Record<MediaKind, MediaTrack | null> = { audio: null, video: null };
  private gain = 0;
  private negotiation = 0;
  private negotiationStartMs: number;
  private lastOperation = Promise.resolve();
  private isClosed = false;

  constructor(private readonly options: PeerLinkOptions) {
    this.negotiationStartMs = options.getTimeMs();
    this.connection = options.webRtc.createConnection(options.getConfiguration());
    this.connection.onconnectionstatechange = () => this.updateStatus();
    this.connection.onicecandidate = ({ candidate }) => {
      if (candidate?.candidate) {
        const sdpMid = candidate.sdpMid ?? undefined;
        this.sendSignal({ type: 'candidate', sdp: candidate.candidate, sdpMid });
      }
    };
    this.connection.ontrack = ({ receiver }) => {
      if (receiver.track.kind === 'audio') {
        this.output?.close();
        this.output = options.webRtc.createAudioOutput(receiver, this.gain);
      } else {
        this.videoTrack = receiver.track;
        options.onChange();
      }
    };

    if (options.isOfferer) {
      // Both sections exist from the start, so a microphone, a camera or a screen needs no new offer.
      for (const kind of MEDIA_KINDS) {
        this.transceivers[kind] = this.connection.addTransceiver(kind, { direction: 'sendrecv' });
      }
      this.enqueue(() => this.sendOffer());
    }
  }

  setLocalTrack(kind: MediaKind, track: MediaTrack | null): void {
    if (track !== this.localTracks[kind]) {
      this.localTracks[kind] = track;
      this.enqueue(async () =>
        this.transceivers[kind]?.sender.replaceTrack(this.localTracks[kind]),
      );
    }
  }

  setGain(gain: number): void {
    this.gain = gain;
    this.output?.setGain(gain);
  }

  receiveSignal(signal: Signal): void {
    this.enqueue(() => this.applySignal(signal));
  }

  /** Looks for a new network path. Audio continues on the old one while it works. */
  restartIce(): void {
    if (this.options.isOfferer) {
      this.enqueue(() => this.sendOffer());
    } else {
      this.sendSignal({ type: 'restart' });
    }
  }

  /** Negotiates again when the link is down and the last attempt has had its time. */
  recoverIfStalled(): void {
    const elapsedMs = this.options.getTimeMs() - this.negotiationStartMs;
    if (this.status !== 'connected' && elapsedMs >= NEGOTIATION_TIMEOUT_MS) {
      this.status = 'stalled';
      this.negotiationStartMs = this.options.getTimeMs();
      this.restartIce();
      this.options.onChange();
    }
  }

  async readRemoteLevel(): Promise<number> {
    return (await this.output?.readLevel()) ?? 0;
  }

  async readMicrophoneLevel(): Promise<number> {
    const report = await this.transceivers.audio?.sender.getStats();
    return (
      [...(report?.values() ?? [])].find(({ type }) => type === 'media-source')?.audioLevel ?? 0
    );
  }

  async readRoundTripMs(): Promise<number> {
    const entries = [...(await this.connection.getStats()).values()];
    const pair = entries.find(({ type, nominated }) => type === 'candidate-pair' && nominated);
    return (pair?.currentRoundTripTime ?? 0) * 1000;
  }

  close(): void {
    this.isClosed = true;
    this.output?.close();
    this.connection.close();
  }

  private async applySignal({ type, negotiation, sdp = '', sdpMid }: Signal): Promise<void> {
    const { isOfferer } = this.options;
    const isCurrent = negotiation === this.negotiation;
    if (type === 'offer' && !isOfferer) {
      await this.sendAnswer(negotiation, sdp);
    } else if (type === 'answer' && isOfferer && isCurrent) {
      await this.connection.setRemoteDescription({ type, sdp: tuneOpus(sdp) });
    } else if (type === 'candidate' && isCurrent) {
      await this.connection.addIceCandidate({ candidate: sdp, sdpMid: sdpMid ?? null });
    } else if (type === 'restart' && isOfferer) {
      await this.sendOffer();
    }
  }

  private async sendOffer(): Promise<void> {
    this.startNegotiation(this.negotiation + 1);
    const offer = await this.connection.createOffer({ iceRestart: this.negotiation > 1 });
    // Candidates follow setLocalDescription, and must not overtake their description.
    this.sendSignal({ type: 'offer', sdp: offer.sdp });
    await this.connection.setLocalDescription(offer);
  }

  private async sendAnswer(negotiation: number, offerSdp: string): Promise<void> {
    this.startNegotiation(negotiation);
    await this.connection.setRemoteDescription({ type: 'offer', sdp: tuneOpus(offerSdp) });
    for (const kind of MEDIA_KINDS) {
      const transceiver = this.connection
        .getTransceivers()
        .find(({ receiver }) => receiver.track.kind === kind);
      if (transceiver) {
        this.transceivers[kind] = transceiver;
        transceiver.direction = 'sendrecv';
        await transceiver.sender.replaceTrack(this.localTracks[kind]);
      }
    }
    const answer = await this.connection.createAnswer();
    this.sendSignal({ type: 'answer', sdp: answer.sdp });
    await this.connection.setLocalDescription(answer);
  }

  private startNegotiation(negotiation: number): void {
    this.negotiation = negotiation;
    this.negotiationStartMs = this.options.getTimeMs();
    // A new TURN allocation needs credentials that have not expired.
    this.connection.setConfiguration(this.options.getConfiguration());
  }

  private sendSignal(signal: Omit<Signal, 'negotiation'>): void {
    this.options.sendSignal({ ...signal, negotiation: this.negotiation });
  }

  private updateStatus(): void {
    if (this.connection.connectionState === 'connected') {
      this.status = 'connected';
    } else if (this.status === 'connected') {
      this.status = 'stalled';
    }
    this.options.onChange();
  }

  private enqueue(operation: () => Promise<void>): void {
    this.lastOperation = this.lastOperation
      .then(() => (this.isClosed ? undefined : operation()))
      .catch((error: unknown) => {
        if (!this.isClosed) {
          this.options.onError(error);
        }
      });
  }
}
