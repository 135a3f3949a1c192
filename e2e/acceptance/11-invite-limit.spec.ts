import { button, expect, field, test, text } from '../support/test';

test('11. With 5 open invites, a 6th is refused with a message', async ({ community, open }) => {
  const ana = await community.join('Ana Silva');
  for (const name of 'abcde') await ana.post('/invites', { contact: `${name}@example.com` });
  const page = await open(ana);

  await button(page, 'Invite someone you’d vouch for').click();
  const contact = field(page, 'E-mail address or phone number');
  await contact.fill('sixth@example.com');
  await contact.press('Enter');
  await expect(text(page, 'You already have 5 open invites.')).toBeVisible();
  await expect(contact).toHaveValue('sixth@example.com');
  expect((await ana.get('/invites')).items).toHaveLength(5);

  await button(page, 'Revoke: a@example.com').click();
  await button(page, 'Revoke invite').click();
  await expect(text(page, 'Open invites: 4 of 5')).toBeVisible();
  await contact.press('Enter');
  await expect(button(page, 'Revoke: sixth@example.com')).toBeVisible();
});
