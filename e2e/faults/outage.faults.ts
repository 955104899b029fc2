import { expect } from '@playwright/test';
import type { Cluster } from '../cluster/Cluster';
import { test } from './fixtures';

async function requestCodeWithoutSmtp({ nodes, smtp }: Cluster, email: string) {
  const countFailures = () =>
    nodes.flatMap(({ service }) => service.output).filter(line => line.includes('auth:send-code'))
      .length;
  const previousCount = countFailures();
  smtp.stop();
  await nodes[0].call('POST', '/auth/code', undefined, { email });
  await expect.poll(countFailures).toBeGreaterThan(previousCount);
  await smtp.start();
}

test('an S3 outage fails only uploads', async ({ cluster, connectedChat: chat }) => {
  const path = `/channels/${chat.server.channelId}/attachments?name=notes.txt`;
  const upload = () =>
    cluster.nodes[0].call('POST', path, chat.accounts[0].token, Buffer.from('gg'));

  await chat.sendDuring(async () => {
    cluster.s3.stop();
    await expect(upload()).rejects.toThrow(/returned 5\d\d/);
    await cluster.s3.start();
  });

  await chat.expectConvergence();
  expect(await upload()).toMatchObject({ name: 'notes.txt' });
});

test('clients converge during an SMTP outage', async ({ cluster, connectedChat: chat }) => {
  await chat.sendDuring(() => requestCodeWithoutSmtp(cluster, `${chat.server.id}@example.com`));

  await chat.expectConvergence();
});

test('a code requested during an SMTP outage arrives after it @slow', async ({ cluster, chat }) => {
  const email = `${chat.server.id}@example.com`;

  await requestCodeWithoutSmtp(cluster, email);

  await expect.poll(() => cluster.listEmails(email), { timeout: 120_000 }).toHaveLength(1);
});
