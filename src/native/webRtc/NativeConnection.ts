import { RTCPeerConnection } from 'react-native-webrtc';
import type {
  ConnectionConfiguration,
  IceCandidate,
  SessionDescription,
} from '@shared/device/WebRtc';
import { createVideoStream, releaseVideoStream } from './videoStreams';

/**
 * An RTCPeerConnection that, as in a browser, emits no events and rejects negotiation once closed.
 * The library closes asynchronously, and its Android module throws an uncaught exception when a
 * disposed connection negotiates.
 */
export class NativeConnection extends RTCPeerConnection {
  private isClosed = false;

  constructor(configuration: ConnectionConfiguration) {
    // The library rewrites the configuration and its servers in place.
    super({
      ...configuration,
      iceServers: configuration.iceServers.map(server => ({ ...server })),
    });
    this.addEventListener('track', ({ track }) => {
      if (track?.kind === 'video' && !this.isClosed) {
        createVideoStream(track);
      }
    });
  }

  override async createOffer(options?: { iceRestart?: boolean }): Promise<unknown> {
    this.assertOpen();
    return super.createOffer(options);
  }

  override async createAnswer(): Promise<unknown> {
    this.assertOpen();
    return super.createAnswer();
  }

  override async setLocalDescription(description: SessionDescription): Promise<void> {
    this.assertOpen();
    return super.setLocalDescription(description);
  }

  override async setRemoteDescription(description: SessionDescription): Promise<void> {
    this.assertOpen();
    return super.setRemoteDescription(description);
  }

  override async addIceCandidate(candidate: IceCandidate): Promise<void> {
    this.assertOpen();
    return super.addIceCandidate(candidate);
  }

  override close(): void {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    this.onconnectionstatechange = null;
    this.onicecandidate = null;
    this.ontrack = null;
    // A stream must give up its track before the connection disposes of that track.
    for (const { track } of this.getReceivers()) {
      if (track) {
        releaseVideoStream(track);
      }
    }
    super.close();
  }

  private assertOpen(): void {
    if (this.isClosed) {
      throw new Error('The peer connection is closed');
    }
  }
}
