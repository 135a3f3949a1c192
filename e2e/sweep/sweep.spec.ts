import { startCommunity } from '../../backend/test/support/community';
import { expect, test as base } from '../support/test';
import { applySetting, axeFaults, eachPart, layoutFaults, SETTINGS } from './readability';
import { VISITS } from './visitList';
import { buildWorld } from './world';

/** A folder for a picture of everything inspected. */
const PICTURES = process.env.SWEEP_PICTURES;

const test = base.extend({
  world: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const community = await startCommunity();
      await use({ community, ...(await buildWorld(community)) });
      await community.close();
    },
    { scope: 'worker' },
  ],
  community: ({ world }, use) => use(world.community),
});

for (const { name, title, sheet, as, address, act } of VISITS) {
  test(`${name} is readable`, async ({ world, open }) => {
    const page = await open(as && world[as], { path: address(world) });
    await expect(page).toHaveTitle(`${title} · Intro Network`);
    await expect(
      sheet ? page.getByRole('dialog') : page.getByRole('heading').first(),
    ).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await act?.(page, world);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await expect(page.getByText('Something went wrong')).toHaveCount(0);

    const devTools = await page.context().newCDPSession(page);
    for (const setting of SETTINGS) {
      const label = `${setting.width}-${Math.round(setting.size * 100)}-${setting.colorScheme}`;
      await applySetting(page, devTools, setting);
      await eachPart(page, async part => {
        const clean = expect.configure({ soft: true, timeout: 5000 });
        await clean.poll(() => layoutFaults(page), `${label}, scrolled to ${part}`).toEqual([]);
        if (PICTURES)
          await page.screenshot({
            path: `${PICTURES}/${name.replace(/\W+/g, '-')}_${label}_${part * 2}.png`,
          });
        if (setting.axe && part === 0) expect.soft(await axeFaults(page), label).toEqual([]);
      });
    }
  });
}

test('the sweep fails on each kind of fault', async ({ open }) => {
  const page = await open(null, { path: '/reading' });
  await page.getByRole('heading', { name: 'Sample' }).evaluate(heading => {
    heading.insertAdjacentHTML(
      'afterend',
      `<p style="height: 8px; overflow: hidden">Cut</p>
       <div><p style="margin: 0">Under</p><p style="margin: -18px 0 0">Over</p></div>
       <p style="font-size: 12px; color: #777">Tiny</p>
       <button style="height: 30px; font-size: 16px">Small</button>
       <div style="width: 900px; flex: none">Wide</div>`,
    );
  });
  const found = [...(await layoutFaults(page)), ...(await axeFaults(page))].join('\n');
  for (const fault of [
    'Clipped text: “Cut”',
    'Overlapping “Over”: “Under”',
    'Text under 14: “Tiny”',
    'Target under 48: “Small”',
    'Sideways scrolling',
    'axe color-contrast',
  ]) {
    expect(found).toContain(fault);
  }
});
