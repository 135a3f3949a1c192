import { DAY } from '../backend/src/platform/clock';
import { audienceOf, onDevice, ownCard, rewrite } from './support/signals';
import { button, expect, field, tab, test, text } from './support/test';

const NEED = 'Need right now';
const signalsOf = async person => (await person.get('/me')).signals;
const needOf = person => async () => (await signalsOf(person)).needNow;

async function connectedPair(community, profile) {
  const [ana, ben] = [await community.join('Ana Silva', profile), await community.join('Ben Cho')];
  await community.connect(ana, ben);
  return [ana, ben];
}

test('the editor opens on the tapped signal, keeps its draft, previews it and saves', async ({
  community,
  open,
}) => {
  const [ana, ben] = await connectedPair(community);
  const [page, bens] = [await open(ana), await open(ben, { path: `/members/${ana.id}` })];
  const need = page.getByRole('group', { name: NEED });

  await button(ownCard(page), 'Early feedback').click();
  await expect(field(page, NEED)).toBeFocused();
  await page.keyboard.type(' on pricing');
  await expect(field(page, NEED)).toHaveValue('Early feedback on pricing');
  await button(need, 'Examples').click();
  await expect(need).toContainText('Three clinics');

  await field(page, NEED).fill('🏳️‍🌈'.repeat(141));
  await expect(need).toContainText('1 too many');
  await button(page, 'Save signals').click();
  await expect(need.getByRole('alert')).toContainText('cut 1');
  await field(page, NEED).fill('🏳️‍🌈'.repeat(140));
  await expect(text(need, '0 left', { exact: true })).toBeVisible();
  await expect(need.getByRole('alert')).toHaveCount(0);

  await field(page, NEED).fill('A buyer for the company');
  await audienceOf(page, NEED, 'Connections only').click();
  await button(page, 'Back').click();
  await expect(ownCard(page)).toContainText('not saved yet');

  // The signals that the draft leaves alone follow another device.
  await ana.patch('/me/signals', { openTo: { text: 'Long walks' } });
  await page.reload();
  await button(page, 'Edit your signals').click();
  await expect(field(page, NEED)).toHaveValue('A buyer for the company');
  await expect(field(page, 'Open to')).toHaveValue('Long walks');

  await button(page, 'Preview').click();
  const preview = page.getByRole('dialog');
  await expect(preview).toContainText('A buyer for the company');
  await preview.getByRole('radio', { name: 'Anyone else' }).click();
  await expect(preview).not.toContainText('A buyer');
  await expect(preview).toContainText('Long walks');
  await button(preview, 'Close').click();

  await button(page, 'Save', { exact: true }).click();
  await expect(ownCard(page)).toContainText('A buyer for the company');
  await expect(ownCard(page)).not.toContainText('not saved yet');
  await expect(text(bens, 'A buyer for the company')).toBeVisible();
  await expect(text(bens, 'Connections only')).toBeVisible();

  const { updatedAt } = await needOf(ana)();
  await button(ownCard(page), 'A buyer').click();
  await field(page, NEED).fill('A buyer for my company');
  await need.getByRole('checkbox', { name: 'Small fix' }).click();
  await button(page, 'Save signals').click();
  await expect.poll(needOf(ana)).toMatchObject({ text: 'A buyer for my company', updatedAt });

  await button(ownCard(page), 'A buyer').click();
  await field(page, NEED).fill('Never mind');
  await button(page, 'Discard changes').click();
  await button(page.getByRole('dialog'), 'Discard changes').click();
  await button(page, 'Edit your signals').click();
  await expect(field(page, NEED)).toHaveValue('A buyer for my company');
});

test('after 30 days the author alone is asked, and others see the confirmation', async ({
  community,
  open,
}) => {
  community.advance(-30.5 * DAY);
  const [ana, ben] = await connectedPair(community);
  community.advance(DAY);
  await ana.patch('/me/signals', { openTo: { text: 'Not yet 30 days old' } });
  community.advance(29.5 * DAY);
  const [page, bens] = [await open(ana), await open(ben, { path: `/members/${ana.id}` })];
  const asked = text(page, 'Still true?');

  await expect(asked).toHaveCount(2);
  await expect(ownCard(page).getByTestId('signal-openTo')).toContainText('29 days ago');
  await expect(text(bens, 'Not yet 30 days old')).toBeVisible();
  await expect(text(bens, 'Still true?')).toHaveCount(0);

  await button(page, `Yes, still true: ${NEED}`).click();
  await expect(asked).toHaveCount(1);
  await expect(text(bens, /^Confirmed /)).toBeVisible();

  await button(page, 'Update: Working on').click();
  await expect(field(page, 'Working on')).toBeFocused();
  await field(page, 'Working on').fill('A larger product');
  await button(page, 'Save signals').click();
  await expect(ownCard(page)).toContainText('A larger product');
  await expect(asked).toHaveCount(0);

  // With nothing left to ask, the card can be folded, and stays so.
  await button(page, 'Fold your signals', { exact: true }).click();
  await page.reload();
  await expect(button(page, 'Unfold your signals')).toBeVisible();
  await expect(ownCard(page)).not.toContainText('A larger product');
});

test('“Need met” takes the next need, and drafts thanks that wait to be sent', async ({
  community,
  open,
}) => {
  const [ana] = await connectedPair(community, { needNow: 'A patent lawyer' });
  const page = await open(ana);

  await button(page, 'Need met').click();
  await field(page, NEED).fill('A patent lawyer');
  await button(page, 'Save next need').click();
  await expect(text(page, 'Write what you need next')).toBeVisible();
  await field(page, NEED).fill('A first customer');
  await button(page, 'Save next need').click();
  await expect.poll(needOf(ana)).toMatchObject({ text: 'A first customer' });

  await button(page, 'Ben Cho').click();
  const composer = page.getByRole('textbox', { name: 'Message' });
  await expect(composer).toHaveValue(/^Thank you.*A patent lawyer/);
  const lastLine = async () => (await ana.get('/conversations')).items[0].lastLine;
  expect(await lastLine()).toBeNull();
  await composer.fill('Thanks, Ben!');
  await button(page, 'Send').click();
  await expect.poll(lastLine).toMatchObject({ text: 'Thanks, Ben!' });

  await button(page, 'Back').click();
  await button(page, 'Need met').click();
  await expect(field(page, NEED)).toHaveValue('');
});

test('saves show at once offline, outlast a restart, and survive a lost reply', async ({
  community,
  open,
}) => {
  const ana = await community.join('Ana Silva');
  const page = await open(ana);
  await expect(ownCard(page)).toBeVisible();

  // The server takes the first save, but its reply and all that follows are lost.
  let taken;
  await page.route('**/api/me/signals', async route => {
    await (taken ??= route.fetch());
    await route.abort();
  });
  await rewrite(page, NEED, 'First thought');
  await expect.poll(needOf(ana)).toMatchObject({ text: 'First thought', version: 2 });
  await page.context().setOffline(true);
  await rewrite(page, NEED, 'Second thought');
  await rewrite(page, NEED, '🏳️‍🌈'.repeat(140));
  await rewrite(page, 'Open to', 'Tea');
  await expect(text(page, 'Will send when online')).toBeVisible();
  await expect(ownCard(page)).toContainText('Tea');

  await page.context().setOffline(false);
  await page.reload();
  await expect(ownCard(page)).toContainText('🏳️‍🌈'.repeat(140));
  await page.unrouteAll();
  await page.reload();
  await expect
    .poll(() => signalsOf(ana))
    .toMatchObject({ needNow: { text: '🏳️‍🌈'.repeat(140), version: 3 }, openTo: { text: 'Tea' } });
  await expect(ownCard(page)).toContainText('Tea');
  await expect(text(page, /Will send|not sent/)).toHaveCount(0);
});

test('an edit on another device is never lost without a choice', async ({ community, open }) => {
  const ana = await community.join('Ana Silva');
  const page = await open(ana);
  await expect(ownCard(page)).toBeVisible();

  await page.context().setOffline(true);
  await rewrite(page, NEED, 'From the phone');
  await rewrite(page, 'Open to', 'No clash here');
  await ana.patch('/me/signals', { needNow: { text: 'From the laptop' } });
  await page.context().setOffline(false);

  await button(ownCard(page), 'Choose which to keep').click();
  await expect(field(page, NEED)).toHaveValue('From the phone');
  await expect(field(page, NEED)).toBeFocused();
  await expect(page.getByRole('group', { name: NEED })).toContainText('From the laptop');
  await button(page, 'Save signals').click();
  await expect(text(page, 'Choose which to keep first.')).toBeVisible();
  expect((await needOf(ana)()).text).toBe('From the laptop');
  await button(page, 'Keep mine').click();
  await button(page, 'Save signals').click();
  await expect
    .poll(() => signalsOf(ana))
    .toMatchObject({ needNow: { text: 'From the phone' }, openTo: { text: 'No clash here' } });

  // While online, the choice comes before saving.
  await button(ownCard(page), 'From the phone').click();
  await field(page, NEED).fill('Half typed');
  await ana.patch('/me/signals', { needNow: { text: 'Laptop again', audience: 'connections' } });
  await button(page, 'Keep that one').click();
  await expect(field(page, NEED)).toHaveValue('Laptop again');
  await expect(audienceOf(page, NEED, 'Connections only')).toBeChecked();
});

test('a queued signal is neither sent nor shown once another member signs in', async ({
  community,
  open,
}) => {
  const [ana, ben] = [await community.join('Ana Silva'), await community.join('Ben Cho')];
  const page = await open(ana);
  await expect(ownCard(page)).toBeVisible();

  await page.context().setOffline(true);
  await rewrite(page, NEED, 'Unsent by Ana');
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), /sign out/i).click();
  await page.context().setOffline(false);

  await page.getByRole('textbox', { name: 'E-mail' }).fill(ben.email);
  await page.getByLabel('Password', { exact: true }).fill(ben.password);
  await button(page, 'Sign in').click();
  await rewrite(page, 'Open to', 'Sent by Ben');

  // The queue keeps order, so anything of Ana's would have gone first.
  await expect.poll(() => signalsOf(ben)).toMatchObject({ openTo: { text: 'Sent by Ben' } });
  for (const { id } of [ana, ben]) {
    expect((await ben.get(`/members/${id}`)).signals.needNow.text).toBe('Early feedback');
  }
  expect(await onDevice(page)).not.toContain('Unsent by Ana');
});

test('text that may no longer be seen leaves the device, on screen or not', async ({
  community,
  open,
}) => {
  const guarded = words => ({ needNow: { text: words, audience: 'connections' } });
  const viewer = await community.join('Vera');
  const stranger = await community.join('Astrid', { needNow: 'Narrowed-word' });
  const leaver = await community.join('Leaver', guarded('Parted-word'));
  const blocker = await community.join('Blocker', { needNow: 'Blocked-word' });
  const rewriter = await community.join('Rewriter', guarded('Replaced-word'));
  const steady = await community.join('Steady', guarded('Kept-word'));
  for (const other of [leaver, blocker, rewriter, steady]) await community.connect(viewer, other);

  const page = await open(viewer);
  const cachedWords = async () =>
    [...new Set((await onDevice(page)).match(/\w+(?=-word)/g))].sort();
  await expect(text(page, 'Kept-word')).toBeVisible();
  await tab(page, 'Directory').click();
  await button(page, 'Astrid').click();
  await expect(text(page, 'Narrowed-word')).toBeVisible();
  await button(page, 'Back').click();
  await tab(page, 'Events').click();
  await expect.poll(cachedWords).toEqual(['Blocked', 'Kept', 'Narrowed', 'Parted', 'Replaced']);

  await rewriter.patch('/me/signals', { needNow: { text: 'Something else' } });
  await expect.poll(cachedWords).toEqual(['Blocked', 'Kept', 'Narrowed', 'Parted']);

  // The rest happens while the app is closed.
  await page.goto('about:blank');
  await stranger.patch('/me/signals', { needNow: { audience: 'connections' } });
  await community.disconnect(leaver, viewer);
  await community.block(blocker, viewer);
  await page.goto('/events');
  await expect.poll(cachedWords).toEqual(['Kept']);

  await tab(page, 'Home').click();
  await expect(text(page, 'Kept-word')).toBeVisible();
  await community.disconnect(steady, viewer);
  await expect(text(page, 'Kept-word')).toHaveCount(0);
  await expect.poll(cachedWords).toEqual([]);
});
