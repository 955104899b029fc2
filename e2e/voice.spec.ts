import { API_URL } from './support/ApiUser';
import {
  expectAudible,
  expectSilent,
  measureTone,
  TONES_HZ,
  useToneMicrophone,
} from './support/audio';
import { createCommunity } from './support/createCommunity';
import { expect, test } from './support/fixtures';
import { createThread, openThread } from './support/friends';
import { publishScreen } from './support/publishScreen';
import { joinVoice, setVolume, startVoiceRoom } from './support/voice';

const [OWNER_TONE, MEMBER_TONE, THIRD_TONE] = TONES_HZ;

async function expectVolumeRatio(phone, toneHz, fullAmplitude, expectedRatio) {
  await expect
    .poll(async () => (await measureTone(phone, toneHz)) / fullAmplitude / expectedRatio, {
      timeout: 20_000,
    })
    .toBeCloseTo(1, 1);
}

/** Waits until the decoder has settled, and returns the amplitude of the tone. */
async function measureSteadyTone(phone, toneHz) {
  await expectAudible(phone, toneHz);
  await measureTone(phone, toneHz);
  return measureTone(phone, toneHz);
}

test('acceptance 04: voice continues on other screens and in the background', async ({
  openPhone,
}) => {
  const { phones, owner, member } = await startVoiceRoom(openPhone);
  const [phone, other] = phones;
  await createThread(member, [owner]);
  await phone.getButton('Minimize').click();
  await openThread(phone, member.username);

  await expect(phone.getButton(/^Voice in General/)).toBeVisible();
  await expectAudible(phone, MEMBER_TONE);

  // react-native-web reports the app as backgrounded when the document is hidden.
  await phone.page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await phone.page.waitForTimeout(1000);
  await expectAudible(phone, MEMBER_TONE);
  await expectAudible(other, OWNER_TONE);
});

test('acceptance 05: a volume of 50% is quieter and survives rejoining', async ({ openPhone }) => {
  const { phones, member } = await startVoiceRoom(openPhone, 3);
  const [phone] = phones;
  const memberAmplitude = await measureSteadyTone(phone, MEMBER_TONE);
  const thirdAmplitude = await measureSteadyTone(phone, THIRD_TONE);

  await phone.page.getByRole('radio', { name: member.username }).click();
  await setVolume(phone, 50);
  await expectVolumeRatio(phone, MEMBER_TONE, memberAmplitude, 0.5);
  await expectVolumeRatio(phone, THIRD_TONE, thirdAmplitude, 1);

  await phone.getButton('Leave').click();
  await phone.page.reload();
  await joinVoice(phone);
  await expectVolumeRatio(phone, MEMBER_TONE, memberAmplitude, 0.5);
});

test('a volume of 200% doubles the amplitude', async ({ openPhone }) => {
  const [phone] = (await startVoiceRoom(openPhone)).phones;
  const amplitude = await measureSteadyTone(phone, MEMBER_TONE);

  await setVolume(phone, 200);

  await expectVolumeRatio(phone, MEMBER_TONE, amplitude, 2);
});

test('three participants who join at once hear each other', async ({ openPhone }) => {
  const { phones } = await startVoiceRoom(openPhone, 3);

  for (const [index, phone] of phones.entries()) {
    for (const toneHz of TONES_HZ.filter((_, toneIndex) => toneIndex !== index)) {
      await expectAudible(phone, toneHz);
    }
  }
});

test('a participant receives no address of another participant', async ({ openPhone }) => {
  const [phone] = (await startVoiceRoom(openPhone)).phones;
  await expectAudible(phone, MEMBER_TONE);

  const signals = phone.faults.receivedFrames
    .filter(frame => frame.includes('"voice:signal"'))
    .join();

  expect(new Set(signals.match(/typ \w+( raddr \S+)?/g))).toEqual(
    new Set(['typ relay raddr 0.0.0.0']),
  );
  expect(new Set(signals.match(/IN IP. [\w.:]+/g))).toEqual(new Set(['IN IP4 0.0.0.0']));
});

test('deafening silences both directions', async ({ openPhone }) => {
  const [phone, other] = (await startVoiceRoom(openPhone)).phones;
  await expectAudible(phone, MEMBER_TONE);

  await phone.getButton('Deafen').click();

  await expectSilent(phone, MEMBER_TONE);
  await expectSilent(other, OWNER_TONE);
});

test('the microphone is heard again after noise suppression is toggled', async ({ openPhone }) => {
  const [phone, other] = (await startVoiceRoom(openPhone)).phones;
  await expectAudible(other, OWNER_TONE);

  await phone.page.getByRole('switch', { name: 'Noise suppression' }).click();
  await phone.page.waitForTimeout(1000);

  await expectAudible(other, OWNER_TONE);
});

test('audio, mute and volume survive a dropped socket and a backend restart', async ({
  openPhone,
}) => {
  test.slow();
  const [phone, other] = (await startVoiceRoom(openPhone)).phones;
  const amplitude = await measureSteadyTone(phone, MEMBER_TONE);
  await setVolume(phone, 50);
  await phone.getButton('Mute').click();

  await phone.faults.cutConnection();
  await expect(phone.getText('Reconnecting…')).toBeVisible();
  await fetch(`${API_URL}/dev/restart`, { method: 'POST' });
  phone.faults.restoreConnection();
  await expect(phone.getText('Reconnecting…')).toBeHidden({ timeout: 30_000 });
  await expect(other.getText('Reconnecting…')).toBeHidden({ timeout: 30_000 });

  await expectVolumeRatio(phone, MEMBER_TONE, amplitude, 0.5);
  await expectSilent(other, OWNER_TONE);
  await phone.getButton('Unmute').click();
  await expectAudible(other, OWNER_TONE);
});

test('a killed client leaves the room within 30 seconds', async ({ openPhone }) => {
  const [phone, other] = (await startVoiceRoom(openPhone)).phones;
  await expectAudible(phone, MEMBER_TONE);

  await other.page.close();

  await expect(phone.getText('Squad · 1 person')).toBeVisible({ timeout: 30_000 });
});

test('a user without the microphone permission listens', async ({ openPhone }) => {
  const { owner, member } = await createCommunity();
  const speaker = await openPhone({
    user: owner,
    prepare: phone => useToneMicrophone(phone, OWNER_TONE),
  });
  const listener = await openPhone({
    user: member,
    prepare: async phone => {
      await useToneMicrophone(phone, MEMBER_TONE);
      await phone.page.context().clearPermissions();
      await phone.page.context().grantPermissions([]);
    },
  });

  await joinVoice(speaker);
  await joinVoice(listener);

  await expect(listener.getText('Listening only.')).toBeVisible();
  await expectAudible(listener, OWNER_TONE);
});

test('a shared screen is shown inline and full screen', async ({ openPhone, page }) => {
  const { owner, member, server } = await createCommunity();
  const phone = await openPhone({
    user: owner,
    prepare: phone => useToneMicrophone(phone, OWNER_TONE),
  });
  await joinVoice(phone);
  await expect(phone.getText('Squad · 1 person')).toBeVisible();
  const readCentrePixel = () =>
    phone.page.locator('video:visible').evaluate((video: HTMLVideoElement) => {
      const drawing = new OffscreenCanvas(9, 9).getContext('2d');
      drawing.drawImage(video, 0, 0, 9, 9);
      return [...drawing.getImageData(4, 4, 1, 1).data.slice(0, 3)].map(value => value > 128);
    });

  await page.goto(`${API_URL}/healthz`);
  await page.evaluate(publishScreen, {
    apiUrl: API_URL,
    token: member.credentials.tokens.accessToken,
    channelId: server.voiceChannelId,
  });

  await expect.poll(readCentrePixel).toEqual([true, false, true]);
  await phone.getButton(`${member.username}’s screen`).click();
  await expect(phone.page.getByRole('heading', { name: /screen$/ })).toBeVisible();
  await expect.poll(readCentrePixel).toEqual([true, false, true]);
});
