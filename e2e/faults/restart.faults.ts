import { expect } from '@playwright/test';
import { test } from './fixtures';

test('clients converge after kill -9 of a node', async ({ cluster, connectedChat: chat }) => {
  await chat.sendDuring(() => cluster.nodes[0].service.stop('SIGKILL'));

  await chat.expectConvergence();
});

test('clients converge after a rolling restart', async ({ cluster, connectedChat: chat }) => {
  await chat.sendDuring(async () => {
    for (const { service } of cluster.nodes) {
      await service.stop('SIGTERM');
      await service.start();
    }
  });

  await chat.expectConvergence();
});

test('clients converge after kill -9 of Redis', async ({ cluster, connectedChat: chat }) => {
  await chat.sendDuring(async () => {
    await cluster.storage.redis.stop('SIGKILL');
    await cluster.storage.redis.start();
  });

  await chat.expectConvergence();
});

test('clients converge after a Redis flush', async ({ cluster, connectedChat: chat }) => {
  await chat.sendDuring(() => cluster.storage.executeRedis('FLUSHALL'));

  await chat.expectConvergence();
});

test('clients converge after a PostgreSQL crash', async ({ cluster, connectedChat: chat }) => {
  await chat.sendDuring(async () => {
    // An immediate shutdown writes nothing, so the next start recovers from the log.
    await cluster.storage.postgres.stop('SIGQUIT');
    await cluster.storage.postgres.start();
  });

  await chat.expectConvergence();
});

test('a retry announces a message whose node died after the commit', async ({ cluster, chat }) => {
  const [dyingNode, otherNode] = cluster.nodes;
  const sender = await chat.connect(chat.accounts[0], dyingNode.url);
  await chat.connect(chat.accounts[1], otherNode.url);
  // The trigger delays the commit, which PostgreSQL completes without its client.
  await cluster.storage.executeSql(`
    CREATE FUNCTION delay_commit() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM pg_sleep(2); RETURN NULL; END';
    CREATE CONSTRAINT TRIGGER delay_commit AFTER INSERT ON messages INITIALLY DEFERRED
      FOR EACH ROW EXECUTE FUNCTION delay_commit()`);
  const sent = chat.sendMessage(sender, 'committed but not published');
  const sleepers = `SELECT pid FROM pg_stat_activity WHERE wait_event = 'PgSleep'`;
  await expect
    .poll(() => cluster.storage.selectRows(sleepers), { intervals: [20] })
    .toHaveLength(1);

  await dyingNode.service.stop('SIGKILL');
  await cluster.storage.executeSql('DROP FUNCTION delay_commit CASCADE');
  await cluster.startNodes();

  await sent;
  await chat.expectConvergence();
});
