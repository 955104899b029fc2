import { render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import type { ConnectionConfiguration, PeerConnection, RtpReceiver } from '@shared/device/WebRtc';

// The library's JavaScript runs unchanged against this stand-in for its native module.
const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  checkPermission: jest.fn(),
  requestPermission: jest.fn(async () => true),
  getUserMedia: jest.fn((_constraints, resolve) =>
    resolve('stream', [{ id: 'microphone', kind: 'audio', enabled: true, readyState: 'live' }]),
  ),
  mediaStreamAddTrack: jest.fn(),
  mediaStreamCreate: jest.fn(),
  mediaStreamRelease: jest.fn(),
  mediaStreamRemoveTrack: jest.fn(),
  mediaStreamTrackRelease: jest.fn(),
  mediaStreamTrackSetEnabled: jest.fn(),
  mediaStreamTrackSetVolume: jest.fn(),
  peerConnectionClose: jest.fn(),
  peerConnectionCreateOffer: jest.fn(async () => ({ sdpInfo: OFFER, transceiversInfo: [] })),
  peerConnectionInit: jest.fn((_configuration: unknown, _connectionId: number) => true),
  peerConnectionSetRemoteDescription: jest.fn(),
  receiverGetStats: jest.fn(),
  senderReplaceTrack: jest.fn(),
  transceiverSetDirection: jest.fn(async () => {}),
};
NativeModules.WebRTCModule = nativeModule;
// The library reads its native module on import, and logs every call.
jest.spyOn(console, 'log').mockImplementation(() => {});
const { webRtc } = require('./webRtc') as typeof import('./webRtc');

const OFFER = { type: 'offer', sdp: 'v=0' } as const;
const CONFIGURATION: ConnectionConfiguration = {
  iceServers: [{ urls: ['turn:Relay.test'], username: 'user', credential: 'secret' }],
  iceTransportPolicy: 'relay',
  bundlePolicy: 'max-bundle',
};
let connection: PeerConnection;
let connectionId: number;

/** Applies an offer with one track of `kind` and no stream. Resolves to the receiver of ontrack. */
async function receiveTrack(kind: 'audio' | 'video'): Promise<RtpReceiver> {
  const owner = { peerConnectionId: connectionId };
  const rtpParameters = { codecs: [], headerExtensions: [], encodings: [], rtcp: {} };
  const track = { ...owner, id: 'remote', kind, remote: true };
  const receiver = { ...owner, id: 'receiver', rtpParameters, track };
  const sender = { ...owner, id: 'sender', rtpParameters };
  const transceiver = { ...owner, direction: 'recvonly', sender, receiver };
  nativeModule.peerConnectionSetRemoteDescription.mockImplementation(async () => {
    const event = { pcId: connectionId, streams: [], receiver, transceiver };
    DeviceEventEmitter.emit('peerConnectionOnTrack', event);
    return { sdpInfo: OFFER, newTransceivers: [{ transceiver }], transceiversInfo: [] };
  });
  const onTrack = jest.fn();
  connection.ontrack = onTrack;
  await connection.setRemoteDescription(OFFER);
  return onTrack.mock.lastCall[0].receiver;
}

beforeEach(() => {
  jest.clearAllMocks();
  connection = webRtc.createConnection(CONFIGURATION);
  connectionId = nativeModule.peerConnectionInit.mock.lastCall![1];
});

describe('microphone', () => {
  test('has no noise suppression toggle on iOS', () => {
    expect(webRtc.canToggleNoiseSuppression).toBe(false);
  });

  test.each([true, false])("passes noiseSuppression %s in libwebrtc's keys", async isEnabled => {
    await webRtc.openMicrophone({ noiseSuppression: isEnabled });

    expect(nativeModule.getUserMedia.mock.lastCall![0].audio).toEqual({
      googAutoGainControl: false,
      googEchoCancellation: true,
      googNoiseSuppression: isEnabled,
    });
  });

  test('releases the native track on close', async () => {
    const microphone = await webRtc.openMicrophone({ noiseSuppression: true });

    microphone.close();

    expect(nativeModule.mediaStreamTrackRelease).toHaveBeenCalledWith('microphone');
  });

  test('rejects a stream without an audio track', async () => {
    nativeModule.getUserMedia.mockImplementationOnce((_constraints, resolve) =>
      resolve('stream', []),
    );

    await expect(webRtc.openMicrophone({ noiseSuppression: true })).rejects.toThrow('no audio');
  });
});

describe('connection', () => {
  test('does not modify the configuration', () => {
    expect(CONFIGURATION.iceServers[0]?.urls).toEqual(['turn:Relay.test']);
  });

  test('requests an ICE restart', async () => {
    await expect(connection.createOffer({ iceRestart: true })).resolves.toEqual(OFFER);

    expect(nativeModule.peerConnectionCreateOffer).toHaveBeenCalledWith(connectionId, {
      IceRestart: 'true',
    });
  });

  test("sends the microphone through the offer's audio transceiver", async () => {
    const microphone = await webRtc.openMicrophone({ noiseSuppression: true });
    await receiveTrack('audio');

    const audio = connection.getTransceivers().find(t => t.receiver.track.kind === 'audio')!;
    audio.direction = 'sendrecv';
    await audio.sender.replaceTrack(microphone.track);

    const sender = [connectionId, 'sender'];
    expect(nativeModule.transceiverSetDirection).toHaveBeenCalledWith(...sender, 'sendrecv');
    expect(nativeModule.senderReplaceTrack).toHaveBeenCalledWith(...sender, 'microphone');
  });

  test.each([
    ['createOffer', () => connection.createOffer({ iceRestart: false })],
    ['createAnswer', () => connection.createAnswer()],
    ['setLocalDescription', () => connection.setLocalDescription(OFFER)],
    ['setRemoteDescription', () => connection.setRemoteDescription(OFFER)],
    ['addIceCandidate', () => connection.addIceCandidate({ candidate: 'candidate', sdpMid: '0' })],
  ])('rejects %s after close', async (_name, negotiate) => {
    connection.close();

    await expect(negotiate()).rejects.toThrow('The peer connection is closed');
  });

  test('reports state changes only until it is closed', () => {
    const emitState = (connectionState: string) =>
      DeviceEventEmitter.emit('peerConnectionStateChanged', {
        pcId: connectionId,
        connectionState,
      });
    const onStateChange = jest.fn();
    connection.onconnectionstatechange = onStateChange;

    emitState('connected');
    connection.close();
    emitState('closed');

    expect(onStateChange).toHaveBeenCalledTimes(1);
  });
});

describe('audio output', () => {
  test('applies the initial gain, each change, and silence on close', async () => {
    const output = webRtc.createAudioOutput(await receiveTrack('audio'), 0.5);

    output.setGain(2);
    output.close();

    expect(nativeModule.mediaStreamTrackSetVolume.mock.calls).toEqual(
      [0.5, 2, 0].map(gain => [connectionId, 'remote', gain]),
    );
  });

  test.each([
    { gain: 1, audioLevel: 0.2, expectedLevel: 0.2 },
    { gain: 0.5, audioLevel: 0.2, expectedLevel: 0.4 },
    { gain: 0, audioLevel: 0, expectedLevel: 0 },
    { gain: 1, audioLevel: undefined, expectedLevel: 0 },
  ])(
    'reads audioLevel $audioLevel at gain $gain as $expectedLevel',
    async ({ gain, audioLevel, expectedLevel }) => {
      nativeModule.receiverGetStats.mockResolvedValue(
        JSON.stringify([
          ['codec', { type: 'codec' }],
          ['inbound', { type: 'inbound-rtp', audioLevel }],
        ]),
      );
      const output = webRtc.createAudioOutput(await receiveTrack('audio'), gain);

      await expect(output.readLevel()).resolves.toBe(expectedLevel);
    },
  );
});

describe('video', () => {
  test('renders a remote track through a stream that contains it', async () => {
    const { track } = await receiveTrack('video');

    render(<webRtc.VideoView track={track} />);

    const { streamURL } = screen.root.props;
    expect(nativeModule.mediaStreamAddTrack).toHaveBeenCalledWith(
      streamURL,
      connectionId,
      'remote',
    );
  });

  test('releases the stream before the connection closes', async () => {
    await receiveTrack('video');

    connection.close();

    expect(nativeModule.mediaStreamRelease.mock.invocationCallOrder[0]).toBeLessThan(
      nativeModule.peerConnectionClose.mock.invocationCallOrder[0]!,
    );
  });
});
