import { button, expect, test, text } from './support/test';

test('6 pm and custom times follow the device’s zone and the 12-hour limit, online or not', async ({
  community,
  open,
}) => {
  const ana = await community.join('Ana');
  const page = await open(ana, { timezoneId: 'America/Los_Angeles' });
  const mode = page.getByRole('switch', { name: 'Networking Mode' });
  const choice = name => page.getByRole('radio', { name });
  const until = async () => (await ana.get('/me')).availableUntil;
  async function openSheetAt(time) {
    community.freeze(time);
    await page.clock.setFixedTime(time);
    await page.goto('/networking-mode');
  }
  // A day in the past, when the sign-in has not expired.
  const year = new Date().getUTCFullYear() - 1;
  const at = time => new Date(`${year}-01-15T${time}-08:00`);

  await openSheetAt(at('05:30'));
  await expect(choice('Until 6 pm today')).toBeDisabled();
  await expect(text(page, '6 pm is more than 12 hours away.')).toBeVisible();

  await openSheetAt(at('14:15'));
  await choice('Until 6 pm today').click();
  await button(page, 'Turn on').click();
  await expect(mode).toContainText('3 h 45 min left, until 18:00');
  expect(await until()).toBe(at('18:00').toISOString());

  await openSheetAt(at('22:00'));
  await expect(text(page, 'It is already past 6 pm.')).toBeVisible();
  await choice('Custom time').click();
  await page.getByLabel('Ends at').fill('10:30');
  await button(page, 'Turn on').click();
  await expect(page.getByRole('alert')).toContainText('Choose a time in the next 12 hours.');

  await page.context().setOffline(true);
  await page.getByLabel('Ends at').fill('01:00');
  await button(page, 'Turn on').click();
  await expect(mode).toContainText('3 h left, until 01:00');
  await expect(text(page, 'Will send when online')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(until).toBe(`${year}-01-16T09:00:00.000Z`);

  await mode.click();
  await expect(mode).not.toBeChecked();
  await expect.poll(until).toBeNull();
});
