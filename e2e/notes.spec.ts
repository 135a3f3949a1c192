import { notes } from '../backend/src/platform/tables/notes';
import { curatedEvent } from '../backend/test/support/events';
import { button, expect, field, test, text } from './support/test';

const notesOf = async person => (await person.get('/notes')).items;
const row = (page, words) => button(page, words).filter({ visible: true });

async function edit(page, from, to) {
  await row(page, from).click();
  await field(page, 'Discussed').fill(to);
  await button(page, 'Save note').click();
}

/** Cuts the page off from the API while it can still be reloaded. Returns what reconnects it. */
async function cutOff(page) {
  await page.route('**/api/**', route => route.abort());
  return () => page.unroute('**/api/**');
}

test('notes are written, edited, searched and deleted offline, and edits merge', async ({
  community,
  open,
}) => {
  const [ana, brid] = [await community.join('Ana'), await community.join('Bríd Ní Cheallaigh')];
  await community.connect(ana, brid);
  // The title is longer than a note's "Met at" may be.
  const event = await curatedEvent(community, { title: 'Builders’ Night'.padEnd(120, ' again') });
  await ana.put(`${event.path}/rsvp`);
  await ana.post('/notes', { discussed: 'An old idea' });
  const page = await open(ana, { path: '/notes' });
  await expect(row(page, 'An old idea')).toBeVisible();

  await button(page, 'New note').click();
  await button(page, 'Save note').click();
  await expect(page.getByRole('alert')).toContainText('Write where you met');
  await field(page, 'Person (optional)').fill('brid');
  await expect(row(page, 'Bríd')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Builders’ Night' }).click();
  await expect(text(page, 'Write where you met')).toBeHidden();

  await page.context().setOffline(true);
  await row(page, 'Bríd').click();
  await field(page, 'Discussed').fill('Kelp film');
  await button(page, 'Back').click();
  await button(page, 'New note').click();
  await expect(field(page, 'Discussed')).toHaveValue('Kelp film');
  await button(page, 'Save note').click();
  await expect(text(page, 'Will send when online')).toBeVisible();
  await edit(page, 'Kelp film', 'Kelp film for salad');
  await edit(page, 'Kelp film for salad', 'Kelp film for the café');

  await field(page, 'Search notes').fill('brid CAFE');
  await expect(row(page, 'An old idea')).toBeHidden();
  await expect(row(page, 'Kelp film for the café')).toContainText('Not sent yet');
  await button(page, 'Clear search').click();

  await row(page, 'An old idea').click();
  await button(page, 'Delete note').click();
  await button(page.getByRole('dialog'), 'Delete note').click();
  await expect(row(page, 'Kelp film')).toBeVisible();
  await expect(row(page, 'An old idea')).toBeHidden();

  const reconnect = await cutOff(page);
  await page.context().setOffline(false);
  await page.reload();
  await expect(row(page, 'Kelp film for the café')).toContainText('Bríd');
  await reconnect();
  await page.reload();
  await expect
    .poll(() => notesOf(ana))
    .toMatchObject([
      {
        subjectUserId: brid.id,
        metAt: expect.stringMatching(/^Builders’ Night.*…$/),
        discussed: 'Kelp film for the café',
      },
    ]);
  // The first save had been tried, so it went as it was. The two edits went as one.
  expect((await notesOf(ana))[0].version).toBeLessThanOrEqual(2);
  await expect(row(page, 'Kelp film')).not.toContainText('Not sent yet');
});

test('a lost reply makes one note, and a stale edit lets the member choose', async ({
  community,
  open,
}) => {
  const ana = await community.join('Ana');
  const page = await open(ana, { path: '/notes' });
  const loseReply = async route => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/api/notes/*', loseReply, { times: 1 });
  await button(page, 'Write a note').click();
  await field(page, 'Discussed').fill('First');
  await button(page, 'Save note').click();
  await edit(page, 'First', 'Second');
  await expect.poll(() => notesOf(ana)).toMatchObject([{ discussed: 'Second', version: 2 }]);
  await expect(row(page, 'Second')).not.toContainText('Not sent yet');

  async function editElsewhere(discussed, subjectUserId = null) {
    const [{ id, version }] = await notesOf(ana);
    const blank = { subjectUserId, metAt: '', followUps: '' };
    await ana.put(`/notes/${id}`, { ...blank, discussed, version });
  }

  await row(page, 'Second').click();
  await field(page, 'Discussed').fill('Typed here');
  await editElsewhere('Typed there');
  await button(page, 'Save note').click();
  await expect(text(page, 'This note was also changed on another device.')).toBeVisible();
  await button(page, 'Keep this text').click();
  await expect.poll(() => notesOf(ana)).toMatchObject([{ discussed: 'Typed here' }]);
  await expect(row(page, 'Typed here')).not.toContainText('Not sent yet');

  await page.context().setOffline(true);
  await edit(page, 'Typed here', 'On the train');
  await expect(text(page, 'Will send when online')).toBeVisible();
  await editElsewhere('At the desk');
  await page.context().setOffline(false);
  await button(page, 'Review').click();
  await button(page.getByRole('dialog'), 'Choose which to keep').click();
  await expect(text(page, 'At the desk')).toBeVisible();
  await button(page, 'Keep both').click();
  await expect(button(page, 'Review')).toBeHidden();
  await expect
    .poll(() => notesOf(ana))
    .toMatchObject([{ discussed: 'On the train' }, { discussed: 'At the desk' }]);

  await test.step('a person named elsewhere is not overwritten unasked', async () => {
    const ben = await community.join('Ben Okoro');
    await expect(row(page, 'On the train')).not.toContainText('Not sent yet');
    await row(page, 'On the train').click();
    await field(page, 'Discussed').fill('On the tram');
    await editElsewhere('On the train', ben.id);
    // Once the device has the new version, the server would accept a save over it.
    await page.waitForFunction(id => {
      const shelves = Object.keys(localStorage).filter(key => key.startsWith('notes-'));
      return shelves.some(key => localStorage[key].includes(id));
    }, ben.id);
    await button(page, 'Save note').click();
    await expect(text(page, 'This note was also changed on another device.')).toBeVisible();
    await button(page, 'Keep the other text').click();
    await expect(row(page, 'On the train')).toContainText('Ben Okoro');
  });
});

test('a queued note is neither sent nor shown as the next member on the device', async ({
  community,
  open,
}) => {
  const [ana, ben] = [await community.join('Ana'), await community.join('Ben')];
  await ana.post('/notes', { discussed: 'Secret, sent' });
  const page = await open(ana);
  await button(page, 'Notes').click();
  await expect(row(page, 'Secret, sent')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'New note').click();
  await field(page, 'Discussed').fill('Secret, queued');
  await button(page, 'Save note').click();
  await expect(row(page, 'Secret, queued')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();

  await page.context().setOffline(false);
  await field(page, 'E-mail address').fill(ben.email);
  await page.getByLabel('Password', { exact: true }).fill(ben.password);
  await button(page, 'Sign in').click();
  await button(page, 'Notes').click();
  await expect(button(page, 'Write a note')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Secret');
  expect(await notesOf(ben)).toEqual([]);
});

test('2,000 notes are all kept on the device, and can be searched after a restart', async ({
  community,
  open,
}) => {
  const ana = await community.join('Ana');
  const { db, now } = community.platform.read();
  await db.insert(notes).values(
    Array.from({ length: 2000 }, (_, number) => ({
      ownerId: ana.id,
      metAt: `Stand s${number}x`,
      discussed: 'Pricing, hiring and a pilot that might start in the spring. '.repeat(4),
      followUps: 'Send the deck.',
      createdAt: now,
      updatedAt: now,
    })),
  );
  const page = await open(ana, { path: '/notes' });
  await expect(field(page, 'Search notes')).toBeVisible();

  await cutOff(page);
  await page.reload();
  await field(page, 'Search notes').fill('s1999x');
  await expect(row(page, 'Stand')).toHaveText([/s1999x/]);
});
