import { test as base, expect } from '@playwright/test';
import { Cluster } from '../cluster/Cluster';
import { TcpProxy } from '../cluster/TcpProxy';
import { Chat } from './Chat';

const MEMBER_COUNT = 10;

type TestFixtures = {
  /** A new server, none of whose members is connected. */
  chat: Chat;
  /** The same with every member connected, through a load balancer over both nodes. */
  connectedChat: Chat;
};

async function expectNoOpenConnections({ nodes, storage }: Cluster) {
  for (const node of nodes) {
    await expect.poll(() => node.readMetric('fivestack_socket_connections')).toBe(0);
  }
  const query = `SELECT query FROM pg_stat_activity WHERE state LIKE 'idle in transaction%'`;
  await expect.poll(() => storage.selectRows(query)).toEqual([]);
}

export const test = base.extend<TestFixtures, { cluster: Cluster }>({
  cluster: [
    async ({ playwright: _playwright }, use) => {
      const cluster = new Cluster();
      try {
        await use(await cluster.start(2));
      } finally {
        await cluster.stop();
      }
    },
    { scope: 'worker', timeout: 10 * 60_000 },
  ],

  chat: async ({ cluster }, use) => {
    const accounts = await cluster.createAccounts(MEMBER_COUNT);
    const chat = new Chat(cluster, accounts, await cluster.createServer(accounts));
    await use(chat);
    chat.close();
    await cluster.startNodes();
    await expectNoOpenConnections(cluster);
  },

  connectedChat: async ({ cluster, chat }, use) => {
    const balancer = await new TcpProxy(cluster.nodes.map(node => node.port)).start();
    await Promise.all(chat.accounts.map(account => chat.connect(account, balancer.url)));
    await use(chat);
    chat.close();
    balancer.stop();
  },
});
