import { ApiUser, createUsername } from './support/ApiUser';
import { expect, test } from './support/fixtures';

test('acceptance 01: a new account sees the empty Home', async ({ openPhone }) => {
  const phone = await openPhone();

  await phone.signUp(createUsername());

  await expect(phone.getText('Your squad goes here')).toBeVisible();
  await expect(phone.getButton(/Create server/)).toBeVisible();
  await expect(phone.getButton(/Join by invite/)).toBeVisible();
  await expect(phone.getButton(/^Import/)).toBeVisible();
});

test('acceptance 02: a new server has its defaults and an audit entry', async ({ openPhone }) => {
  const user = await ApiUser.create();
  const phone = await openPhone({ user });

  await phone.createServer('Squad');

  await expect(phone.getButton('general, text channel')).toBeVisible();
  await expect(phone.getButton('General, voice channel')).toBeVisible();
  await phone.getButton('Squad, server settings').click();
  await phone.getButton(/^Roles/).click();
  await expect(phone.getText('@everyone')).toBeVisible();
  await phone.getButton('Back').click();
  await phone.getButton(/Audit log/).click();
  await expect(phone.getText(`${user.username} created the server Squad`)).toBeVisible();
});

test('two new users meet through an invite link and chat', async ({ openPhone }) => {
  const owner = await openPhone();
  await owner.signUp(createUsername());
  await owner.createServer('Squad');
  await owner.getButton('Invite people').click();
  await owner.getButton('Create link').click();
  await owner.getButton('Copy link').click();
  const link = await owner.page.evaluate(() => navigator.clipboard.readText());
  await owner.getButton('Back').click();

  const guest = await openPhone({ path: link });
  await guest.signUp(createUsername());
  await guest.getButton('Join server').click();
  await expect(owner.getText('2 members')).toBeVisible();
  await Promise.all([owner.openChannel(), guest.openChannel()]);

  await owner.sendMessage('ranked tonight?');
  await expect(guest.getText('ranked tonight?')).toBeVisible();
  await guest.sendMessage('in! 🔥');
  await expect(owner.getText('in! 🔥')).toBeVisible();
});

test('a used-up invite says so', async ({ openPhone }) => {
  const [owner, first, second] = await Promise.all([1, 2, 3].map(() => ApiUser.create()));
  const { code } = await owner.createInvite((await owner.createServer()).id, { maxUses: 1 });
  await first.call('POST', `/invites/${code}/redeem`);
  const phone = await openPhone({ user: second });

  await phone.getButton(/Join by invite/).click();
  await phone.getField('Invite link or code').fill(code.toLowerCase());
  await phone.getButton('Find server').click();

  await expect(phone.getText('Invite expired or full')).toBeVisible();
});

test('an expired access token is replaced without a new sign-in', async ({ openPhone }) => {
  const user = await ApiUser.create();
  await user.createServer();
  user.credentials.tokens.accessToken = 'expired';

  const phone = await openPhone({ user });
  await phone.openChannel();
  await phone.sendMessage('still here');

  await expect(phone.getText('still here')).toBeVisible();
  await expect(phone.getText('Sending…')).toBeHidden();
});

test('a session that was revoked elsewhere returns to sign-in', async ({ openPhone }) => {
  const user = await ApiUser.create();
  const phone = await openPhone({ user });
  await expect(phone.getText('Your squad goes here')).toBeVisible();

  await user.call('POST', '/auth/sign-out', { refreshToken: user.credentials.tokens.refreshToken });

  await expect(phone.getText('Never queue alone again')).toBeVisible();
});
