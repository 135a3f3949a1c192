import { range } from 'es-toolkit';

import { openChat } from '../backend/test/support/chat';
import { RESTARTABLE, tapSockets } from './support/outages';
import { button, expect, field, tab, test, text } from './support/test';

async function pairIn(community) {
  const ana = await community.join('Ana Silva');
  const ben = await community.join('Ben Okoro', { needNow: 'A firmware engineer' });
  const id = await community.connect(ana, ben);
  const stored = async () =>
    (await ana.get(`/conversations/${id}/messages?after=0`)).items.map(message => message.text);
  return { ana, ben, id, stored, path: `/messages/${id}` };
}

async function say(page, words) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send', { exact: true }).click();
}

/** The bubbles from top to bottom, as a screen reader names them, without their times. */
const bubbles = page =>
  page
    .getByTestId('bubble')
    .evaluateAll(all =>
      all
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map(bubble => bubble.ariaLabel.replace(/ \d\d:\d\d$/, '')),
    );
const expectThread = (page, lines) => expect.poll(() => bubbles(page)).toEqual(lines);

test('two members talk live, with drafts, dots, links, copying and reporting', async ({
  community,
  open,
}) => {
  const { ana, ben, stored, path } = await pairIn(community);
  const bens = await open(ben, {
    path: '/messages',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(text(bens, 'No messages yet')).toBeVisible();

  const anas = await open(ana, { path: `/messages/${ben.id}` });
  await expect(text(anas, 'A firmware engineer')).toBeVisible();
  await say(anas, 'x'.repeat(2001));
  await expect(text(anas, 'The limit is 2000 characters: cut 1.')).toBeVisible();
  await expect(field(anas, 'Message')).toHaveValue('x'.repeat(2001));

  await field(anas, 'Message').fill('Hello Ben.');
  await anas.goto(`/messages/${ben.id}?quote=needNow`);
  const quoted = 'Hello Ben.\n\nNeed right now: “A firmware engineer”\n\n';
  await expect(field(anas, 'Message')).toHaveValue(quoted);
  expect(await stored()).toEqual([]);

  const link = `${community.origin}/health`;
  const first = `<b>Try</b> ${link} or javascript:alert(1)`;
  await say(anas, first);
  await expect(field(anas, 'Message')).toHaveValue('');
  await expect(tab(bens, 'Messages, something new')).toBeVisible();
  await button(bens, /Ana Silva.*Unread.*<b>Try<\/b>/).click();
  await expect(bens.getByRole('heading', { name: 'Today' })).toBeVisible();
  await say(bens, 'Thanks');
  await expectThread(anas, [`You: ${first}`, 'Ben Okoro: Thanks']);

  const opening = bens.context().waitForEvent('page');
  await text(bens, link, { exact: true }).click();
  const opened = await opening;
  await expect(opened).toHaveURL(link);
  await opened.close();

  await button(bens, /^Ana Silva: /).press('Enter');
  await expect(button(bens, 'Open link')).toHaveCount(1);
  await button(bens, 'Copy text').click();
  await expect.poll(() => bens.evaluate(() => navigator.clipboard.readText())).toBe(first);

  await say(anas, 'One more');
  await expect(text(bens.getByRole('log'), 'One more')).toBeVisible();
  await button(bens, 'Back').click();
  await expect(button(bens, /Ana Silva.*One more/)).not.toHaveAccessibleName(/Unread/);
  await expect(tab(bens, 'Messages')).toHaveAccessibleName('Messages');

  await community.block(ben, ana);
  await expect(anas.getByRole('heading', { name: 'Former member' })).toBeVisible();
  await expect(text(anas, 'This conversation is closed.')).toBeVisible();
  await expect(field(anas, 'Message')).toBeHidden();
  await expect(text(anas, 'A firmware engineer')).toBeHidden();
  await button(anas, 'Block or report').click();
  await button(anas, /^Block Hide/).click();
  await button(anas, 'Block', { exact: true }).click();
  await expect.poll(async () => (await ana.get('/blocks')).items).toMatchObject([{ id: ben.id }]);

  await button(bens, 'Blocked member').click();
  await button(bens, 'Report this member').click();
  await expect(bens).toHaveURL(`/report?memberId=${ana.id}`);
  await button(bens, 'Back').click();
  await button(bens, 'Blocked member: One more').click();
  await button(bens, 'Report message').click();
  await expect(bens).toHaveURL(/\/report\?messageId=/);

  await ben.delete('/me', { password: ben.password });
  await anas.goto(path);
  await button(anas, 'Report their last message').click();
  await expect(anas.getByRole('heading', { name: 'Report a message' })).toBeVisible();
});

test('a long thread opens at its end, follows new messages and pages back to its start', async ({
  community,
  open,
}) => {
  const { ana, ben, path } = await pairIn(community);
  const bens = await openChat(community, ben, ana);
  await Promise.all(range(1, 121).map(n => bens.say(`Line ${n}.`)));
  const page = await open(ana, { path });
  const line = n => text(page.getByRole('log'), `Line ${n}.`);
  await expect(line(120)).toBeInViewport();
  await bens.say('Line 121.');
  await expect(line(121)).toBeInViewport();

  const seen = new Set();
  await page.getByRole('log').hover();
  await expect(async () => {
    for (const bubble of await bubbles(page)) seen.add(bubble);
    await page.mouse.wheel(0, -500);
    await expect(text(page, 'A firmware engineer')).toBeInViewport({ timeout: 1 });
  }).toPass({ intervals: [50] });
  await expect(line(1)).toBeVisible();
  expect(seen).toContain('Ben Okoro: Line 60.');

  await say(page, 'Line 122.');
  await expect(line(122)).toBeInViewport();
});

test.describe('on a bad line', () => {
  test.use(RESTARTABLE);

  test('nothing is lost, doubled or sent unasked', async ({ community, open }) => {
    const { ana, ben, path, stored } = await pairIn(community);
    const page = await open(ana, { path });
    const line = await tapSockets(page);
    await page.reload();
    const thread = [];
    const expectNext = (...lines) => (thread.push(...lines), expectThread(page, thread));

    await test.step('a lost acknowledgement, then Retry, makes one message', async () => {
      await say(page, 'ok');
      await expectNext('You: ok');
      // Hidden from her, the history cannot tell her that it arrived.
      await page.route('**/messages?*', route => route.abort());
      line.deaf = true;
      await say(page, 'ok');
      await expect.poll(stored).toEqual(['ok', 'ok']);
      line.deaf = false;
      await line.cut();
      await button(page, 'Retry').click();
      await expect(text(page, 'Not sent')).toBeHidden();
      await expectNext('You: ok');
      expect(await stored()).toEqual(['ok', 'ok']);
      await page.unroute('**/messages?*');
    });

    await test.step('three messages sent while her socket is down arrive in order', async () => {
      line.down = true;
      await line.cut();
      const bens = await openChat(community, ben, ana);
      for (const words of ['One', 'Two', 'Three']) await bens.say(words);
      line.down = false;
      await expectNext('Ben Okoro: One', 'Ben Okoro: Two', 'Ben Okoro: Three');
    });

    await test.step('after a server restart, a failed message waits for Retry', async () => {
      await community.stop();
      await say(page, 'Anyone there?');
      await expect(button(page, 'Retry')).toBeVisible();
      await expect(text(page, 'Will send when online')).toBeHidden();
      // By then her first token has long expired.
      community.advance(3_600_000);
      await community.start();

      await (await openChat(community, ben, ana)).say('Back again');
      await expectNext('Ben Okoro: Back again', 'You: Anyone there?');
      await page.reload();
      await expectThread(page, thread);
      expect(await stored()).not.toContain('Anyone there?');
      await button(page, 'Retry').click();
      await expect.poll(stored).toContain('Anyone there?');
      await expectThread(page, thread);
    });

    await test.step('so does one written with the network cut', async () => {
      await page.context().setOffline(true);
      await line.cut();
      await say(page, 'From a tunnel');
      await expect(button(page, 'Retry')).toBeVisible();
      await page.context().setOffline(false);
      await (await openChat(community, ben, ana)).say('Still here');
      await expectNext('Ben Okoro: Still here', 'You: From a tunnel');
      await button(page, 'Discard').click();
      await button(page.getByRole('dialog'), 'Discard').click();
      await expectThread(page, thread.slice(0, -1));
      expect(await stored()).not.toContain('From a tunnel');
    });
  });
});
