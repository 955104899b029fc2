import { buildCredentials } from '@test/factories';
import { createFakeDevice } from '@test/fakes/createFakeDevice';
import { buildFailure, CONNECTION_RESET, startStubBackend } from '@test/StubBackend';
import { Session } from './Session';

const NEXT_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

async function startExpiredSession() {
  const backend = await startStubBackend();
  backend.setRoute('POST /auth/refresh', NEXT_TOKENS);
  backend.setRoute('GET /servers', ({ authorization }) =>
    authorization === 'Bearer access-2' ? { items: [] } : buildFailure(401, 'unauthorized'),
  );
  const device = createFakeDevice();
  const session = new Session(backend.sockets.url, device);
  await session.start(buildCredentials());
  return { backend, device, session, listServers: () => session.http('get', '/servers', {}) };
}

afterEach(() => jest.useRealTimers());

test('repeats a request after refreshing its token', async () => {
  const { listServers } = await startExpiredSession();

  expect(await listServers()).toEqual({ items: [] });
});

test('shares one refresh between concurrent requests', async () => {
  const { backend, listServers } = await startExpiredSession();

  await Promise.all([listServers(), listServers(), listServers()]);

  expect(backend.listRequests('POST /auth/refresh')).toHaveLength(1);
});

test('restores the rotated tokens after a restart', async () => {
  const { backend, device, listServers } = await startExpiredSession();
  await listServers();

  const restartedSession = new Session(backend.sockets.url, device);
  await restartedSession.restore();

  expect(restartedSession.store.getState().credentials?.tokens).toEqual(NEXT_TOKENS);
});

test('ends when the refresh token is rejected', async () => {
  const { backend, device, listServers } = await startExpiredSession();
  backend.setRoute('POST /auth/refresh', buildFailure(401, 'unauthorized'));

  await listServers().catch(() => {});

  expect(await device.secureStorage.readSecret()).toBeNull();
});

test.each([
  ['a network failure', CONNECTION_RESET],
  ['a backend failure', buildFailure(503, 'unavailable')],
])('survives %s during a refresh', async (_description, result) => {
  const { backend, session, listServers } = await startExpiredSession();
  backend.setRoute('POST /auth/refresh', result);

  await listServers().catch(() => {});

  expect(session.store.getState().credentials).not.toBeNull();
});

test('stays signed out when a refresh completes after sign-out', async () => {
  const { backend, session, listServers } = await startExpiredSession();
  backend.setRoute('POST /auth/refresh', async () => {
    await session.signOut();
    return NEXT_TOKENS;
  });

  await listServers().catch(() => {});

  expect(session.store.getState().credentials).toBeNull();
});

test('gives up on a request after 15 seconds', async () => {
  const { backend, listServers } = await startExpiredSession();
  backend.setRoute('GET /servers', () => new Promise(() => {}));
  jest.useFakeTimers();

  const request = listServers();
  jest.advanceTimersByTime(15_000);

  await expect(request).rejects.toMatchObject({ failure: { code: 'timeout' } });
});
