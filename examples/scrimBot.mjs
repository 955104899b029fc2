import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

const { BOT_TOKEN, API_URL = 'http://127.0.0.1:8080' } = process.env;

async function callApi(method, path, body) {
  const response = await fetch(API_URL + path, {
    method,
    headers: { Authorization: `Bearer ${BOT_TOKEN}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} failed: ${await response.text()}`);
  }
}

function buildSignUp(playerCount) {
  return {
    card: { title: 'Scrim sign-up', fields: [{ name: 'Players', value: `${playerCount} / 10` }] },
    buttons: [{ id: 'join', label: 'Sign me up', style: 'primary', isDisabled: playerCount >= 10 }],
  };
}

const playerIdsByMessage = new Map();

async function handleInteraction({ id, type, channelId, messageId, actor }) {
  const messagesPath = `/channels/${channelId}/messages`;
  const responsePath = `/bot/interactions/${id}/response`;
  if (type === 'command') {
    const message = { clientId: randomUUID(), content: '', components: buildSignUp(0) };
    await callApi('POST', messagesPath, message);
    await callApi('POST', responsePath, {});
  } else {
    const playerIds = playerIdsByMessage.get(messageId) ?? new Set();
    playerIdsByMessage.set(messageId, playerIds.add(actor.user.id));
    const update = { content: '', components: buildSignUp(playerIds.size) };
    await callApi('PATCH', `${messagesPath}/${messageId}`, update);
    await callApi('POST', responsePath, { content: "You're on the list!" });
  }
}

await callApi('PUT', '/bot/commands', {
  items: [{ name: 'scrim', description: 'Start a scrim sign-up' }],
});

const socket = io(API_URL, { transports: ['websocket'], auth: { token: BOT_TOKEN } });
socket.on('connect', () => console.log('Connected. Type /scrim in a channel.'));
socket.on('connect_error', error => console.error(error.message));
socket.on('interaction:new', interaction => handleInteraction(interaction).catch(console.error));
