import { button, expect, field, test, text } from './support/test';

const SEARCH = 'Search names and signals';

/** The section headings and names on screen, from top to bottom. */
const listed = (page, names) =>
  text(page, new RegExp(`^(Premium members|Members|${names.join('|')})$`)).evaluateAll(found =>
    found
      .map(element => [element.getBoundingClientRect().top, element.textContent])
      .sort(([one], [other]) => one - other)
      .map(([, words]) => words),
  );

test('the Directory is ordered, searched, narrowed and highlighted, online and off', async ({
  community,
  open,
}) => {
  const zoe = await community.join('Zoe', { workingOn: 'Firmware for e-ferries' });
  const emile = await community.join('Émile');
  await community.join('Ángel', { openTo: { text: 'Firmware jobs', audience: 'connections' } });
  await community.grantPremium(await community.join('Bríd', { needNow: 'A firmware engineer' }));
  await emile.put('/me/availability', { until: new Date(Date.now() + 3_600_000).toISOString() });

  const page = await open(zoe, { path: '/directory', viewport: { width: 390, height: 1200 } });
  const shows = (...rows) =>
    expect.poll(() => listed(page, ['Zoe', 'Émile', 'Ángel', 'Bríd'])).toEqual(rows);
  const marked = page.getByTestId('marked').filter({ visible: true });
  await shows('Premium members', 'Bríd', 'Members', 'Ángel', 'Émile', 'Zoe');

  await field(page, SEARCH).fill(' BRID');
  await shows('Premium members', 'Bríd');
  await expect(marked).toHaveText(['Bríd']);

  await field(page, SEARCH).fill('eferr');
  await shows('Members', 'Zoe');
  await expect(marked).toHaveText(['e-ferries']);

  await field(page, SEARCH).fill('firm');
  await shows('Premium members', 'Bríd', 'Members', 'Zoe');
  await page.getByRole('checkbox', { name: 'Need right now' }).click();
  await shows('Premium members', 'Bríd');
  await expect(text(page, 'A firmware engineer').getByTestId('marked')).toHaveText('firmware');

  await field(page, SEARCH).fill('x'.repeat(101));
  await expect(text(page, 'The search is too long')).toBeVisible();
  await field(page, SEARCH).fill('zebra');
  await button(page, 'Show everyone').click();
  await page.getByRole('checkbox', { name: 'Available now' }).click();
  await shows('Members', 'Émile');

  await page.getByRole('checkbox', { name: 'Available now' }).click();
  await page.context().setOffline(true);
  await field(page, SEARCH).fill('angel');
  await expect(text(page, 'only the members saved on this device')).toBeVisible();
  await shows('Members', 'Ángel');
});

test('a profile offers the actions of each relationship, as it changes', async ({
  community,
  open,
}) => {
  const [ana, cleo] = [await community.join('Ana'), await community.join('Cleo')];
  const ben = await community.join('Ben', {
    openTo: { text: 'A new job', audience: 'connections' },
  });
  for (const person of [ana, ben]) await community.connect(person, cleo);

  const page = await open(ana, { path: '/directory' });
  await button(page, 'Ben').click();
  await expect(button(page, 'Ask to connect')).toBeVisible();
  await expect(button(page, 'Ask Cleo to introduce')).toBeVisible();
  await expect(button(page, 'Cleo', { exact: true })).toBeVisible();
  await expect(text(page, 'Premium members can see who has visited')).toBeVisible();
  await expect(button(page, /^(Message|I can help)/)).toHaveCount(0);
  await expect(text(page, 'A new job')).toHaveCount(0);

  await ben.post('/requests', { toId: ana.id, message: 'We met at the fair.' });
  await expect(text(page, 'We met at the fair.')).toBeVisible();
  await button(page, 'Answer request').click();
  await button(page, 'Accept').click();
  await expect.poll(() => ana.get(`/members/${ben.id}`)).toMatchObject({ connected: true });

  await page.goto(`/members/${ben.id}`);
  await expect(button(page, 'Message', { exact: true })).toBeVisible();
  await expect(button(page, 'Introduce to…')).toBeVisible();
  await expect(button(page, 'I know someone')).toHaveCount(3);
  await expect(text(page, 'A new job')).toBeVisible();

  await community.block(ben, ana);
  await expect(text(page, 'That member is not available.')).toBeVisible();
  await expect(text(page, 'A new job')).toHaveCount(0);
});
