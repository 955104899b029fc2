import { ApiUser } from './support/ApiUser';
import { expectAudible, expectSilent, TONES_HZ, useToneMicrophone } from './support/audio';
import { expect, test } from './support/fixtures';
import { createFriends, createThread, openThread } from './support/friends';
import type { Phone } from './support/Phone';
import { startVoiceRoom } from './support/voice';

/** Opens the phones of two friends. The caller is in their DM. */
async function openFriendPhones(openPhone) {
  const users = await createFriends();
  await createThread(users[0], [users[1]]);
  const [caller, callee]: Phone[] = await Promise.all(
    users.map((user, index) =>
      openPhone({ user, prepare: phone => useToneMicrophone(phone, TONES_HZ[index]) }),
    ),
  );
  await openThread(caller, users[1].username);
  await callee.openTab('Messages');
  return { caller, callee, calleeUser: users[1] };
}

function getRemoteVideo({ page }: Phone) {
  return page.getByTestId('remote-tile').locator('video');
}

async function expectDecodedFrames(phone: Phone) {
  const countFrames = () =>
    getRemoteVideo(phone).evaluate(video => video.getVideoPlaybackQuality().totalVideoFrames);
  const initialCount = await countFrames();
  await expect.poll(countFrames, { timeout: 20_000 }).toBeGreaterThan(initialCount + 10);
}

test('an accepted voice call carries audio in both directions', async ({ openPhone }) => {
  const { caller, callee } = await openFriendPhones(openPhone);

  await caller.getButton('Voice call').click();
  await callee.getButton(/Accept$/).click();

  await expectAudible(caller, TONES_HZ[1]);
  await expectAudible(callee, TONES_HZ[0]);
});

test('an incoming call closes the sheet that would cover it', async ({ openPhone }) => {
  const { caller, callee } = await openFriendPhones(openPhone);
  await callee.openTab('Profile');
  await callee.getButton(/^Language/).click();
  await expect(callee.page.getByRole('dialog')).toBeVisible();

  await caller.getButton('Voice call').click();

  await expect(callee.page.getByRole('dialog')).toBeHidden();
  await expect(callee.getButton(/Accept$/)).toBeVisible();
});

test('a video call decodes frames in both directions', async ({ openPhone }) => {
  const { caller, callee } = await openFriendPhones(openPhone);

  await caller.getButton('Video call').click();
  await callee.getButton(/Accept$/).click();

  await expectDecodedFrames(caller);
  await expectDecodedFrames(callee);
});

test('the camera button starts and stops video during a voice call', async ({ openPhone }) => {
  const { caller, callee } = await openFriendPhones(openPhone);
  await caller.getButton('Voice call').click();
  await callee.getButton(/Accept$/).click();
  await expectAudible(callee, TONES_HZ[0]);

  await caller.getButton('Camera').click();
  await expectDecodedFrames(callee);

  await caller.getButton('Camera').click();
  await expect(getRemoteVideo(callee)).toBeHidden();
});

test('a second device stops ringing when the first answers', async ({ openPhone }) => {
  const { caller, callee, calleeUser } = await openFriendPhones(openPhone);
  const secondDevice = await openPhone({
    user: await ApiUser.signIn(`${calleeUser.username}@example.com`),
  });
  await caller.getButton('Voice call').click();
  await expect(secondDevice.getText('Incoming voice call')).toBeVisible();

  await callee.getButton(/Accept$/).click();

  await expect(secondDevice.getText('Incoming voice call')).toBeHidden();
});

test('a declined call tells the caller', async ({ openPhone }) => {
  const { caller, callee } = await openFriendPhones(openPhone);

  await caller.getButton('Voice call').click();
  await callee.getButton(/Decline$/).click();

  await expect(caller.getText('Call declined')).toBeVisible();
});

test('a call that the caller cancels is listed as missed', async ({ openPhone }) => {
  const { caller, callee } = await openFriendPhones(openPhone);
  await caller.getButton('Voice call').click();
  await expect(callee.getText('Incoming voice call')).toBeVisible();

  await caller.getButton('End').click();

  await expect(callee.getText('Missed voice call')).toBeVisible();
});

test('hanging up ends the call for the other person', async ({ openPhone }) => {
  const { caller, callee } = await openFriendPhones(openPhone);
  await caller.getButton('Voice call').click();
  await callee.getButton(/Accept$/).click();
  await expectAudible(caller, TONES_HZ[1]);

  await callee.getButton('End').click();

  await expect(caller.getText('Call ended')).toBeVisible();
});

test('a blocked person is silent in a voice channel', async ({ openPhone }) => {
  const { phones, owner, member } = await startVoiceRoom(openPhone);
  await expectAudible(phones[0], TONES_HZ[1]);

  await owner.call('PUT', `/blocks/${member.id}`);

  await expectSilent(phones[0], TONES_HZ[1]);
});

test('Call back rings the person whose call was missed', async ({ openPhone }) => {
  const { caller, callee } = await openFriendPhones(openPhone);
  await caller.getButton('Voice call').click();
  await expect(callee.getText('Incoming voice call')).toBeVisible();
  await caller.getButton('End').click();
  await callee.getButton(/Missed voice call/).click();

  await callee.getButton('Call back').click();

  await expect(caller.getText('Incoming voice call')).toBeVisible();
});

test('video continues, without mirroring, after the camera is flipped', async ({ openPhone }) => {
  const { caller, callee } = await openFriendPhones(openPhone);
  await caller.getButton('Video call').click();
  await callee.getButton(/Accept$/).click();
  await expectDecodedFrames(callee);

  await caller.getButton('Flip').click();

  await expect(caller.page.getByTestId('own-video').locator('video')).toHaveCSS(
    'transform',
    'none',
  );
  await expectDecodedFrames(callee);
});

test('each of three people in a group call hears the other two', async ({ openPhone }) => {
  const users = await createFriends(2);
  await createThread(users[0], users.slice(1));
  const phones: Phone[] = await Promise.all(
    users.map((user, index) =>
      openPhone({ user, prepare: phone => useToneMicrophone(phone, TONES_HZ[index]) }),
    ),
  );
  await openThread(phones[0], users[1].username);

  await phones[0].getButton('Voice call').click();
  await phones[1].getButton(/Accept$/).click();
  await phones[2].getButton(/Accept$/).click();

  for (const [index, phone] of phones.entries()) {
    await expectAudible(phone, TONES_HZ[(index + 1) % 3]);
    await expectAudible(phone, TONES_HZ[(index + 2) % 3]);
  }
});
