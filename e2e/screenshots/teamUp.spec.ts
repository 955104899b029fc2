import { advanceClock } from '../support/advanceClock';
import { ApiUser } from '../support/ApiUser';
import { TONES_HZ, useToneMicrophone } from '../support/audio';
import { expect, test } from '../support/fixtures';
import { queueThroughApi } from '../support/matchmaking';
import { captureScreen } from './capture';

test('team up', async ({ openPhone }) => {
  const user = await ApiUser.signIn('kestrel@example.com');
  const queueTeammate = async (name: string, tierIndex: number) =>
    queueThroughApi(await ApiUser.signIn(`${name}@example.com`), {
      gameId: 'valorant',
      teamSize: 5,
      tierIndex,
      playerName: `${name}#EUW`,
    });
  await queueTeammate('juno', 4);
  await queueTeammate('mikaflick', 5);
  const phone = await openPhone({ user, prepare: phone => useToneMicrophone(phone, TONES_HZ[0]) });
  await phone.openTab('Quests');
  await phone.getButton('Open shop').click();
  await captureScreen(phone, 'shop');
  await phone.getButton(/^Aurora,/).click();
  await captureScreen(phone, 'shop-preview');
  await phone.page.reload();

  await phone.openTab('Team up');
  await phone.page.getByRole('radio', { name: 'Platinum' }).click();
  await captureScreen(phone, 'team-up');
  await phone.getButton('All games').click();
  await captureScreen(phone, 'games');
  await phone.getButton('Back').click();
  await phone.getButton('Join queue').click();
  await captureScreen(phone, 'queued');

  await queueTeammate('rook', 4);
  await queueTeammate('toastie', 5);
  await expect(phone.getText('Team found!')).toBeVisible();
  await captureScreen(phone, 'match-room');
  await phone.getButton('Minimize').click();
  await phone.openTab('Quests');
  await captureScreen(phone, 'quests');

  await phone.getButton(/^Voice in/).click();
  await phone.getButton('Leave').click();
  await expect(phone.getButton('Join voice')).toBeVisible();
  await phone.page.waitForTimeout(500);
  await advanceClock('11m');
  await expect(phone.getText('This room has closed')).toBeVisible();
  await captureScreen(phone, 'match-closed');
});
