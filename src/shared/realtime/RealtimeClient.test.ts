import { waitFor } from '@testing-library/react-native';
import { EchoServer } from '@test/EchoServer';
import { RealtimeClient } from './RealtimeClient';

const SEND_REQUEST = { channelId: 'channel-1', clientId: 'client-1', content: 'gg' };

let server: EchoServer;
let client: RealtimeClient;
let accessToken: string;

beforeEach(async () => {
  server = new EchoServer();
  await server.start();
  accessToken = 'expired';
  const tokens = {
    getAccessToken: () => accessToken,
    refreshAccessToken: async () => void (accessToken = 'fresh'),
  };
  client = new RealtimeClient(server.url, tokens, {
    responseTimeoutMs: 1000,
    reconnectDelayMs: 10,
  });
});

afterEach(async () => {
  client.disconnect();
  await server.stop();
});

function waitForConnection() {
  return new Promise<void>(resolve => client.onConnect(resolve));
}

async function connectClient() {
  client.connect();
  await waitForConnection();
}

test('delivers an event to its subscriber', async () => {
  await connectClient();
  const echo = new Promise(resolve => client.on('typing', resolve));

  client.emit('typing', { channelId: 'channel-1' });

  expect(await echo).toEqual({ channelId: 'channel-1' });
});

test('resolves a request with the data of its acknowledgement', async () => {
  await connectClient();

  expect(await client.request('message:send', SEND_REQUEST)).toEqual(SEND_REQUEST);
});

test('rejects a request with the error of its acknowledgement', async () => {
  server.acknowledge = () => ({ error: { code: 'message_too_long', message: '', limit: 4000 } });
  await connectClient();

  await expect(client.request('message:send', SEND_REQUEST)).rejects.toMatchObject({
    failure: { code: 'message_too_long', limit: 4000 },
  });
});

test('rejects an unacknowledged request with a timeout', async () => {
  server.acknowledge = () => undefined;
  await connectClient();

  await expect(client.request('message:send', SEND_REQUEST)).rejects.toMatchObject({
    failure: { code: 'timeout' },
  });
});

test('replaces a connection that stopped acknowledging', async () => {
  server.acknowledge = () => undefined;
  await connectClient();
  const [firstSocketId] = server.io.sockets.sockets.keys();

  await client.request('message:send', SEND_REQUEST).catch(() => {});
  await waitForConnection();

  expect([...server.io.sockets.sockets.keys()].at(-1)).not.toBe(firstSocketId);
});

test('does not buffer an event that was emitted while disconnected', async () => {
  client.emit('typing', { channelId: 'channel-1' });
  await connectClient();
  await client.request('message:send', SEND_REQUEST);

  expect(server.receivedEvents.map(({ name }) => name)).toEqual(['message:send']);
});

test('reconnects after the transport closes', async () => {
  await connectClient();

  server.io.sockets.sockets.forEach(socket => socket.conn.close());
  await waitForConnection();

  expect(client.isConnected()).toBe(true);
});

test('reconnects after the backend disconnects the namespace', async () => {
  await connectClient();

  server.io.disconnectSockets();
  await waitForConnection();

  expect(client.isConnected()).toBe(true);
});

test('connects with a refreshed token after a refusal', async () => {
  const authorize = jest.fn(token =>
    token === 'fresh' ? undefined : { code: 'unauthorized', message: '' },
  );
  server.authorize = authorize;

  await connectClient();

  expect(authorize.mock.calls).toEqual([['expired'], ['fresh']]);
});

test('keeps retrying while the backend is unavailable', async () => {
  const refusal = { code: 'unavailable', message: '' };
  server.authorize = jest.fn().mockReturnValueOnce(refusal).mockReturnValueOnce(refusal);

  await connectClient();

  expect(server.authorize).toHaveBeenCalledTimes(3);
});

test('reports offline when the backend is unreachable', async () => {
  await server.stop();

  client.connect();

  await waitFor(() => expect(client.status.getState()).toBe('offline'));
});

test('delivers a pending batch of messages before the deletion of one', async () => {
  await connectClient();
  const receivedIds: string[] = [];
  client.onNewMessages(messages => receivedIds.push(...messages.map(({ id }) => id)));
  const idsAtDeletion = new Promise(resolve =>
    client.on('message:delete', () => resolve([...receivedIds])),
  );

  server.io.emit('message:new', { id: 'first' });
  server.io.emit('message:new', { id: 'second' });
  server.io.emit('message:delete', { id: 'second' });

  expect(await idsAtDeletion).toEqual(['first', 'second']);
});
