import { decodeStoredValue } from '@shared/storage/StoredFormat';
import { serverFormat } from './serverQueries';

test('gives a server that was stored without a filter level the default level', () => {
  const value = { queryKey: ['servers', 'detail', 'server-1'], data: { name: 'Squad' } };

  const migrated = decodeStoredValue(serverFormat, JSON.stringify({ version: 1, value }));

  expect(migrated).toMatchObject({ ...value, data: { name: 'Squad', filterLevel: 'standard' } });
});

test('gives a server that was stored without own roles an empty list', () => {
  const data = { name: 'Squad', filterLevel: 'strict' };
  const value = { queryKey: ['servers', 'detail', 'server-1'], data };

  const migrated = decodeStoredValue(serverFormat, JSON.stringify({ version: 2, value }));

  expect(migrated).toEqual({ ...value, data: { ...data, ownRoleIds: [] } });
});
