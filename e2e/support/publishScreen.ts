/**
 * Runs in a page. It is a client written from docs/voice.md: it joins a room and shares a magenta
 * screen with everyone who is already there.
 */
export async function publishScreen({ apiUrl, token, channelId }) {
  const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 360 });
  const drawing = canvas.getContext('2d');
  setInterval(() => {
    drawing.fillStyle = '#c000c0';
    drawing.fillRect(0, 0, 640, 360);
    drawing.fillStyle = '#ffffff';
    drawing.fillText(new Date().toISOString(), 20, 20);
  }, 100);
  const [screenTrack] = canvas.captureStream().getVideoTracks();

  const socket = new WebSocket(
    `${apiUrl.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket`,
  );
  const emit = (name, payload, ackId = '') =>
    socket.send(`42${ackId}${JSON.stringify([name, payload])}`);
  const flags = { isMuted: true, isDeafened: false, isSharingScreen: true };
  const connections = new Map();

  async function offerScreen({ participantId: from, iceServer }, to) {
    const sendSignal = signal => emit('voice:signal', { from, to, negotiation: 1, ...signal });
    const connection = new RTCPeerConnection({
      iceServers: [iceServer],
      iceTransportPolicy: 'relay',
      bundlePolicy: 'max-bundle',
    });
    connections.set(to, connection);
    connection.addTransceiver('audio', { direction: 'sendrecv' });
    connection.addTransceiver(screenTrack, { direction: 'sendonly' });
    connection.onicecandidate = ({ candidate }) =>
      candidate &&
      sendSignal({ type: 'candidate', sdp: candidate.candidate, sdpMid: candidate.sdpMid });
    const offer = await connection.createOffer();
    sendSignal({ type: 'offer', sdp: offer.sdp });
    await connection.setLocalDescription(offer);
  }

  function applySignal({ from, type, sdp, sdpMid }) {
    if (type === 'answer') {
      connections.get(from).setRemoteDescription({ type, sdp });
    } else if (type === 'candidate') {
      connections.get(from).addIceCandidate({ candidate: sdp, sdpMid });
    }
  }

  socket.onmessage = ({ data: frame }) => {
    if (frame.startsWith('0')) {
      socket.send(`40${JSON.stringify({ token })}`);
    } else if (frame === '2') {
      socket.send('3');
    } else if (frame.startsWith('40')) {
      emit('voice:join', { channelId, flags }, '1');
    } else if (frame.startsWith('431')) {
      const [{ data: result }] = JSON.parse(frame.slice(3));
      const { participantId, room } = result;
      setInterval(() => emit('voice:update', { participantId, flags }), 5000);
      room.participants
        .filter(({ id }) => id !== participantId)
        .forEach(({ id }) => offerScreen(result, id));
    } else if (frame.startsWith('42["voice:signal"')) {
      applySignal(JSON.parse(frame.slice(2))[1]);
    }
  };
}
