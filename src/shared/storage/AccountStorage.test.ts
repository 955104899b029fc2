import { createMemoryStorage } from '@test/fakes/createFakeDevice';
import { AccountStorage } from './AccountStorage';

const format = { name: 'draft', migrations: [] };

async function createDiskWithDraft(accountId: string) {
  const disk = createMemoryStorage();
  await (await AccountStorage.open(disk, accountId)).write(format, 'gg');
  return disk;
}

test('reads a value that was written before a restart', async () => {
  const storage = await AccountStorage.open(await createDiskWithDraft('a'), 'a');

  expect(storage.read(format)).toBe('gg');
});

test('runs each migration after the stored version, in order', async () => {
  const disk = createMemoryStorage();
  const migrations = [() => 'skipped', text => ({ text }), draft => [draft]];
  const secondVersion = { name: 'draft', migrations: migrations.slice(0, 1) };
  await (await AccountStorage.open(disk, 'a')).write(secondVersion, 'gg');

  const storage = await AccountStorage.open(disk, 'a');

  expect(storage.read({ name: 'draft', migrations })).toEqual([{ text: 'gg' }]);
});

test('deletes the values of another account when it opens', async () => {
  const disk = await createDiskWithDraft('a');

  await AccountStorage.open(disk, 'b');

  expect(disk.values.size).toBe(0);
});

test('stores nothing after it was cleared', async () => {
  const disk = await createDiskWithDraft('a');
  const storage = await AccountStorage.open(disk, 'a');

  await Promise.all([storage.clear(), storage.write(format, 'late', 'other')]);

  expect(disk.values.size).toBe(0);
});

test('continues writing after a failed write', async () => {
  const disk = createMemoryStorage();
  jest.spyOn(disk, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  const storage = await AccountStorage.open(disk, 'a');

  await storage.write(format, 'first').catch(() => {});
  await storage.write(format, 'second');

  expect((await AccountStorage.open(disk, 'a')).read(format)).toBe('second');
});
