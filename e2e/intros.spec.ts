import { joinMany, joinTrio, sectionOf } from '../backend/test/support/introductions';
import { card } from './support/journey';
import { button, expect, field, tab, test, text } from './support/test';

const reasonField = page => field(page, 'Why they should meet (optional)');
const section = (page, name) => page.getByRole('region', { name });

test('“I know someone” finds a connection by name or shared words, and sends an intro in three taps', async ({
  community,
  open,
}) => {
  const me = await community.join('Cleo');
  const ana = await community.join('Ana', {
    needNow: 'A firmware engineer',
    workingOn: { text: 'A secret merger', audience: 'connections' },
  });
  const others = await Promise.all([
    community.join('Zoe', { openTo: 'Firmware reviews' }),
    community.join('Émile'),
    community.join('Bríd', { workingOn: 'Engineering a kiln' }),
    community.join('Ángel'),
  ]);
  const [zoe, , brid, angel] = others;
  for (const other of [ana, ...others]) await community.connect(me, other);
  await community.connect(ana, angel);

  const page = await open(me, { path: `/members/${ana.id}` });
  const rows = button(page, /^(Ana|Ángel|Bríd|Émile|Zoe)/);
  await button(page, 'I know someone: Ana, Need right now').click();
  await expect(text(page, 'A firmware engineer')).toBeVisible();
  await expect(rows).toContainText(['Ángel', 'Bríd', 'Émile', 'Zoe']);
  await expect(rows.first()).toContainText('Already connected to Ana');
  await expect(rows.first()).toBeDisabled();
  await button(page, /^Zoe/).click();
  await expect(reasonField(page)).toHaveValue('Ana needs: “A firmware engineer”');
  await button(page, 'Send intro').click();
  await expect(text(page, 'Intro sent to Ana and Zoe.')).toBeVisible();
  expect(await sectionOf(zoe, 'awaiting')).toMatchObject([
    { reason: 'Ana needs: “A firmware engineer”' },
  ]);

  await button(page, 'I know someone: Ana, Need right now').click();
  await page.getByRole('checkbox', { name: 'Shares words' }).click();
  await expect(rows).toHaveCount(2);
  await expect(button(page, /^Bríd/).getByTestId('marked')).toHaveText(['Engineering']);
  await expect(button(page, /^Zoe/).getByTestId('marked')).toHaveText(['Firmware']);
  await field(page, 'Search your connections').fill('brid');
  await expect(rows).toHaveCount(1);
  await button(page, /^Bríd/).click();
  await expect(reasonField(page)).toHaveValue(/firmware/);

  // Narrowing the signal takes its quotation back, and a private signal is never quoted.
  await ana.patch('/me/signals', { needNow: { audience: 'connections' } });
  await expect(reasonField(page)).toHaveValue('');
  await page.goto(`/intros/new?personId=${ana.id}&signal=workingOn`);
  await button(page, /^Bríd/).click();
  await expect(text(page, 'connections only, so it is not quoted')).toBeVisible();
  await button(page, 'Send intro').click();
  await expect.poll(() => sectionOf(brid, 'awaiting')).toMatchObject([{ reason: '' }]);
});

test('an intro is made offline from the feed, quoting a right-to-left need in isolation', async ({
  community,
  open,
}) => {
  const need = 'مهندس LoRa!';
  const [me, ana, ben, zoe] = [
    await community.join('Cleo'),
    await community.join('Ana', { needNow: need }),
    await community.join('Ben'),
    await community.join('Zoe', { openTo: 'LoRa reviews' }),
  ];
  for (const other of [ana, ben, zoe]) await community.connect(me, other);
  const page = await open(me, { viewport: { width: 390, height: 4000 } });
  const offer = button(page, 'I know someone: Ana');
  const rows = button(page, /^(Ben|Zoe)/);
  await expect(offer).toBeVisible();
  await page.waitForFunction(() => localStorage.cache?.includes('"/connections"'));

  await page.context().setOffline(true);
  await offer.click();
  await expect(rows).toContainText(['Ben', 'Zoe']);
  await field(page, 'Search your connections').fill('be');
  await expect(rows).toHaveText([/Ben/]);
  await button(page, 'Clear search').click();
  await page.getByRole('checkbox', { name: 'Shares words' }).click();
  await expect(rows).toHaveText([/Zoe/]);
  await rows.click();
  await button(page, 'Send intro').click();
  await expect(text(page, 'Will send when online')).toBeVisible();

  await page.context().setOffline(false);
  await expect
    .poll(() => sectionOf(zoe, 'awaiting'))
    .toMatchObject([{ reason: `Ana needs: “\u2068${need}\u2069”` }]);
  await button(page, 'I can help: Ana').click();
  await expect(field(page, 'Message')).toHaveValue(`Need right now: “\u2068${need}\u2069”\n\n`);
});

test('the request composer keeps its text, queues offline, and gives way to a crossing request', async ({
  community,
  open,
}) => {
  const [ana, ben, cleo] = await Promise.all(
    ['Ana', 'Ben', 'Cleo'].map(name => community.join(name)),
  );
  const page = await open(ana, { path: `/members/${ben.id}/connect` });
  const message = field(page, 'Your message');
  await expect(text(page, '10 of 10 requests left')).toBeVisible();

  await message.fill('x'.repeat(301));
  await button(page, 'Send request').click();
  await expect(text(page, 'The limit is 300 characters')).toBeVisible();
  await message.fill('Hello Ben');
  await button(page, 'Back').click();
  await tab(page, 'Intros').click();
  await expect(text(page, 'Nothing sent.')).toBeVisible();
  await tab(page, 'Directory').click();
  await button(page, /^Ben/).click();
  await button(page, 'Ask to connect').click();
  await expect(message).toHaveValue('Hello Ben');

  await page.context().setOffline(true);
  await button(page, 'Send request').click();
  await expect(message).toBeHidden();
  await button(page, 'Back').click();
  await tab(page, 'Intros').click();
  await expect(section(page, 'Sent')).toContainText('Waiting to be sent');
  await page.context().setOffline(false);
  await button(card(page, 'Request to Ben'), 'Withdraw').click();
  await button(page, 'Withdraw request').click();
  await expect(card(page, 'Request to Ben')).toContainText('Withdrawn');

  await page.goto(`/members/${cleo.id}/connect`);
  await message.fill('Hello Cleo');
  await cleo.post('/requests', { toId: ana.id, message: 'Hello Ana' });
  await expect(text(page, 'Cleo has already asked to connect with you.')).toBeVisible();
  await button(card(page, 'Request from Cleo'), 'Accept').click();
  await expect(button(page, 'Message: Cleo')).toBeVisible();
});

test('an ask goes to the chosen mutual, and Home shows the three newest things to answer', async ({
  community,
  open,
}) => {
  const { ana, ben } = await joinTrio(community);
  const dev = await community.join('Dev');
  for (const party of [ana, ben]) await community.connect(dev, party);
  for (const sender of await joinMany(community, 3)) {
    await sender.post('/requests', { toId: dev.id });
    community.advance(1000);
  }
  const devPage = await open(dev);
  const cards = card(devPage, /^(Request|Intro) /);
  await expect(cards).toHaveCount(3);
  await expect(button(devPage, 'See all')).toHaveCount(0);

  const anaPage = await open(ana, { path: `/members/${ben.id}/ask` });
  await anaPage.getByRole('radio', { name: 'Dev' }).click();
  await button(anaPage, 'Ask Dev').click();
  await expect(text(anaPage, 'Say why you would like to meet.', { exact: true })).toBeVisible();
  await field(anaPage, 'Your note').fill('Ben knows kilns.');
  await button(anaPage, 'Ask Dev').click();

  await expect(cards).toContainText(['Asks you for an intro', 'Member 2', 'Member 1']);
  await button(cards.first(), 'Ana', { expanded: false }).click();
  await expect(cards.first()).toContainText('Ben knows kilns.');
  await expect(button(devPage, 'See all')).toBeVisible();
  await button(cards.first(), 'Decline').click();
  await button(devPage, 'Decline intro').click();
  await expect(cards).toContainText(['Member 2', 'Member 1', 'Member 0']);

  await tab(anaPage, 'Intros').click();
  await expect(section(anaPage, 'Sent')).toContainText('This introduction didn’t go ahead.');
});
