import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import type { Cluster } from '../cluster/Cluster';
import type { Chat } from './Chat';
import { test } from './fixtures';

/** Connects the server's owner to the first node, and a member to the second. */
function connectApart(cluster: Cluster, chat: Chat) {
  return Promise.all(
    cluster.nodes.map((node, index) => chat.connect(chat.accounts[index], node.url)),
  );
}

test('presence crosses nodes', async ({ cluster, chat }) => {
  const [owner, member] = await connectApart(cluster, chat);
  for (const [sender, recipient] of [
    [owner, member],
    [member, owner],
  ]) {
    const { username } = await cluster.nodes[0].call('GET', '/me', recipient.account.token);
    await cluster.nodes[0].call('POST', '/friends', sender.account.token, { username });
  }
  const change = owner.waitForEvent('presence');

  member.socket.emit('presence:update', { isIdle: false });

  expect(await change).toEqual({ userId: member.account.id, presence: 'online' });
});

test('voice signals cross nodes', async ({ cluster, chat }) => {
  const [owner, member] = await connectApart(cluster, chat);
  const flags = { isMuted: false, isDeafened: false, isSharingScreen: false };
  const request = { channelId: chat.server.voiceChannelId, flags };
  const from = (await owner.socket.emitWithAck('voice:join', request)).data.participantId;
  const to = (await member.socket.emitWithAck('voice:join', request)).data.participantId;
  const offer = { from, to, type: 'offer', negotiation: 1, sdp: 'v=0' };
  const received = member.waitForEvent('voice:signal');

  owner.socket.emit('voice:signal', offer);

  expect(await received).toEqual(offer);
});

test('players who queue on different nodes get one match', async ({ cluster, chat }) => {
  const players = await connectApart(cluster, chat);
  const matches = Promise.all(players.map(player => player.waitForEvent('match:found')));
  const choice = { gameId: 'valorant', tierIndex: 3, teamSize: 2, playerName: 'Name#1' };

  await Promise.all(
    cluster.nodes.map((node, index) =>
      node.call('PUT', '/matchmaking/ticket', players[index].account.token, {
        clientId: randomUUID(),
        choice,
      }),
    ),
  );

  const [first, second] = await matches;
  expect(first).toMatchObject({ id: second['id'] });
});

test('no message follows a kick on another node', async ({ cluster, chat }) => {
  const [owner, member] = await connectApart(cluster, chat);
  const witness = await chat.connect(chat.accounts[2], cluster.nodes[1].url);
  const path = `/servers/${chat.server.id}/members/${member.account.id}/kick`;

  await cluster.nodes[0].call('POST', path, owner.account.token, {});
  const clientId = await owner.sendMessage('secret');

  await expect.poll(() => witness.history).toEqual([clientId]);
  // The acknowledgement follows everything that the node has queued for the member.
  await member.socket.emitWithAck('presence:update', { isIdle: false });
  expect(member.history).toEqual([]);
});
