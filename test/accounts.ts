import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { Schemas } from '@shared/api/types';
import { buildCredentials, currentUser, otherUser } from './factories';
import { prepareSignedInApp, pressButton } from './launchApp';

export const browserFlow: Schemas['BrowserFlow'] = {
  id: 'flow-1',
  authorizationUrl: 'https://provider.example/authorize',
  verifier: 'verifier-1',
};

/** The URL with which the browser returns from `browserFlow`. */
export function buildReturnUrl(query = 'code=code-1') {
  return `com.fivestack.app://oauth?flow=${browserFlow.id}&${query}`;
}

export function buildProfile(overrides = {}): Schemas['Profile'] {
  return {
    user: otherUser,
    createdAt: '2027-01-01T12:00:00Z',
    canMessage: true,
    activities: [],
    mutualServers: [],
    ...overrides,
  };
}

export function buildActivity(overrides = {}): Schemas['Activity'] {
  return { provider: 'game', title: 'Breachline', startedAt: '2027-01-01T12:00:00Z', ...overrides };
}

/** Launches the signed-in app against a backend that has `routes` and stores `PATCH /me`. */
export async function launchProfileTab(routes: Record<string, unknown> = {}) {
  const app = await prepareSignedInApp();
  let { account } = buildCredentials();
  const defaultRoutes = {
    'GET /me': () => account,
    'PATCH /me': ({ body }) => (account = { ...account, ...body }),
    [`GET /users/${currentUser.id}`]: buildProfile({ user: currentUser }),
  };
  for (const [route, result] of Object.entries({ ...defaultRoutes, ...routes })) {
    app.backend.setRoute(route, result);
  }
  app.launch();
  await app.waitUntilSynchronized();
  await pressButton('Profile', 'tab');
  return app;
}

export async function confirmDialog(title: string, buttonName: string) {
  const dialog = within(await screen.findByLabelText(title));
  await act(async () => fireEvent.press(dialog.getByRole('button', { name: buttonName })));
}
