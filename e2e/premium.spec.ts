import { DAY } from '../backend/src/platform/clock';
import { tapSockets } from './support/outages';
import { button, expect, field, test, text } from './support/test';

test('the teaser leads through the trial to my visitors, who are hidden again when it ends', async ({
  community,
  open,
}) => {
  const [ana, ben] = [await community.join('Ana'), await community.join('Ben Okoro')];
  const visitor = await open(ben, { path: '/directory' });
  const recorded = visitor.waitForResponse('**/api/profile-views');
  await button(visitor, 'Ana').click();
  await recorded;

  const page = await open(ana);
  const teaser = button(page, 'Who viewed you');
  await expect(teaser).not.toContainText(/Ben|\d/);
  await teaser.click();
  await button(page, 'Restore purchases').click();
  await expect(text(page, 'no current purchase to restore')).toBeVisible();
  await button(page, 'Dismiss').click();
  await button(page, 'Back').click();

  await teaser.click();
  await button(page, 'Try it free for 7 days').click();
  await expect(button(page, 'Ben Okoro')).toBeVisible();
  await expect(page).toHaveURL(/\/viewers$/);

  community.advance(7 * DAY);
  await page.reload();
  await button(page, 'See Premium').click();
  await expect(text(page, 'Your free trial ended on')).toBeVisible();
  await expect(button(page, 'Buy the monthly plan')).toBeVisible();
  await expect(button(page, 'Try it free')).toHaveCount(0);
});

test('Restore purchases finds Premium that the app had not heard of, and it ends while the app is open', async ({
  community,
  open,
}) => {
  const ana = await community.join('Ana');
  const page = await open(null);
  await page.clock.install();
  (await tapSockets(page)).down = true;
  await page.reload();
  await field(page, 'E-mail address').fill(ana.email);
  await field(page, 'Password').fill(ana.password);
  await button(page, 'Sign in').click();
  await button(page, 'Profile').click();
  await button(page, 'Restore purchases').click();
  await expect(text(page, 'no current purchase to restore')).toBeVisible();
  await button(page, 'Dismiss').click();

  await community.grantPremium(ana);
  await button(page, 'Restore purchases').click();
  await expect(text(page, 'You have Premium.')).toBeVisible();
  await expect(text(page, 'Active until')).toBeVisible();

  const end = Date.parse((await ana.get('/me')).premiumExpiresAt);
  community.advance(end - community.now());
  await page.clock.setSystemTime(end);
  await page.clock.fastForward('00:15');
  await expect(text(page, 'AI drafts, viewers and more')).toBeVisible();
});

test('Refine offers wording to leave, take and undo, and saves nothing', async ({
  community,
  open,
}) => {
  const rough = 'We are currently looking for a designer!';
  const ana = await community.join('Ana', { needNow: rough });
  await community.grantPremium(ana);
  const page = await open(ana, { path: '/signals?kind=needNow' });
  const [need, refine] = [field(page, 'Need right now'), button(page, 'Refine: Need right now')];

  await refine.click();
  await button(page, 'Keep mine').click();
  await expect(need).toHaveValue(rough);

  await refine.click();
  await button(page, 'Use this wording').click();
  await expect(need).toHaveValue('A designer');
  expect((await ana.get('/me')).signals.needNow.text).toBe(rough);
  await button(page, 'Undo').click();
  await expect(need).toHaveValue(rough);
});

test('an empty thread stays editable while a draft is slow or refused', async ({
  community,
  open,
}) => {
  const [ana, ben] = [await community.join('Ana'), await community.join('Ben')];
  await community.connect(ana, ben);
  community.freeze();
  await community.grantPremium(ana);
  for (let used = 0; used < 19; used++) await ana.post('/drafts', { memberId: ben.id });
  const page = await open(ana, { path: `/messages/${ben.id}` });
  const composer = page.getByRole('textbox');

  const held = new Promise(resolve => page.route('**/api/drafts', resolve, { times: 1 }));
  await button(page, 'Draft with AI').click();
  await expect(text(page, 'You can keep typing')).toBeVisible();
  await composer.fill('Typed meanwhile');
  await (await held).continue();
  await expect(composer).toHaveValue(/^Hi Ben, /);
  await button(page, 'Undo').click();

  await button(page, 'Draft with AI').click();
  await expect(text(page, 'You have used today’s 20 drafts')).toBeVisible();
  await expect(composer).toHaveValue('Typed meanwhile');
  await expect(composer).toBeEditable();
});

test.describe('with the store off', () => {
  test.use({ variables: { BILLING: 'off' } });

  test('the paywall sells nothing, and says whom to ask', async ({ community, open }) => {
    const page = await open(await community.join('Ana'), { path: '/premium' });
    await expect(text(page, 'Ask a curator')).toBeVisible();
    await expect(button(page, /^(Buy|Try it)/)).toHaveCount(0);
  });
});
