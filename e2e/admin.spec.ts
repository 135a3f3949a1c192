import AxeBuilder from '@axe-core/playwright';

import { issueClaimLink } from '../backend/src/curation/claim';
import { eventDetails } from '../backend/test/support/events';
import { PASSWORD } from '../backend/test/support/people';
import { expect, test } from './support/test';

const button = (within, name) => within.getByRole('button', { name, exact: true });
const link = (within, name) => within.getByRole('link', { name, exact: true });
const card = (page, title) =>
  page
    .getByRole('listitem')
    .filter({ has: page.getByRole('heading', { name: title, exact: true }) });

async function enter(page, { email, password = PASSWORD }, action = 'Sign in') {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password').fill(password);
  await button(page, action).click();
}

/** Presses a button that asks first, fills in its dialog and says yes. */
async function confirm(within, label, fields = {}) {
  await button(within, label).click();
  const dialog = within.getByRole('dialog');
  for (const [name, text] of Object.entries(fields)) await dialog.getByLabel(name).fill(text);
  await button(dialog, label).click();
  await expect(dialog).toBeHidden();
}

/** No fault that axe finds, 7:1 contrast included, and no sideways scrolling on a small phone. */
async function expectAccessible(page) {
  for (const [colorScheme, width] of [
    ['dark', 320],
    ['light', 1100],
  ] as const) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height: 800 });
    const { violations } = await new AxeBuilder({ page })
      .options({ rules: { 'color-contrast-enhanced': { enabled: true } } })
      .analyze();
    expect(violations).toEqual([]);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
  }
}

async function openAsCurator(open, community) {
  const curator = await community.join('Cora Diaz');
  await community.makeCurator(curator);
  const page = await open(null, { path: '/admin', timezoneId: 'America/New_York' });
  await enter(page, curator);
  return page;
}

test('the claim link makes one curator, and the admin turns others away', async ({
  open,
  community,
}) => {
  const claimLink = await community.platform.transact(work =>
    issueClaimLink(work, community.origin),
  );
  const page = await open(null, { path: claimLink });
  await button(page, 'I have no account yet').click();
  await enter(page, { email: 'first@example.com', password: 'short' }, 'Create account');
  await expect(page.getByLabel('Password')).toHaveAccessibleDescription(
    /Use a password of at least 8/,
  );
  await expectAccessible(page);
  await enter(page, { email: 'first@example.com' }, 'Create account');
  await button(page, 'Become curator').click();
  await expect(page.getByText('Nothing to review.')).toBeVisible();
  await page.reload();
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  const member = await community.join('Mo');
  await page.goto(claimLink);
  await enter(page, member);
  await button(page, 'Become curator').click();
  await expect(page.getByRole('alert')).toContainText('has been used');
  await page.goto('/admin/members');
  await expect(page.getByRole('heading', { name: 'For curators only' })).toBeVisible();
});

test('a curator reviews, edits, creates and cancels events', async ({ open, community }) => {
  const [priya, host] = [await community.join('Priya Nair'), await community.join('Bríd Walsh')];
  await community.grantPremium(priya);
  const markup = '<b>Crypto</b> raffle';
  for (const title of ['Demo night', markup]) {
    await priya.post('/events', eventDetails(community, { title, url: 'example.com/night' }));
  }
  const page = await openAsCurator(open, community);
  await expect(card(page, markup)).toContainText('Submitted by Priya Nair');
  await expectAccessible(page);

  await button(card(page, markup), 'Reject').click();
  await button(page.getByRole('dialog'), 'Reject').click();
  await expect(page.getByRole('dialog')).toContainText('Say why');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await confirm(card(page, markup), 'Reject', { Reason: 'Not for builders.' });

  await link(card(page, 'Demo night'), 'Edit').click();
  await page.getByLabel('Venue').fill('The roof');
  await page.getByLabel('Host event').check();
  await page.getByLabel('Find a host').fill('brid');
  await button(page, 'Add Bríd Walsh').click();
  await expectAccessible(page);
  page.once('dialog', question => question.dismiss());
  await link(page, 'Reports').click();
  await Promise.all([
    page.waitForEvent('dialog').then(question => question.dismiss()),
    page.evaluate(() => history.back()),
  ]);
  await button(page, 'Save changes').click();
  await button(card(page, 'Demo night'), 'Approve').click();
  await expect(page.getByText('Nothing to review.')).toBeVisible();

  expect((await host.get('/events')).items).toMatchObject([{ venue: 'The roof', hosting: true }]);
  expect((await priya.get('/me/event-submissions')).items).toContainEqual(
    expect.objectContaining({ title: markup, rejectionReason: 'Not for builders.' }),
  );

  await link(page, 'New event').click();
  await page.getByLabel('Title').fill('Summer social');
  await page.getByLabel('Venue').fill('Regent’s Park');
  await page.getByLabel('Time zone').selectOption('Europe/London');
  await page.getByLabel('Starts').fill('2080-03-31T01:30');
  await page.getByLabel('Ends').fill('2080-07-01T20:00');
  await button(page, 'Publish event').click();
  await expect(page.getByLabel('Starts')).toHaveAccessibleDescription(/01:30 does not exist/);
  await page.getByLabel('Starts').fill('2080-07-01T18:00');
  await button(page, 'Publish event').click();
  await expect(card(page, 'Summer social')).toContainText('18:00 to 20:00 London time');
  expect((await host.get('/events')).items[1].startsAt).toBe('2080-07-01T17:00:00.000Z');

  await confirm(card(page, 'Summer social'), 'Cancel event');
  expect((await host.get('/events')).items).toHaveLength(1);
  await link(page, 'Cancelled').click();
  await expect(card(page, 'Summer social')).toBeVisible();
  await link(page, 'Log').click();
  await expect(page.getByRole('listitem').first()).toContainText(
    'Cora Diaz cancelled an event: Summer social',
  );
  await expectAccessible(page);
});

test('a curator handles a report, grants Premium and shares the role', async ({
  open,
  community,
}) => {
  const ana = await community.join('Ana Silva');
  const spammer = await community.join('Sam Spam', { needNow: 'Buy my coins' });
  const report = { about: 'signal', kind: 'needNow', memberId: spammer.id, reason: 'An advert.' };
  await ana.post('/reports', report);
  const page = await openAsCurator(open, community);

  await link(page, 'Reports').click();
  await expect(card(page, 'Sam Spam')).toContainText('Buy my coins');
  await confirm(card(page, 'Sam Spam'), 'Suspend');
  await expectAccessible(page);
  await button(page, 'Resolve').click();
  await expect(page.getByText('Nothing to handle.')).toBeVisible();
  expect((await spammer.get('/me')).suspended).toBe(true);

  await link(page, 'Members').click();
  await confirm(card(page, 'Ana Silva'), 'Grant Premium', { Days: '7' });
  await confirm(card(page, 'Ana Silva'), 'Make curator');
  expect(await ana.get('/me')).toMatchObject({ isPremium: true, isCurator: true });
  await expectAccessible(page);
  await confirm(card(page, 'Ana Silva'), 'Remove curator');
  expect((await ana.get('/me')).isCurator).toBe(false);

  await page.context().setOffline(true);
  await button(page, 'Lift suspension').click();
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await page.context().setOffline(false);
  await button(page, 'Lift suspension').click();
  await expect(page.getByRole('status')).toHaveText('Sam Spam is no longer suspended.');
});
