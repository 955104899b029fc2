import { join } from 'node:path';
import { expect } from '@playwright/test';
import { runCommand } from '../cluster/runCommand';
import { test } from './fixtures';

test('a dump taken under load restores a working backend', async ({ cluster, connectedChat }) => {
  const { storage, nodes } = cluster;
  const { accounts, server } = connectedChat;
  const dumpPath = join(storage.directory, 'fivestack.dump');
  await connectedChat.sendDuring(() =>
    runCommand(['pg_dump', '--format=custom', `--file=${dumpPath}`, storage.databaseUrl]),
  );
  connectedChat.close();
  await cluster.stopNodes();

  await storage.executeSql('\\connect template1\nDROP DATABASE postgres; CREATE DATABASE postgres');
  await storage.executeRedis('FLUSHALL');
  const flags = ['--exit-on-error', '--no-owner', `--dbname=${storage.databaseUrl}`];
  await runCommand(['pg_restore', ...flags, dumpPath]);
  await cluster.startNodes();

  const client = await connectedChat.connect(accounts[0], nodes[0].url);
  const clientId = await client.sendMessage('restored');
  const rows = await storage.selectRows(`
    SELECT sequence, client_id FROM messages WHERE channel_id = '${server.channelId}' ORDER BY 1`);
  expect(rows.length).toBeGreaterThan(50);
  expect(rows.at(-1)).toEqual({ sequence: rows.length, client_id: clientId });
  await expect.poll(() => client.history).toEqual(rows.map(row => row.client_id));
});
