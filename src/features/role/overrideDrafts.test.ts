import fc from 'fast-check';
import { buildServer } from '@test/factories';
import {
  countChanges,
  getOverrideState,
  listInheritedPermissions,
  setOverrideState,
} from './overrideDrafts';

const permissions = ['viewChannel', 'sendMessages', 'speak'] as const;
const edits = fc.array(
  fc.tuple(fc.constantFrom(...permissions), fc.constantFrom('deny', 'inherit', 'allow')),
);

function buildOverride(targetId: string, overrides = {}) {
  return {
    targetType: 'role' as const,
    targetId,
    allow: [],
    deny: [],
    inherited: [],
    isManageable: true,
    ...overrides,
  };
}

function applyEdits(list) {
  return list.reduce(
    (draft, [permission, state]) => setOverrideState(draft, permission, state),
    buildOverride('mods'),
  );
}

test('a permission has the state of its last edit', () => {
  fc.assert(
    fc.property(edits, list => {
      for (const [permission, state] of new Map(list)) {
        expect(getOverrideState(applyEdits(list), permission)).toBe(state);
      }
    }),
  );
});

test('an edit that was undone is no change', () => {
  fc.assert(
    fc.property(edits, list => {
      const expected = [...new Map(list).values()].filter(state => state !== 'inherit').length;
      expect(countChanges(applyEdits(list), [])).toBe(expected);
    }),
  );
});

test('the allow of one role beats the denies of @everyone and of another role', () => {
  const server = buildServer();
  const overrides = [
    buildOverride(server.id, { deny: ['speak'] }),
    buildOverride('mods', { allow: ['speak'] }),
    buildOverride('new', { deny: ['speak'] }),
  ];

  expect(listInheritedPermissions(server, overrides, ['mods', 'new'])).toEqual(['speak']);
});
