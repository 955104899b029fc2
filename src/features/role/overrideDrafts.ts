import type { Schemas } from '@shared/api/types';
import { setMembership } from '@shared/utils/setMembership';

type Override = Schemas['Override'];
type Permission = Schemas['Permission'];

export type OverrideState = 'deny' | 'inherit' | 'allow';

export function getOverrideState(
  override: Override | undefined,
  permission: Permission,
): OverrideState {
  if (override?.allow.includes(permission)) {
    return 'allow';
  }
  return override?.deny.includes(permission) ? 'deny' : 'inherit';
}

export function setOverrideState(
  override: Override,
  permission: Permission,
  state: OverrideState,
): Override {
  return {
    ...override,
    allow: setMembership(override.allow, permission, state === 'allow'),
    deny: setMembership(override.deny, permission, state === 'deny'),
  };
}

/** Counts the permissions in which `draft` differs from the saved override of its target. */
export function countChanges(draft: Override, savedOverrides: readonly Override[]): number {
  const saved = savedOverrides.find(({ targetId }) => targetId === draft.targetId);
  const permissions = new Set(
    [draft, saved].flatMap(item => (item ? [...item.allow, ...item.deny] : [])),
  );
  return [...permissions].filter(
    permission => getOverrideState(draft, permission) !== getOverrideState(saved, permission),
  ).length;
}

/** Returns what a holder of `roleIds` has in a channel before an override of their own. */
export function listInheritedPermissions(
  server: Schemas['Server'],
  overrides: readonly Override[],
  roleIds: readonly string[],
): Permission[] {
  let permissions = server.roles
    .filter(({ id }) => id === server.id || roleIds.includes(id))
    .flatMap(role => role.permissions);
  for (const targetIds of [[server.id], roleIds]) {
    const layer = overrides.filter(({ targetId }) => targetIds.includes(targetId));
    permissions = [
      ...permissions.filter(permission => !layer.some(({ deny }) => deny.includes(permission))),
      ...layer.flatMap(({ allow }) => allow),
    ];
  }
  return permissions;
}
