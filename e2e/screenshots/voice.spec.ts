import { API_URL, ApiUser } from '../support/ApiUser';
import { expectAudible, TONES_HZ, useToneMicrophone } from '../support/audio';
import { expect, test } from '../support/fixtures';
import { publishScreen } from '../support/publishScreen';
import { joinVoice, setVolume } from '../support/voice';
import { captureScreen } from './capture';

test('voice', async ({ openPhone, page }) => {
  test.slow();
  const phones = [];
  for (const name of ['mikaflick', 'frostbyte', 'kestrel', 'toastie']) {
    const user = await ApiUser.signIn(`${name}@example.com`);
    const phone = await openPhone({
      user,
      prepare: phone => useToneMicrophone(phone, TONES_HZ[0]),
    });
    await joinVoice(phone, 'Ranked A');
    await expect(phone.getText('Noise suppression')).toBeVisible();
    if (phones.length === 0) {
      await captureScreen(phone, 'voice-alone');
    }
    phones.push(phone);
  }
  const [, frostbyte, phone, toastie] = phones;
  await frostbyte.getButton('Mute').click();
  await toastie.getButton('Deafen').click();
  await expectAudible(phone, TONES_HZ[0]);
  await phone.page.getByRole('radio', { name: 'frostbyte' }).click();
  await setVolume(phone, 140);
  await captureScreen(phone, 'voice-panel');

  await phone.getButton('Minimize').click();
  await captureScreen(phone, 'voice-home');
  await phone.openChannel();
  await captureScreen(phone, 'voice-channel');
  await phone.getButton(/^Voice in/).click();

  const sharer = await ApiUser.signIn('nyx@example.com');
  const server = await sharer.call(
    'GET',
    `/servers/${(await sharer.call('GET', '/servers')).items[0].id}`,
  );
  await page.goto(`${API_URL}/healthz`);
  await page.evaluate(publishScreen, {
    apiUrl: API_URL,
    token: sharer.credentials.tokens.accessToken,
    channelId: server.channels.find(({ name }) => name === 'Ranked A').id,
  });
  await expect(phone.getButton(/screen$/)).toBeVisible();
  await phone.faults.cutConnection();
  await captureScreen(phone, 'voice-reconnecting');

  const secondDevice = await openPhone({
    user: await ApiUser.signIn('toastie@example.com'),
    prepare: async phone => {
      await phone.page.context().clearPermissions();
      await phone.page.context().grantPermissions([]);
    },
  });
  await joinVoice(secondDevice, 'Chill zone');
  await expect(toastie.getText('You joined voice on another device.')).toBeVisible();
  await captureScreen(toastie, 'voice-failed');
  await expect(secondDevice.getText('Listening only.')).toBeVisible();
  await captureScreen(secondDevice, 'voice-listen-only');
});
