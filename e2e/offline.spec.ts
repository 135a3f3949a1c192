import { openChat } from '../backend/test/support/chat';
import { httpCaller } from '../backend/test/support/client';
import { RESTARTABLE, tapSockets } from './support/outages';
import { button, expect, field, tab, test, text } from './support/test';

const WILL_SEND = 'Will send when online';
const DAY = 86_400_000;

const notesOf = async person => (await person.get('/notes')).items.map(note => note.discussed);
const keptIn = (page, key) => page.evaluate(name => localStorage.getItem(name) ?? '', key);

async function writeNote(page, words) {
  await button(page, 'New note').click();
  await field(page, 'Discussed').fill(words);
  await button(page, 'Save note').click();
  await expect(button(page, 'New note')).toBeVisible();
}

test('what was seen is readable after a cold start with no network, weeks later', async ({
  community,
  open,
}) => {
  const ana = await community.join('Ana Silva');
  const ben = await community.join('Ben Okoro', { needNow: 'A firmware engineer' });
  const cleo = await community.join('Cleo Marsh', { workingOn: 'Kelp packaging' });
  await community.connect(ana, ben);
  await cleo.post('/requests', { toId: ana.id, message: 'We met at the fair' });
  await (await openChat(community, ben, ana)).say('See you on Friday');

  async function tour(page) {
    for (const [name, words] of [
      ['Home', 'A firmware engineer'],
      ['Directory', 'Kelp packaging'],
      ['Intros', 'We met at the fair'],
      ['Messages', 'See you on Friday'],
    ]) {
      await tab(page, name).click();
      await expect(text(page, words).first()).toBeVisible();
    }
    await button(page, /^Ben Okoro/).click();
    await expect(button(page, 'Ben Okoro: See you on Friday')).toBeVisible();
  }

  const first = await open(ana, { serviceWorkers: 'allow' });
  const context = first.context();
  await tour(first);
  await expect.poll(() => keptIn(first, 'cache')).toContain('"clientId"');
  await first.waitForFunction(() => navigator.serviceWorker.controller);

  await test.step('while the server answers, pages come from it, so a release arrives', async () => {
    const asked = [];
    community.platform.app.server.on('request', request => asked.push(request.url));
    await first.goto('/');
    expect(asked).toContain('/');
    const kept = await first.evaluate(async () => {
      const stores = await Promise.all((await caches.keys()).map(name => caches.open(name)));
      const requests = (await Promise.all(stores.map(store => store.keys()))).flat();
      return requests.map(({ url }) => new URL(url).pathname);
    });
    expect(kept.filter(path => !/^\/(_expo|assets)\/|\.(ico|png)$/.test(path))).toEqual([
      '/index.html',
    ]);
  });

  const devTools = await context.newCDPSession(first);
  await devTools.send('Network.clearBrowserCache');
  await first.close();
  await community.stop();
  await context.setOffline(true);
  await context.clock.install({ time: Date.now() + 40 * DAY });

  const page = await context.newPage();
  await page.goto('/');
  await expect(text(page, 'Offline. Showing what is saved.')).toBeVisible();
  await tour(page);
  const fonts = await page.evaluate(() =>
    [...document.fonts].filter(font => font.status === 'loaded').map(font => font.family),
  );
  expect(fonts).toEqual(expect.arrayContaining(['inter400', 'ionicons']));

  await page.goto(`/messages/${ben.id}`);
  await expect(button(page, 'Ben Okoro: See you on Friday')).toBeVisible();
  await expect(page.goto('/admin')).rejects.toThrow('net::ERR');
  await community.start();
});

test.describe('queued writes', () => {
  test.use(RESTARTABLE);

  test('wait while the server is down, outlast a restart, and survive a lost reply', async ({
    community,
    open,
  }) => {
    const ana = await community.join('Ana Silva');
    const ben = await community.join('Ben Okoro');
    const page = await open(ana, { path: `/members/${ben.id}/connect`, serviceWorkers: 'allow' });
    await page.getByRole('textbox').fill('Shall we talk soil?');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await expect.poll(() => keptIn(page, 'cache')).toContain('Ben Okoro');

    await community.stop();
    await button(page, /^Send/).click();
    await expect(text(page, WILL_SEND, { exact: true }).first()).toBeVisible();
    await page.goto('/notes');
    await writeNote(page, 'Second in line');

    const keys = [];
    await page.context().route('**/api/requests', async route => {
      if (route.request().method() !== 'POST') return route.continue();
      const response = await route.fetch().catch(() => undefined);
      if (response) keys.push(route.request().headers()['idempotency-key']);
      await (keys.length > 1 ? route.fulfill({ response }) : route.abort());
    });
    await community.start();

    await expect.poll(() => notesOf(ana)).toEqual(['Second in line']);
    expect(keys).toEqual([keys[0], keys[0]]);
    expect((await ben.get('/intros?section=requests')).items).toMatchObject([
      { message: 'Shall we talk soil?' },
    ]);
    await expect(text(page, WILL_SEND)).toBeHidden();
    await expect(text(page, 'Something was not sent.')).toBeHidden();
  });
});

test('a refused write keeps its text and the server’s reason, and a slow server shows the cache', async ({
  community,
  open,
}) => {
  const ana = await community.join('Ana Silva');
  const ben = await community.join('Ben Okoro');
  const page = await open(ana, { path: `/members/${ben.id}/connect` });
  await page.getByRole('textbox').fill('Words worth keeping');
  await page.context().setOffline(true);
  await button(page, /^Send/).click();
  await expect(text(page, WILL_SEND, { exact: true }).first()).toBeVisible();

  await community.block(ben, ana);
  const { body } = await ana.send('POST', '/requests', { toId: ben.id, message: 'Hello' });
  await page.context().setOffline(false);
  await button(page, 'Review').click();
  await expect(text(page.getByRole('dialog'), body.message)).toBeVisible();
  await expect(text(page.getByRole('dialog'), 'Words worth keeping')).toBeVisible();

  await community.join('Cleo Marsh');
  await page.goto('/directory');
  await expect.poll(() => keptIn(page, 'cache')).toContain('Cleo Marsh');
  await page.route('**/api/**', () => undefined);
  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Checking for changes' })).toBeVisible();
  await expect(text(page, 'Cleo Marsh')).toBeVisible();
});

test('a refusal that comes after the member has left its form is still shown', async ({
  community,
  open,
}) => {
  const [ana, ben] = [await community.join('Ana Silva'), await community.join('Ben Okoro')];
  const page = await open(ana, { path: `/members/${ben.id}/connect` });
  await page.getByRole('textbox').fill('Slow words');
  const held = [];
  await page.route('**/api/requests', route => held.push(route), { times: 1 });
  await button(page, /^Send/).click();
  await expect.poll(() => held.length).toBe(1);
  await button(page, 'Back').click();
  await expect(tab(page, 'Home')).toBeVisible();

  await community.block(ben, ana);
  const { body } = await ana.send('POST', '/requests', { toId: ben.id, message: 'Hello' });
  await held[0].continue();
  await expect(text(page, body.message)).toBeVisible();
});

test('a read that fails while the socket stays up is made again', async ({ community, open }) => {
  const page = await open(await community.join('Ana Silva'));
  const line = await tapSockets(page);
  await expect(tab(page, 'Home')).toBeVisible();
  await expect.poll(() => keptIn(page, 'cache')).toContain('Ana Silva');
  await page.route('**/api/**', route => route.abort());
  await page.goto('/directory');
  await expect.poll(() => line.connected).toBe(true);
  await expect(button(page, 'Try again')).toBeVisible();

  await page.unroute('**/api/**');
  await expect(async () => {
    line.ping();
    await expect(button(page, /^Ana Silva/)).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
  await expect(text(page, 'Offline. Showing what is saved.')).toBeHidden();
});

test('nothing unsent is sent or shown as the next member to sign in', async ({
  community,
  open,
}) => {
  const [ana, ben] = [await community.join('Ana Silva'), await community.join('Ben Okoro')];
  const page = await open(ana);
  await button(page, 'Notes').click();
  await expect(button(page, 'New note')).toBeVisible();
  await page.context().setOffline(true);
  await writeNote(page, 'For my eyes only');
  await expect(text(page, WILL_SEND, { exact: true }).first()).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(text(page, '1 change has not been sent.')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await page.context().setOffline(false);

  await field(page, 'E-mail address').fill(ben.email);
  await field(page, 'Password').fill(ben.password);
  await button(page, 'Sign in').click();
  await tab(page, 'Home').click();
  await button(page, 'Notes').click();
  await writeNote(page, 'His own');
  await expect.poll(() => notesOf(ben)).toEqual(['His own']);
  const { token } = await httpCaller(community).post('/sessions', ana);
  expect(await notesOf(httpCaller(community, token))).toEqual([]);
  await expect(text(page, 'For my eyes only')).toBeHidden();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`For my eyes only|${ana.email}|${ana.token}`));
});
