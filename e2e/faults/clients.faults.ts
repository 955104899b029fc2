import { expect } from '@playwright/test';
import { io } from 'socket.io-client';
import type { BackendNode } from '../cluster/BackendNode';
import type { Account, Cluster } from '../cluster/Cluster';
import { TcpProxy } from '../cluster/TcpProxy';
import { test } from './fixtures';

const LARGEST_MESSAGE = '🔥'.repeat(4000);
const OVERFLOW_SERIES = 'fivestack_socket_closes_total{code="1013"}';
/** The pools of PostgreSQL, Redis and HTTP connections can stay larger than before. */
const POOL_ALLOWANCE = 100;

function openSocket(node: BackendNode, { token }: Account) {
  const options = { transports: ['websocket'], forceNew: true, auth: { token } };
  return io(node.url, { ...options, reconnectionDelay: 1, randomizationFactor: 0 });
}

async function sumMetric({ nodes }: Cluster, series: string) {
  const values = await Promise.all(nodes.map(node => node.readMetric(series)));
  return values.reduce((total, value) => total + value);
}

/** Connects a socket per account, drops them all at once, and closes them when all have returned. */
async function runReconnectWave(cluster: Cluster, accounts: Account[]) {
  const sockets = accounts.map((account, index) => openSocket(cluster.nodes[index % 2], account));
  const countConnected = () => sockets.filter(socket => socket.connected).length;
  try {
    await expect.poll(countConnected, { timeout: 120_000 }).toBe(accounts.length);
    sockets.forEach(socket => socket.io.engine.close());
    await expect.poll(countConnected).toBeLessThan(accounts.length);
    await expect.poll(countConnected, { timeout: 120_000 }).toBe(accounts.length);
  } finally {
    sockets.forEach(socket => socket.close());
  }
}

test('a client that stops reading is closed, then catches up', async ({
  cluster,
  connectedChat: chat,
}) => {
  const [node] = cluster.nodes;
  const link = await new TcpProxy([node.port]).start();
  const previousCount = await node.readMetric(OVERFLOW_SERIES);

  await chat.sendDuring(async () => {
    const senders = [...chat.clients];
    await chat.connect(chat.accounts[0], link.url);
    link.pause();
    while ((await node.readMetric(OVERFLOW_SERIES)) === previousCount) {
      await Promise.all(senders.map(sender => chat.sendMessage(sender, LARGEST_MESSAGE)));
    }
    link.resume();
  });

  await chat.expectConvergence();
  link.stop();
});

for (const { count, tag } of [
  { count: 500, tag: [] },
  { count: 5000, tag: ['@slow'] },
]) {
  test(
    `clients converge during ${count} reconnects`,
    { tag },
    async ({ cluster, connectedChat }) => {
      const accounts = await cluster.createAccounts(count);
      await cluster.createServer(accounts);

      await connectedChat.sendDuring(() => runReconnectWave(cluster, accounts));

      await connectedChat.expectConvergence();
    },
  );
}

test('closed sockets leave no goroutine or file descriptor', async ({ cluster }) => {
  const accounts = await cluster.createAccounts(500);
  const series = ['go_goroutines', 'process_open_fds'];
  const initial = await Promise.all(series.map(name => sumMetric(cluster, name)));

  await runReconnectWave(cluster, accounts);

  for (const [index, name] of series.entries()) {
    await expect.poll(() => sumMetric(cluster, name)).toBeLessThan(initial[index] + POOL_ALLOWANCE);
  }
});
