import { advanceClock } from './support/advanceClock';
import { ApiUser } from './support/ApiUser';
import { expectAudible, expectSilent, TONES_HZ, useToneMicrophone } from './support/audio';
import { expect, test } from './support/fixtures';
import { joinQueue, queueThroughApi } from './support/matchmaking';

// Each test queues for its own game, so a leftover ticket cannot join another test's team.

test('acceptance 06: both closed apps are notified and open one room', async ({ openPhone }) => {
  const users = await Promise.all([ApiUser.create(), ApiUser.create()]);
  const phones = await Promise.all(
    users.map((user, index) =>
      openPhone({ user, prepare: phone => useToneMicrophone(phone, TONES_HZ[index]) }),
    ),
  );
  await joinQueue(phones[0], 'Valorant', 'Gold');
  await expect(phones[0].getText('Finding your team')).toBeVisible();
  await phones[0].page.goto('about:blank');
  // The second ticket completes the team at once, so it is held back until its app has closed too.
  await phones[1].faults.stallRequests(/matchmaking\/ticket/);
  const request = phones[1].page.waitForRequest(/matchmaking\/ticket/);
  await joinQueue(phones[1], 'Valorant', 'Gold');
  const body = (await request).postDataJSON();
  await phones[1].page.goto('about:blank');
  await users[1].call('PUT', '/matchmaking/ticket', body);

  for (const phone of phones) {
    await phone.page.waitForTimeout(500);
    await phone.page.goto('/');
    await phone.getButton(/^Team found/).click();
    await expect(phone.getText('Team found!')).toBeVisible();
  }

  await expectAudible(phones[0], TONES_HZ[1]);
  await expectAudible(phones[1], TONES_HZ[0]);
});

test('acceptance 07: a ticket expires after 30 minutes with a notification', async ({
  openPhone,
}) => {
  const user = await ApiUser.create();
  const phone = await openPhone({ user });
  await joinQueue(phone, 'Dota 2', 'Herald');
  await expect(phone.getText(/^You can close the app/)).toBeVisible();

  await advanceClock('30m');

  await expect(phone.getText(/^No team found\s+Nobody matched for Dota 2/)).toBeVisible();
  await expect(phone.getText('Try a smaller team, or any region.')).toBeVisible();
});

test('a ticket survives closing the app and can be cancelled', async ({ openPhone }) => {
  const user = await ApiUser.create();
  const phone = await openPhone({ user });
  await joinQueue(phone, 'Overwatch', 'Silver');
  await expect(phone.getText('Finding your team')).toBeVisible();

  await phone.page.reload();
  await phone.openTab('Team up');
  await phone.getButton('Cancel').click();

  await expect(phone.getButton('Join queue')).toBeVisible();
  expect((await user.call('GET', '/matchmaking')).ticket.status).toBe('cancelled');
});

test('a room that opens by itself keeps the microphone closed until Unmute', async ({
  openPhone,
}) => {
  const users = await Promise.all([ApiUser.create(), ApiUser.create()]);
  const [phone, other] = await Promise.all(
    users.map((user, index) =>
      openPhone({ user, prepare: phone => useToneMicrophone(phone, TONES_HZ[index]) }),
    ),
  );
  await joinQueue(phone, 'Fortnite', 'Unranked');
  await joinQueue(other, 'Fortnite', 'Unranked');
  await expect(phone.getText('Team found!')).toBeVisible();
  await expectSilent(other, TONES_HZ[0]);

  await phone.getButton('Unmute').click();

  await expectAudible(other, TONES_HZ[0]);
});

test('an app launched later offers the match, with in-game names and chat', async ({
  openPhone,
}) => {
  const [user, teammate] = await Promise.all([ApiUser.create(), ApiUser.create()]);
  await queueThroughApi(user, { gameId: 'brawl-stars' });
  const { match } = await queueThroughApi(teammate, {
    gameId: 'brawl-stars',
    playerName: 'Shelly#77',
  });
  const phone = await openPhone({ user, prepare: phone => useToneMicrophone(phone, TONES_HZ[0]) });

  await phone.getButton('Open').click();
  await phone.getButton('Copy Shelly#77').click();
  await phone.getButton(/^Team chat/).click();
  await phone.sendMessage('added you');

  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe('Shelly#77');
  await expect.poll(() => teammate.listContents(match.id)).toEqual(['added you']);
});
