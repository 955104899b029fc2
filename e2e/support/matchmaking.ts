import { randomUUID } from 'node:crypto';
import type { ApiUser } from './ApiUser';
import type { Phone } from './Phone';

export async function joinQueue(phone: Phone, game: string, rank: string, playerName = '') {
  await phone.openTab('Team up');
  await phone.getButton('All games').click();
  await phone.getField('Search games').fill(game);
  await phone.getButton(new RegExp(`^${game}`)).click();
  await phone.page.getByRole('radio', { name: rank, exact: true }).click();
  await phone.page.getByRole('radio', { name: 'Team of 2' }).click();
  await phone.getField('In-game name').fill(playerName);
  await phone.getButton('Join queue').click();
}

export function queueThroughApi(user: ApiUser, choice: object) {
  const body = { clientId: randomUUID(), choice: { teamSize: 2, playerName: '', ...choice } };
  return user.call('PUT', '/matchmaking/ticket', body);
}
