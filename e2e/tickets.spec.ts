import { chooseOption, confirmDialog, createRole, openSettings } from './support/administration';
import { createCommunity } from './support/createCommunity';
import { expect, test } from './support/fixtures';

const TICKET_ROW = 'ticket-0001, ticket';

test('acceptance 08: a ticket is private, and closing it removes its channel', async ({
  openPhone,
}) => {
  const { owner, members, server } = await createCommunity(3);
  await createRole(owner, server.id, { name: 'Staff' }, [members[1]]);
  const [admin, opener, staff, bystander] = await Promise.all(
    [owner, ...members].map(user => openPhone({ user })),
  );
  await openSettings(admin, /^Tickets/);
  await admin.getButton(/^Panel channel/).click();
  await chooseOption(admin, '#general');
  await admin.getButton(/^Staff role/).click();
  await chooseOption(admin, 'Staff');
  await admin.getButton('Turn on tickets').click();

  await opener.openChannel();
  await opener.getButton('Open a ticket').dblclick();

  await expect(opener.getField('Message #ticket-0001')).toBeVisible();
  await expect(staff.getButton(TICKET_ROW)).toBeVisible();
  await expect(staff.page.getByRole('button', { name: /, ticket$/ })).toHaveCount(1);
  await bystander.page.reload();
  await expect(bystander.getChannelRow()).toBeVisible();
  await expect(bystander.getButton(TICKET_ROW)).toBeHidden();

  await opener.getButton('Close ticket').click();
  await confirmDialog(opener, 'Close');

  await expect(opener.getButton('Open a ticket')).toBeVisible();
  await expect(staff.getButton(TICKET_ROW)).toBeHidden();
  await admin.getButton(/^Audit log/).click();
  await expect(admin.getText(/closed #ticket-0001/)).toBeVisible();
});
