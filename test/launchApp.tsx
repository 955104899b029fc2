import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@core/App';
import type { Schemas } from '@shared/api/types';
import { Session } from '@shared/session/Session';
import { buildCredentials } from './factories';
import { createFakeDevice } from './fakes/createFakeDevice';
import { startStubBackend } from './StubBackend';

/** Creates a backend and a signed-out device. `launch` renders the whole app against them. */
export async function prepareApp() {
  const backend = await startStubBackend();
  const device = createFakeDevice();
  backend.setRoute('GET /me', buildCredentials().account);
  backend.setRoute('GET /me/read-states', { channels: [], servers: [] });
  for (const path of ['/servers', '/relationships', '/dms']) {
    backend.setRoute(`GET ${path}`, { items: [] });
  }

  return {
    backend,
    device,
    launch() {
      render(<App settings={{ apiUrl: backend.sockets.url }} device={device} />);
    },
    /** Sends a backend event to the app. */
    emit(name: keyof Schemas['BackendEvents'], payload: unknown) {
      backend.sockets.io.emit(name, payload);
    },
    /** Waits for the socket and for the revalidation that follows its connection. */
    async waitUntilSynchronized() {
      await waitFor(() =>
        expect(device.crashReporter.addBreadcrumb).toHaveBeenCalledWith('realtime', 'connected'),
      );
      await waitFor(() => expect(backend.listRequests('GET /me').length).toBeGreaterThan(1));
    },
    setOnline: (isOnline: boolean) => act(() => device.network.setOnline(isOnline)),
  };
}

/** Like `prepareApp`, with a stored session and membership of `servers`. */
export async function prepareSignedInApp(servers: Schemas['Server'][] = []) {
  const app = await prepareApp();
  await new Session(app.backend.sockets.url, app.device).start(buildCredentials());
  app.backend.setRoute('GET /servers', { items: servers.map(({ id, name }) => ({ id, name })) });
  servers.forEach(server => app.backend.setRoute(`GET /servers/${server.id}`, server));
  return app;
}

export async function pressButton(name: string | RegExp, role = 'button') {
  const button = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(button));
}

export async function enterText(label: string, text: string) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
