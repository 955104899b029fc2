import { decodeStoredValue } from '@shared/storage/StoredFormat';
import { serverFormat } from './serverQueries';

test('gives a server that was stored without a filter level the default level', () => {
  const value = { queryKey: ['servers', 'detail', 'server-1'], data: { name: 'Squad' } };

  const migrated = decodeStoredValue(serverFormat, JSON.stringify({ version: 1, value }));

  expect(migrated).toEqual({ ...value, data: { name: 'Squad', filterLevel: 'standard' } });
});
