import type { Schemas } from '@shared/api/types';
import { buildChannel, buildServer, currentUser } from './factories';
import { prepareSignedInApp, pressButton } from './launchApp';

const allPermissions: Schemas['Permission'][] = [
  'administrator',
  'manageServer',
  'manageChannels',
  'manageRoles',
  'viewAuditLog',
  'createInvite',
  'viewChannel',
  'sendMessages',
  'manageMessages',
  'kickMembers',
  'banMembers',
  'moderateMembers',
];

export function buildOwnedServer(overrides = {}) {
  const channels = [buildChannel({ id: 'general', permissions: allPermissions })];
  return buildServer({
    ownerId: currentUser.id,
    permissions: allPermissions,
    channels,
    ...overrides,
  });
}

/** Opens the settings of `server`. A `~` in a key of `routes` stands for the server's path. */
export async function launchSettings(
  server: Schemas['Server'],
  routes: Record<string, unknown> = {},
) {
  const app = await prepareSignedInApp([server]);
  const expandRoute = (route: string) => route.replace('~', `/servers/${server.id}`);
  Object.entries(routes).forEach(([route, result]) =>
    app.backend.setRoute(expandRoute(route), result),
  );
  app.launch();
  await app.waitUntilSynchronized();
  await pressButton(`${server.name}, server settings`);
  const getLastRequest = (route: string) => app.backend.listRequests(expandRoute(route)).at(-1);
  return { ...app, getLastRequest, getLastBody: (route: string) => getLastRequest(route)?.body };
}
