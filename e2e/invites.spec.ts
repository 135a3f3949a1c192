import { button, expect, field, test, text } from './support/test';

test('one number typed two ways is one invite, whose link is copied or shared and shows who vouched', async ({
  community,
  open,
}) => {
  const ana = await community.join('Ana Silva');
  const page = await open(ana, { permissions: ['clipboard-read', 'clipboard-write'] });
  await page.addInitScript(() => delete Navigator.prototype.share);
  await page.goto('/invite');
  const contact = field(page, 'E-mail address or phone number');

  await contact.fill('Ben');
  await button(page, 'Create and copy link').click();
  await expect(page.getByRole('alert')).toContainText('Enter an e-mail address, or a phone number');

  await contact.fill('07400 123456');
  await button(page, 'Create and copy link').click();
  await expect(text(page.getByRole('dialog'), 'Link copied.')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  await page.addInitScript(() => {
    navigator.share = async shared => void (globalThis.shared = shared);
  });
  await page.reload();
  await expect(contact).toHaveValue('');
  await contact.fill('+447400123456');
  await field(page, 'Note (optional)').fill('You would like it here.');
  await button(page, 'Share invite').click();
  await expect(text(page, 'You had already invited them')).toBeVisible();
  await expect(text(page, 'Open invites: 1 of 5')).toBeVisible();
  expect(await page.evaluate(() => globalThis.shared)).toEqual({
    text: 'You would like it here.\n\nAna Silva vouches for you on Intro Network. Join here:',
    url: link,
  });

  await expect(text(await open(null, { path: link }), 'Ana Silva')).toBeVisible();
});
