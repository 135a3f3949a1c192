import { DAY, HOUR, MINUTE } from '../backend/src/platform/clock';
import { addAuthors, readAll } from '../backend/test/support/feed';
import {
  drawnAuthors,
  entryBy,
  expectPlaceSaved,
  expectTopAt,
  homeList,
  scrollUntil,
  stored,
  topOf,
} from './support/feed';
import { button, expect, tab, test, text } from './support/test';

const TALL = { viewport: { width: 390, height: 2400 } };
const isFeedPage = url => url.pathname === '/api/feed';
const showNew = page => button(page, 'Show new updates');
const caughtUp = page => text(page, 'You’re caught up');
const end = page => text(page, 'That’s everything');
const homeTitle = page => page.getByRole('heading', { name: 'Home', level: 1 });
const filter = (page, name) => page.getByRole('radio', { name }).click();

async function readerOf(community, count, options) {
  const reader = await community.join('Reader');
  await addAuthors(community, reader, count, options);
  return reader;
}

test('the feed fills, filters, waits with what is new, mutes, and lets go of hidden text', async ({
  community,
  open,
}) => {
  const reader = await community.join('Reader');
  const ben = await community.join('Ben');
  const ana = await community.join('Ana', {
    needNow: { text: 'A firmware engineer', audience: 'connections' },
  });
  await ana.put('/me/availability', { until: new Date(Date.now() + HOUR).toISOString() });
  const page = await open(reader, TALL);

  await expect(text(page, 'Newest first. Nothing is ranked.')).toBeVisible();
  await filter(page, 'Needs');
  await expect(text(page, 'No needs to show yet.')).toBeVisible();
  await button(page, 'Show all updates').click();
  await expect(text(page, "Connect with someone to see what they're building.")).toBeVisible();
  await button(page, 'Open the Directory').click();
  await expect(page).toHaveURL(/directory$/);
  await community.connect(reader, ana);
  await tab(page, 'Home, something new').click();

  await expect(entryBy(page, 'Ana')).toHaveAccessibleName(
    /^Ana\. Founder\. Available now\. Working on: A small product\. Need right now: A firmware engineer\. Open to: A coffee\. Updated \w+day/,
  );
  await expect(text(entryBy(page, 'Ana'), 'Available now')).toBeVisible();
  await expect(end(page)).toBeVisible();
  await button(page, 'I know someone: Ana').click();
  await expect(page).toHaveURL(new RegExp(`intros/new\\?personId=${ana.id}&signal=needNow`));
  await page.goBack();
  await button(page, 'I can help: Ana').click();
  await expect(page).toHaveURL(new RegExp(`messages/${ana.id}`));
  await page.goBack();

  await community.connect(reader, ben);
  await showNew(page).click();
  await expect.poll(() => drawnAuthors(page)).toEqual(['Ana', 'Ben']);
  await ben.patch('/me/signals', { openTo: { text: 'Mentoring' } });
  await expect(showNew(page)).toBeVisible();
  await expect(entryBy(page, 'Ben')).toContainText('A coffee');
  await showNew(page).click();
  await expect.poll(() => drawnAuthors(page)).toEqual(['Ben', 'Ana', 'Ben']);
  await filter(page, 'Open to');
  await expect.poll(() => drawnAuthors(page)).toEqual(['Ben', 'Ana']);
  await expect(entryBy(page, 'Ana')).not.toContainText('firmware');
  await filter(page, 'All');

  async function muteBen() {
    await button(page, 'More: Ben').first().click();
    await expect(text(page.getByRole('dialog'), /^Updated \w+day .* at \d\d:\d\d$/)).toBeVisible();
    await button(page, /^Mute/).click();
    await expect.poll(() => drawnAuthors(page)).toEqual(['Ana']);
    await expect.poll(async () => (await reader.get('/mutes')).items).toHaveLength(1);
  }
  await muteBen();
  await button(page, 'Undo').click();
  await expect.poll(() => drawnAuthors(page)).toEqual(['Ben', 'Ana', 'Ben']);
  await expect.poll(async () => (await reader.get('/mutes')).items).toEqual([]);
  await muteBen();

  const laptop = await open(reader, { ...TALL, path: '/settings/muted' });
  await button(laptop, 'Unmute Ben').click();
  await expect(text(laptop, 'You have muted nobody.')).toBeVisible();
  await expect.poll(() => drawnAuthors(page)).toEqual(['Ben', 'Ana', 'Ben']);

  await community.disconnect(ana, reader);
  await expect.poll(() => drawnAuthors(page)).toEqual(['Ben', 'Ben']);
  await expect.poll(() => stored(page, 'cache')).not.toContain('firmware');
});

test('row 30 stays where it is, whatever arrives and wherever the reader goes', async ({
  community,
  open,
}) => {
  const reader = await readerOf(community, 100, { apart: 5 * HOUR });
  const page = await open(reader);
  const row = entryBy(page, 'Author 30');
  await scrollUntil(page, row, { top: -10 });
  await expectPlaceSaved(page);

  await test.step('ten arrive: no page is read again, and no row is touched', async () => {
    const pagesRead = [];
    page.on('request', request => isFeedPage(new URL(request.url())) && pagesRead.push(request));
    await row.evaluate(element => {
      globalThis.rowChanges = 0;
      const everything = { subtree: true, childList: true, attributes: true, characterData: true };
      new MutationObserver(() => globalThis.rowChanges++).observe(
        element.parentElement,
        everything,
      );
    });
    await addAuthors(community, reader, 10, { label: 'Arrival' });
    await expect(showNew(page)).toBeVisible();
    expect(await topOf(row)).toBe(-10);
    expect(await page.evaluate(() => globalThis.rowChanges)).toBe(0);
    expect(pagesRead).toEqual([]);
  });

  await test.step('a request arrives above the feed', async () => {
    const asker = await community.join('Asker');
    await asker.post('/requests', { toId: reader.id, message: 'Shall we talk?' });
    await expect(tab(page, 'Intros, something new')).toBeVisible();
    await expectTopAt(row, -10);
  });

  await test.step('a profile, and another tab', async () => {
    await button(entryBy(page, 'Author 31'), /^Author 31/).click();
    await button(page, 'Back').click();
    await expectTopAt(row, -10);
    await tab(page, 'Events').click();
    await tab(page, 'Home').click();
    await expectTopAt(row, -10);
  });

  await test.step('a change of text size, in view and out of it', async () => {
    const devTools = await page.context().newCDPSession(page);
    const setSize = standard => devTools.send('Page.setFontSizes', { fontSizes: { standard } });
    await setSize(32);
    await expect(text(row, 'topic 30')).toHaveCSS('font-size', '38px');
    await expectTopAt(row, -10);
    await button(row, /^Author 30/).click();
    await setSize(16);
    await expect(button(page, 'Back').getByText('Back')).toHaveCSS('font-size', '16px');
    await button(page, 'Back').click();
    await expectTopAt(row, -10);
  });

  await test.step('a restart', async () => {
    await expectPlaceSaved(page);
    await page.reload();
    await expectTopAt(row, -10);
  });

  await showNew(page).click();
  await expect(entryBy(page, 'Arrival 1')).toBeInViewport();
  await tab(page, 'Home').click();
  await expect(homeTitle(page)).toBeInViewport();
});

test('with 20 entries cached and 100 new, all 120 can be reached, either side of the line', async ({
  community,
  open,
}) => {
  const reader = await readerOf(community, 20);
  const phone = await open(reader);
  await expect(tab(phone, 'Home, something new')).toBeVisible();
  await scrollUntil(phone, entryBy(phone, 'Author 1'));
  await expect(tab(phone, 'Home')).toHaveAccessibleName('Home');
  await expect
    .poll(async () => (await reader.get('/feed/progress')).seen)
    .toBe((await reader.get('/feed')).items[0].position);

  await addAuthors(community, reader, 100, { label: 'Arrival' });
  const laptop = await open(reader);
  await expect(tab(laptop, 'Home, something new')).toBeVisible();
  await scrollUntil(laptop, button(laptop, 'Go to where I left off'), { top: 600, step: 100 });
  await button(laptop, 'Go to where I left off').click();
  await expect(caughtUp(laptop)).toBeInViewport();
  const inOrder = [entryBy(laptop, 'Arrival 100'), caughtUp(laptop), entryBy(laptop, 'Author 1')];
  const tops = await Promise.all(inOrder.map(topOf));
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));

  // A page that comes in above moves nothing.
  let answer;
  const answering = new Promise(resolve => (answer = resolve));
  await laptop.route(isFeedPage, route => answering.then(() => route.continue()));
  const below = await scrollUntil(laptop, entryBy(laptop, 'Arrival 81'), { top: -10, step: -700 });
  answer();
  await expect(entryBy(laptop, 'Arrival 80')).toBeAttached();
  await expectTopAt(entryBy(laptop, 'Arrival 81'), -10);

  const above = await scrollUntil(laptop, homeTitle(laptop), { step: -700 });
  expect(
    [...new Set([...below, ...above])].filter(name => name.startsWith('Arrival')),
  ).toHaveLength(100);
  await expect(tab(phone, 'Home')).toHaveAccessibleName('Home');

  await showNew(phone).click();
  await expect(entryBy(phone, 'Arrival 1')).toBeInViewport();
  expect((await scrollUntil(phone, end(phone))).size).toBe(120);
});

test('an entry that was on screen for a moment counts as seen', async ({ community, open }) => {
  const page = await open(await readerOf(community, 20));
  await expect(tab(page, 'Home, something new')).toBeVisible();
  await expect(entryBy(page, 'Author 1')).toBeAttached();

  await homeList(page).evaluate(async list => {
    for (const top of [600, 0]) {
      const scrolled = new Promise(done => list.addEventListener('scroll', done, { once: true }));
      list.scrollTop = top;
      await scrolled;
    }
  });
  await expect(tab(page, 'Home')).toHaveAccessibleName('Home');
});

test('deep in 5,000 entries, little is drawn or stored, and the place lasts 30 minutes', async ({
  community,
  open,
}) => {
  const reader = await readerOf(community, 5000, { apart: HOUR });
  const entries = await readAll(reader, { limit: 100 });
  expect(entries).toHaveLength(5000);
  await reader.put('/feed/progress', { seen: entries[4850].position });

  const page = await open(reader);
  await scrollUntil(page, button(page, 'Go to where I left off'), { top: 600, step: 100 });
  await button(page, 'Go to where I left off').click();
  await expect(caughtUp(page)).toBeInViewport();
  await scrollUntil(page, end(page), { step: 2500 });
  await scrollUntil(page, entryBy(page, 'Author 4990'), { top: -10, step: -500 });
  await expectPlaceSaved(page);
  expect((await drawnAuthors(page)).length).toBeLessThan(30);
  expect((await stored(page, 'cache')).match(/"position"/g).length).toBeLessThanOrEqual(80);

  await page.clock.setSystemTime(Date.now() + 20 * MINUTE);
  await page.reload();
  await expectTopAt(entryBy(page, 'Author 4990'), -10);
  await tab(page, 'Home').click();
  await expect(homeTitle(page)).toBeInViewport();

  await scrollUntil(page, entryBy(page, 'Author 5'));
  await expectPlaceSaved(page);
  await page.goto('/health');
  await page.clock.setSystemTime(Date.now() + 60 * MINUTE);
  await page.goto('/');
  await expect(text(page, 'Nothing is ranked.')).toBeAttached();
  await expect(homeTitle(page)).toBeInViewport();
});

test('a slow server shows the cache and a spinner, and a failed page is retried in place', async ({
  community,
  open,
}) => {
  const reader = await readerOf(community, 30);
  const page = await open(reader);
  await expect.poll(() => stored(page, 'cache')).toContain('topic 20');

  let answer;
  const answering = new Promise(resolve => (answer = resolve));
  await page.route('**/api/**', route => answering.then(() => route.continue()));
  await addAuthors(community, reader, 1, { label: 'Arrival' });
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Checking for changes' })).toBeVisible();
  await scrollUntil(page, entryBy(page, 'Author 2'));
  answer();
  await expect(showNew(page)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Checking for changes' })).toBeHidden();
  await expectTopAt(entryBy(page, 'Author 2'), 200);

  let failing = true;
  const fault = { status: 500, json: { code: 'server_fault', message: 'That did not work.' } };
  await page.route(isFeedPage, route => (failing ? route.fulfill(fault) : route.continue()));
  await scrollUntil(page, button(page, 'Try again'), { top: 600 });
  const top = await topOf(entryBy(page, 'Author 20'));
  failing = false;
  await button(page, 'Try again').click();
  await expect(entryBy(page, 'Author 21')).toBeVisible();
  await expectTopAt(entryBy(page, 'Author 20'), top);
});

test('days are headed in the reader’s time zone, and ages keep up', async ({ community, open }) => {
  const reader = await community.join('Reader');
  // The second entry is an hour older: the same day in London, the day before in Tokyo.
  const written = new Date(Math.ceil(Date.now() / DAY) * DAY + 15.5 * HOUR);
  community.freeze(written);
  await addAuthors(community, reader, 2, { apart: HOUR });

  for (const [timezoneId, days] of [
    ['Europe/London', ['Today']],
    ['Asia/Tokyo', ['Today', 'Yesterday']],
  ]) {
    const page = await open(reader, { ...TALL, timezoneId, path: '/health' });
    await page.clock.install({ time: written });
    await page.goto('/');
    await expect(homeList(page).getByRole('heading', { level: 3, name: /day/ })).toHaveText(days);
    await expect(entryBy(page, 'Author 2')).toContainText('1 h ago');
    await page.clock.fastForward(HOUR);
    await expect(entryBy(page, 'Author 2')).toContainText('2 h ago');
  }
});

test('the keyboard passes through the entries in order, though their rows are reused', async ({
  community,
  open,
}) => {
  const page = await open(await readerOf(community, 20));
  test.skip(!(await page.evaluate(() => CSS.supports('reading-flow', 'source-order'))));
  await scrollUntil(page, entryBy(page, 'Author 1'));
  await button(page, 'More: Author 1', { exact: true }).focus();
  for (let author = 2; author <= 16; author++) {
    await expect(entryBy(page, `Author ${author}`)).toBeAttached();
    for (let control = 0; control < 4; control++) await page.keyboard.press('Tab');
    await expect(button(page, `More: Author ${author}`, { exact: true })).toBeFocused();
  }
});
