import { PASSWORD } from '../../backend/test/support/people';
import { button, expect, field, test, text } from '../support/test';

test('10. A Premium member submits an event: it is not in the list until a curator approves it, then it appears', async ({
  community,
  open,
}) => {
  const [priya, curator] = [await community.join('Priya Nair'), await community.signUp()];
  await community.grantPremium(priya);
  await community.makeCurator(curator);

  const page = await open(priya, { path: '/events', timezoneId: 'America/New_York' });
  await button(page, 'Submit event').click();
  await field(page, 'Title').fill('Hardware night');
  await page.getByLabel('Starts: Date').fill('2080-07-01');
  await page.getByLabel('Starts: Time').fill('18:00');
  await page.getByLabel('Ends: Time').fill('17:00');
  await field(page, 'Time zone').fill('london');
  await field(page, 'Venue').fill('The roof');
  await button(page, 'Send for review').click();
  await expect(text(page, 'The end must be after the start.')).toBeVisible();
  await page.getByLabel('Ends: Time').fill('20:00');
  await button(page, 'Send for review').click();
  await expect(text(page, 'Pending review')).toBeVisible();

  await button(page, 'Back').click();
  await expect(text(page, 'Nothing is on yet.')).toBeVisible();
  expect((await priya.get('/events')).items).toEqual([]);

  const admin = await open(null, { path: '/admin' });
  await admin.getByLabel('E-mail address').fill(curator.email);
  await admin.getByLabel('Password').fill(PASSWORD);
  await button(admin, 'Sign in').click();
  await button(admin, 'Approve').click();

  const row = button(page, 'Hardware night');
  await expect(row).toContainText('18:00 to 20:00 London time');
  await expect(row).toContainText('13:00 to 15:00 your time');
  expect((await priya.get('/events')).items[0].startsAt).toBe('2080-07-01T17:00:00.000Z');
  await button(page, 'Your submissions').click();
  await expect(text(page, 'Curated')).toBeVisible();
});
