import { type Failure, getFailure, isTransientFailure } from '@shared/api/RequestError';
import type { Schemas } from '@shared/api/types';
import type { RealtimeClient } from '@shared/realtime/RealtimeClient';
import { Mesh, type MeshOptions } from './Mesh';
import { getFlags } from './voiceState';

const RENEWAL_INTERVAL_MS = 5000;
const JOIN_TIMEOUT_MS = 15_000;
const RECONNECT_TIMEOUT_MS = 120_000;

export type VoiceTransport = Pick<RealtimeClient, 'status' | 'on' | 'emit' | 'request'>;

interface RoomConnectionOptions extends Omit<MeshOptions, 'getIceServer' | 'sendSignal'> {
  transport: VoiceTransport;
  onFailure: (failure: Failure) => void;
}

/** One visit to a room: it joins, renews the participant, and resumes after a lost connection. */
export class RoomConnection {
  mesh?: Mesh;
  private participantId?: string;
  private iceServer: Schemas['IceServer'] = { urls: [], username: '', credential: '' };
  private revision = 0;
  /** Signals that arrive before the acknowledgement of the join. */
  private earlySignals: Schemas['VoiceSignal'][] = [];
  private deadlineMs: number;
  private lastSynchronization = Promise.resolve();
  private isSynchronizationQueued = false;
  private isClosed = false;
  private readonly stopFunctions: (() => void)[];

  constructor(
    private readonly channelId: string,
    private readonly options: RoomConnectionOptions,
  ) {
    const { transport, getTimeMs } = options;
    const isOffline = transport.status.getState() === 'offline';
    this.deadlineMs = getTimeMs() + (isOffline ? 0 : JOIN_TIMEOUT_MS);
    const timer = setInterval(() => this.synchronize(), RENEWAL_INTERVAL_MS);
    this.stopFunctions = [
      () => clearInterval(timer),
      transport.status.subscribe(() => this.synchronize()),
      transport.on('voice:state', room => this.applyRoom(room)),
      transport.on('voice:signal', signal => this.receiveSignal(signal)),
      transport.on('voice:end', () => this.synchronize()),
    ];
    this.synchronize();
  }

  /** Sends the current flags, joining first when needed. Calls during a request become one more. */
  synchronize(): void {
    if (this.isSynchronizationQueued) {
      return;
    }
    this.isSynchronizationQueued = true;
    this.lastSynchronization = this.lastSynchronization.then(async () => {
      this.isSynchronizationQueued = false;
      if (this.isClosed) {
        return;
      }
      try {
        await (this.participantId ? this.renewParticipant(this.participantId) : this.joinRoom());
      } catch (error) {
        this.handleFailure(getFailure(error));
      }
    });
  }

  close(): void {
    this.isClosed = true;
    this.stopFunctions.forEach(stop => stop());
    this.mesh?.close();
    if (this.participantId) {
      this.options.transport.emit('voice:leave', { participantId: this.participantId });
    }
  }

  private async joinRoom(): Promise<void> {
    const { transport, store } = this.options;
    const request = { channelId: this.channelId, flags: getFlags(store.getState()) };
    const { participantId, volumes, ...result } = await transport.request('voice:join', request);
    if (this.isClosed) {
      transport.emit('voice:leave', { participantId });
      return;
    }
    this.participantId = participantId;
    store.setState({ participantId, volumes, peers: {} });
    this.acceptResult(result);
    this.mesh = new Mesh(participantId, {
      ...this.options,
      getIceServer: () => this.iceServer,
      sendSignal: signal => transport.emit('voice:signal', signal),
    });
    this.earlySignals.splice(0).forEach(signal => this.receiveSignal(signal));
  }

  private async renewParticipant(participantId: string): Promise<void> {
    const { transport, store } = this.options;
    const flags = getFlags(store.getState());
    const result = await transport.request('voice:update', { participantId, flags });
    if (this.isClosed) {
      return;
    }
    const isResuming = store.getState().status === 'reconnecting';
    this.acceptResult(result);
    if (isResuming) {
      this.mesh?.restartIce();
    } else {
      this.mesh?.recoverStalledLinks();
    }
  }

  private acceptResult({ room, iceServer }: Schemas['VoiceUpdateResult']): void {
    this.iceServer = iceServer;
    this.deadlineMs = this.options.getTimeMs() + RECONNECT_TIMEOUT_MS;
    this.applyRoom(room);
    this.options.store.setState({ status: 'connected' });
  }

  private handleFailure(failure: Failure): void {
    const { store, getTimeMs, onFailure } = this.options;
    if (this.isClosed) {
      return;
    }
    if (failure.code === 'voice_expired') {
      this.mesh?.close();
      this.mesh = undefined;
      this.participantId = undefined;
      this.synchronize();
    } else if (!isTransientFailure(failure) || getTimeMs() >= this.deadlineMs) {
      onFailure(failure);
    } else if (store.getState().status === 'connected' && failure.code !== 'rate_limited') {
      store.setState({ status: 'reconnecting' });
    }
  }

  private applyRoom({ channelId, revision, participants }: Schemas['VoiceRoom']): void {
    if (channelId === this.channelId && revision > this.revision) {
      this.revision = revision;
      this.options.store.setState({ participants });
    }
  }

  private receiveSignal(signal: Schemas['VoiceSignal']): void {
    if (this.mesh) {
      this.mesh.receiveSignal(signal);
    } else {
      this.earlySignals.push(signal);
    }
  }
}
