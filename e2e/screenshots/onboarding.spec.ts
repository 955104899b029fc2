import { ApiUser, createUsername } from '../support/ApiUser';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture';

test('sign-up', async ({ openPhone }) => {
  const username = createUsername('falcon');
  const phone = await openPhone();
  await expect(phone.getField('Email address')).toBeVisible();
  await captureScreen(phone, 'welcome');
  await phone.getButton('Continue with email').click();
  await captureScreen(phone, 'welcome-error');

  const code = await phone.requestCode(`${username}@example.com`);
  await phone.getField('Six-digit code').fill(code.slice(0, 4));
  await captureScreen(phone, 'code');
  await phone.getField('Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await captureScreen(phone, 'code-error');

  await phone.getField('Six-digit code').fill(code);
  await phone.getField('Username').fill(username);
  await captureScreen(phone, 'account-setup');
  await phone.getButton('Let’s go').click();
  await expect(phone.getText('Your squad goes here')).toBeVisible();
  await captureScreen(phone, 'home-empty');
});

test('new server', async ({ openPhone }) => {
  const phone = await openPhone({ user: await ApiUser.create() });
  await phone.getButton(/Create server/).click();
  await phone.getField('Server name').fill('Clutch Club');
  await captureScreen(phone, 'create-server');
  await phone.getButton('Create').click();
  await expect(phone.getText('Bring your crew')).toBeVisible();
  await captureScreen(phone, 'home-new-server');

  await phone.openChannel();
  await captureScreen(phone, 'channel-empty');
  await phone.getButton('Back').click();

  await phone.getButton('Invite people').click();
  await phone.getButton('Create link').click();
  await phone.getButton('Copy link').click();
  await captureScreen(phone, 'invite-people');
});

test('join', async ({ openPhone }) => {
  const [owner, user] = await Promise.all([ApiUser.create(), ApiUser.create()]);
  const { code } = await owner.createInvite((await owner.createServer([], 'Clutch Club')).id);
  const phone = await openPhone({ user });
  await phone.getButton(/Join by invite/).click();
  await phone.getField('Invite link or code').fill('AAAAAAAA');
  await captureScreen(phone, 'join-server');
  await phone.getButton('Find server').click();
  await captureScreen(phone, 'invite-invalid');

  await phone.getButton('Try another invite').click();
  await phone.getField('Invite link or code').fill(code);
  await phone.getButton('Find server').click();
  await captureScreen(phone, 'invite-preview');
});
