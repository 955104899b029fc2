import { advanceClock } from './support/advanceClock';
import { ApiUser } from './support/ApiUser';
import { TONES_HZ, useToneMicrophone } from './support/audio';
import { createCommunity } from './support/createCommunity';
import { expect, test } from './support/fixtures';
import { queueThroughApi } from './support/matchmaking';
import { joinVoice } from './support/voice';

const DAY_MS = 86_400_000;

function countRenewals(phone) {
  return phone.faults.receivedFrames.filter(frame => /^43\d+\[\{"data":\{"iceServer"/.test(frame))
    .length;
}

test('acceptance 11: 30 minutes in voice pay the daily reward once', async ({ openPhone }) => {
  test.slow();
  // The test starts just after midnight UTC, so that the day does not end during it.
  const now = await advanceClock('0s');
  await advanceClock(`${DAY_MS - (now.getTime() % DAY_MS)}ms`);
  const { owner } = await createCommunity(0);
  const phone = await openPhone({
    user: owner,
    prepare: phone => useToneMicrophone(phone, TONES_HZ[0]),
  });
  await joinVoice(phone);
  await phone.getButton('Minimize').click();
  await phone.openTab('Quests');
  await expect(phone.getText('0/30')).toBeVisible();

  // A participant expires after 25 s without a renewal, and toggling mute renews it.
  for (let step = 0; step < 100; step += 1) {
    const renewalCount = countRenewals(phone);
    await advanceClock('18s');
    await phone.getButton(/^(Mute|Unmute)$/).click();
    await expect
      .poll(() => countRenewals(phone), { intervals: [20] })
      .toBeGreaterThan(renewalCount);
  }
  await phone.getButton('Claim 50').click();

  await expect(phone.page.getByTestId('token-balance')).toHaveText('50');
  await expect(phone.getButton('Claimed')).toBeDisabled();
});

test('tokens from a match buy a name colour that others see', async ({ openPhone }) => {
  const { owner, member, channelId } = await createCommunity();
  await queueThroughApi(await ApiUser.create(), { gameId: 'pubg-mobile' });
  await queueThroughApi(owner, { gameId: 'pubg-mobile' });
  await owner.sendMessage(channelId, 'gg');
  const phone = await openPhone({ user: owner });
  await expect(phone.getText('Your team is waiting')).toBeVisible();

  await phone.openTab('Quests');
  await phone.getButton('Claim 60').click();
  await phone.getButton('Open shop').click();
  await phone.getButton('Frost, 50 tokens').click();
  await phone.getButton('Buy for 50 tokens').click();
  await phone.getButton('Equip').click();
  await expect(phone.getButton('Frost, Equipped')).toBeVisible();

  const reader = await openPhone({ user: member });
  await reader.openChannel();
  await expect(reader.getText(owner.username)).toHaveCSS('color', 'rgb(143, 224, 255)');
});
