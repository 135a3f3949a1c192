import { button, expect, test, text } from '../support/test';

test('6. Draft with AI shows a free member the paywall; after buying, the draft fills the composer and is not sent', async ({
  community,
  open,
}) => {
  const ana = await community.join('Ana Silva', { workingOn: 'Firmware for LoRa gateways' });
  const ben = await community.join('Ben Okoro', { needNow: 'A firmware engineer' });
  const page = await open(ana, { path: `/members/${ben.id}` });
  const composer = page.getByRole('textbox');

  await button(page, 'Ask to connect').click();
  await composer.fill('My own words');
  await button(page, 'Draft with AI').click();
  await expect(page.getByRole('heading', { name: 'Premium' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Annual' })).toBeVisible();

  await page.getByRole('radio', { name: 'Monthly' }).click();
  await button(page, 'Buy the monthly plan').click();
  await expect(composer).toHaveValue(/^Hi Ben, .*a firmware engineer.*LoRa gateways/);
  await expect(text(page, 'not a language model. 19 left today.')).toBeVisible();
  expect(await ana.get('/billing/entitlement')).toMatchObject({ active: true, source: 'monthly' });
  expect(await ben.get(`/members/${ana.id}`)).toMatchObject({ relationship: 'none' });

  await button(page, 'Undo').click();
  await expect(composer).toHaveValue('My own words');
});
