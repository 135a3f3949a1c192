import { readFileSync } from 'node:fs';

import { startMailbox } from '../backend/test/support/mailbox';
import { PASSWORD } from '../backend/test/support/people';
import { button, expect, field, tab, test, text } from './support/test';

const NEW = 'a brand new password';
const heading = (page, name) => page.getByRole('heading', { name });
const agree = (page, action) => button(page.getByRole('dialog'), action).click();
const storedOn = page => page.evaluate(() => JSON.stringify(localStorage));

async function enter(page, email, password) {
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill(password);
  await field(page, 'Password').press('Enter');
}

test('an invited person signs up, and an address in any spelling is one account', async ({
  community,
  open,
}) => {
  const bo = await community.join('Bo Lindqvist');
  const { code } = await bo.post('/invites', { contact: 'ana@example.com' });
  const member = await open(await community.join('Cleo'), { path: `/join/${code}` });
  await expect(heading(member, 'You are already a member')).toBeVisible();
  await expect(text(member, 'This invite from Bo Lindqvist is left unused')).toBeVisible();
  await button(member, 'Continue').click();
  await expect(tab(member, 'Home')).toBeVisible();

  const page = await open(null, { path: `/join/${code}` });
  await expect(text(page, 'Bo Lindqvist vouched for you.')).toBeVisible();

  await enter(page, 'Ana@', 'short');
  await expect(text(page, 'Enter an e-mail address, such as')).toBeVisible();
  await expect(text(page, 'Use a password of at least 8')).toBeVisible();
  await button(page, 'Rules and privacy').click();
  await expect(text(page, 'Premium members can see who viewed')).toBeVisible();
  await button(page, 'Back').click();
  await expect(field(page, 'E-mail address')).toHaveValue('Ana@');

  await enter(page, 'Ana@Example.com ', PASSWORD);
  await expect(field(page, 'Name')).toBeVisible();
  expect((await bo.get('/invites')).items).toEqual([]);

  const laptop = await open(null, { path: `/join/${code}` });
  await expect(text(laptop, 'no longer open')).toBeVisible();
  await enter(laptop, 'ana@example.com', PASSWORD);
  await expect(text(laptop, 'already has an account')).toBeVisible();
  await button(laptop, 'I already have an account').click();
  await expect(button(laptop, 'Sign in')).toBeVisible();
  await enter(laptop, 'ana@example.com', 'not the password');
  await expect(text(laptop, 'do not match')).toBeVisible();
  await enter(laptop, 'ana@example.com', PASSWORD);
  await expect(field(laptop, 'Name')).toBeVisible();
});

test('a member edits their profile, and signing out warns of an unsent edit, then wipes it', async ({
  community,
  open,
}) => {
  const [ana, bo] = [await community.join('Ana'), await community.join('Bo')];
  const page = await open(ana, { path: '/profile' });
  async function rename(name) {
    await button(page, 'Edit profile').click();
    await field(page, 'Name').fill(name);
    await button(page, 'Save', { exact: true }).click();
    await expect(heading(page, name)).toBeVisible();
  }

  await rename('Ana Núñez');
  expect((await bo.get(`/members/${ana.id}`)).name).toBe('Ana Núñez');

  await page.context().setOffline(true);
  await rename('Ana Unsent');
  await button(page, 'Sign out').click();
  await expect(text(page, '1 change has not been sent')).toBeVisible();
  await agree(page, 'Sign out anyway');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => storedOn(page)).not.toMatch(/Ana|Núñez/);

  expect(await storedOn(page)).not.toContain(ana.token);
  expect((await ana.get('/me')).name).toBe('Ana Núñez');

  await page.context().setOffline(false);
  await expect.poll(async () => (await ana.send('GET', '/me')).status).toBe(401);
  await enter(page, bo.email, PASSWORD);
  await expect(tab(page, 'Home')).toBeVisible();
  expect([(await bo.get(`/members/${ana.id}`)).name, (await bo.get('/me')).name]).toEqual([
    'Ana Núñez',
    'Bo',
  ]);
});

test('an unsent edit outlasts an ended sign-in, and another account is warned of it', async ({
  community,
  open,
}) => {
  const [ana, bo] = [await community.join('Ana'), await community.join('Bo')];
  const page = await open(ana, { path: '/profile' });
  await button(page, 'Edit profile').click();
  await field(page, 'Name').fill('Ana Unsent');
  await page.context().setOffline(true);
  await button(page, 'Save', { exact: true }).click();
  await expect(heading(page, 'Ana Unsent')).toBeVisible();
  await ana.delete('/sessions/current');
  await page.context().setOffline(false);
  await expect(text(page, 'You were signed out')).toBeVisible();

  await enter(page, bo.email, PASSWORD);
  await expect(text(page, 'has 1 unsent change')).toBeVisible();
  await agree(page, 'Cancel');
  await enter(page, ana.email, PASSWORD);
  await expect.poll(async () => (await bo.get(`/members/${ana.id}`)).name).toBe('Ana Unsent');
});

const withMail = test.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async mailbox({}, use) {
    const mailbox = await startMailbox();
    await use(mailbox);
    await mailbox.close();
  },
  variables: ({ mailbox }, use) => use({ SMTP_URL: mailbox.url }),
});

withMail(
  'a mailed link resets a password once, and a change signs other devices out',
  async ({ community, open, mailbox }) => {
    const ana = await community.join('Ana');
    const phone = await open(ana);
    await expect(tab(phone, 'Home')).toBeVisible();

    const laptop = await open(null);
    await button(laptop, 'Forgot your password?').click();
    await expect(heading(laptop, 'Forgot your password?')).toBeVisible();
    await field(laptop, 'E-mail address').fill(ana.email);
    await button(laptop, 'Get a reset link').click();
    await expect(text(laptop, 'a link is on its way')).toBeVisible();
    await expect.poll(() => mailbox.linksFor(ana.email)).toHaveLength(1);

    async function followLink() {
      await laptop.goto(mailbox.linksFor(ana.email)[0]);
      await field(laptop, 'New password').fill(NEW);
      await button(laptop, 'Save and sign in').click();
    }
    await followLink();
    await expect(tab(laptop, 'Home')).toBeVisible();
    await expect(laptop).not.toHaveURL(/token/);
    await followLink();
    await expect(text(laptop, 'has expired or has been used')).toBeVisible();

    await expect(text(phone, 'You were signed out')).toBeVisible();
    await enter(phone, ana.email, NEW);
    await button(phone, 'Profile').click();
    await button(phone, 'Change password').click();
    await field(phone, 'Current password').fill(PASSWORD);
    await field(phone, 'New password').fill('a third password');
    await field(phone, 'New password').press('Enter');
    await expect(text(phone, 'not your current password')).toBeVisible();
    await field(phone, 'Current password').fill(NEW);
    await field(phone, 'New password').press('Enter');
    await expect(heading(phone, 'Ana')).toBeVisible();
    await expect(text(laptop, 'You were signed out')).toBeVisible();
  },
);

test('a suspended member is told, and can export their data and delete their account', async ({
  community,
  open,
}) => {
  const [ana, curator] = [await community.join('Ana'), await community.signUp()];
  await community.makeCurator(curator);
  await ana.post('/notes', { discussed: 'Soil sensors' });
  const page = await open(ana);
  await expect(tab(page, 'Home')).toBeVisible();

  await curator.put(`/admin/members/${ana.id}/suspension`);
  await expect(heading(page, 'Account suspended')).toBeVisible();

  await button(page, 'Delete account').click();
  await button(page, 'Export my data first').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save my data').click(),
  ]);
  expect(JSON.parse(readFileSync(await download.path(), 'utf8'))).toMatchObject({
    profile: { name: 'Ana' },
    notes: [{ discussed: 'Soil sensors' }],
  });
  await button(page, 'Back').click();

  async function deleteWith(password) {
    await field(page, 'Password').fill(password);
    await button(page, 'Delete my account').click();
    await agree(page, 'Delete for good');
  }
  await deleteWith('a guess');
  await expect(text(page, 'not your current password')).toBeVisible();
  await deleteWith(PASSWORD);
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => storedOn(page)).not.toContain(ana.id);
  await enter(page, ana.email, PASSWORD);
  await expect(text(page, 'do not match')).toBeVisible();
});
