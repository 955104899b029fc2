import { createStore } from 'zustand/vanilla';
import { RequestError } from '@shared/api/RequestError';
import { otherUser } from '@test/factories';
import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { buildJoinResult, buildParticipant, buildRoom } from '@test/voiceRoom';
import { VoiceSession } from './VoiceSession';

const TARGET = { kind: 'channel', channelId: 'voice-1', title: 'General', subtitle: 'Squad' };

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

function waitUntilIdle() {
  return jest.advanceTimersByTimeAsync(0);
}

function createSession(joinResult = buildJoinResult()) {
  const device = createFakeDevice();
  const handlers = new Map();
  const transport = {
    status: createStore(() => 'connected'),
    on(name, handler) {
      handlers.set(name, handler);
      return () => handlers.delete(name);
    },
    emit: jest.fn(),
    request: jest.fn(async (_name, _payload) => joinResult),
  };
  const session = new VoiceSession({
    device,
    transport,
    getTimeMs: Date.now,
    noiseSuppression: true,
  });
  return {
    session,
    transport,
    ...device,
    receive: (name, payload) => handlers.get(name)(payload),
    rejectRequests: code =>
      transport.request.mockRejectedValue(new RequestError({ code, message: code })),
    listSignalTypes: () =>
      transport.emit.mock.calls
        .filter(([name]) => name === 'voice:signal')
        .map(([, { type }]) => type),
  };
}

/** Joins and completes the negotiation with the participant `other`. */
async function joinRoom(joinResult?: object) {
  const context = createSession(joinResult);
  context.session.join(TARGET);
  await waitUntilIdle();
  context.receive('voice:signal', {
    from: 'other',
    to: 'own',
    type: 'answer',
    negotiation: 1,
    sdp: '',
  });
  await waitUntilIdle();
  return context;
}

test('offers to an earlier participant', async () => {
  expect((await joinRoom()).listSignalTypes()).toEqual(['offer']);
});

test('answers an offer that arrives before the join is acknowledged', async () => {
  const room = buildRoom(2, [buildParticipant('own'), buildParticipant('other')]);
  const { session, receive, listSignalTypes } = createSession(buildJoinResult({ room }));

  session.join(TARGET);
  receive('voice:signal', { from: 'other', to: 'own', type: 'offer', negotiation: 1, sdp: '' });
  await waitUntilIdle();

  expect(listSignalTypes()).toEqual(['answer']);
});

test('starts playback at the stored volume', async () => {
  const { webRtc } = await joinRoom(buildJoinResult({ volumes: { [otherUser.id]: 50 } }));

  expect(webRtc.outputs[0].gain).toBe(0.5);
});

test('silences a participant who may not speak', async () => {
  const { webRtc, receive } = await joinRoom();

  receive(
    'voice:state',
    buildRoom(2, [buildParticipant('other', { canSpeak: false }), buildParticipant('own')]),
  );

  expect(webRtc.outputs[0].gain).toBe(0);
});

test('closes the connection to a removed participant', async () => {
  const { webRtc, receive } = await joinRoom();

  receive('voice:state', buildRoom(2, [buildParticipant('own')]));

  expect(webRtc.connections[0].connectionState).toBe('closed');
});

test('ignores an outdated room state', async () => {
  const { session, receive } = await joinRoom();

  receive('voice:state', buildRoom(0, []));

  expect(session.store.getState().participants).toHaveLength(2);
});

test('stays muted when the microphone is reopened without noise suppression', async () => {
  const { session, webRtc } = await joinRoom();
  session.toggleMute();

  session.setNoiseSuppression(false);
  await waitUntilIdle();

  expect(webRtc.microphones).toMatchObject([
    { isOpen: false },
    { isOpen: true, noiseSuppression: false, track: { enabled: false } },
  ]);
});

test('opens no microphone when the user leaves during the permission prompt', async () => {
  const { session, permissions, webRtc } = createSession();
  permissions.request.mockImplementation(async () => {
    session.leave();
    return true;
  });

  session.join(TARGET);
  await waitUntilIdle();

  expect(webRtc.microphones).toEqual([]);
});

test('leaves a room whose join is acknowledged after the user left', async () => {
  const { session, transport } = createSession();
  transport.request.mockImplementation(async () => {
    session.leave();
    return buildJoinResult();
  });

  session.join(TARGET);
  await waitUntilIdle();

  expect(transport.emit).toHaveBeenCalledWith('voice:leave', { participantId: 'own' });
});

test('restarts ICE after the socket returns', async () => {
  const { transport, webRtc, rejectRequests } = await joinRoom();
  rejectRequests('network');
  transport.status.setState('offline');
  await waitUntilIdle();

  transport.request.mockResolvedValue(buildJoinResult());
  transport.status.setState('connected');
  await waitUntilIdle();

  expect(webRtc.connections[0].createOffer).toHaveBeenLastCalledWith({ iceRestart: true });
});

test('negotiates again when an offer gets no answer', async () => {
  const { session, listSignalTypes } = createSession();

  session.join(TARGET);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listSignalTypes()).toEqual(['offer', 'offer']);
});

test('joins again after its participant expired', async () => {
  const { transport } = await joinRoom();
  transport.request.mockRejectedValueOnce(new RequestError({ code: 'voice_expired', message: '' }));

  await jest.advanceTimersByTimeAsync(5000);

  expect(transport.request.mock.calls.map(([name]) => name)).toEqual([
    'voice:join',
    'voice:update',
    'voice:join',
  ]);
});

test('releases the microphone after two minutes without a connection', async () => {
  const { session, webRtc, rejectRequests } = await joinRoom();
  rejectRequests('network');

  await jest.advanceTimersByTimeAsync(120_000);

  expect(session.store.getState().status).toBe('failed');
  expect(webRtc.microphones[0].isOpen).toBe(false);
});
