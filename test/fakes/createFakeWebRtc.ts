function createTransceiver(kind: string, direction: string) {
  const sender = {
    track: null,
    replaceTrack: async track => void (sender.track = track),
    getStats: async () => new Map(),
  };
  return { direction, sender, receiver: { track: { kind, enabled: true } } };
}

/** A connection that completes as soon as it has a remote description. */
function createFakeConnection() {
  const transceivers = [];
  const connection = {
    connectionState: 'new',
    remoteDescription: null,
    addTransceiver(kind: string, { direction }) {
      transceivers.push(createTransceiver(kind, direction));
      return transceivers.at(-1);
    },
    getTransceivers: () => transceivers,
    setConfiguration: jest.fn(),
    createOffer: jest.fn(async () => ({ type: 'offer', sdp: 'offer' })),
    createAnswer: async () => ({ type: 'answer', sdp: 'answer' }),
    setLocalDescription: async () => {},
    async setRemoteDescription(description) {
      if (transceivers.length === 0) {
        ['audio', 'video'].forEach(kind =>
          connection.addTransceiver(kind, { direction: 'recvonly' }),
        );
      }
      if (!connection.remoteDescription) {
        transceivers.forEach(({ receiver }) => connection.ontrack({ receiver }));
      }
      connection.remoteDescription = description;
      connection.setState('connected');
    },
    setState(state: string) {
      connection.connectionState = state;
      connection.onconnectionstatechange();
    },
    addIceCandidate: jest.fn(async () => {}),
    getStats: async () => new Map(),
    close: () => void (connection.connectionState = 'closed'),
  };
  return connection;
}

export function createFakeWebRtc() {
  const connections = [];
  const microphones = [];
  const cameras = [];
  const outputs = [];
  return {
    connections,
    microphones,
    outputs,
    canToggleNoiseSuppression: true,
    async openMicrophone(options) {
      const microphone = {
        ...options,
        isOpen: true,
        track: { kind: 'audio', enabled: true },
        close: () => void (microphone.isOpen = false),
      };
      microphones.push(microphone);
      return microphone;
    },
    cameras,
    async openCamera(facing: string) {
      const camera = {
        facing,
        isOpen: true,
        track: { kind: 'video', enabled: true },
        close: () => void (camera.isOpen = false),
      };
      cameras.push(camera);
      return camera;
    },
    createConnection() {
      connections.push(createFakeConnection());
      return connections.at(-1);
    },
    createAudioOutput(_receiver, gain: number) {
      const output = {
        gain,
        level: 0,
        setGain: (value: number) => void (output.gain = value),
        readLevel: async () => output.level,
        close: () => {},
      };
      outputs.push(output);
      return output;
    },
    VideoView: () => null,
  };
}
