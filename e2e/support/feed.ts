import { clamp } from 'es-toolkit';

import { expect } from './test';

export const homeList = page => page.getByTestId('home-list');
export const entryBy = (page, name) =>
  page.getByRole('article', { name: new RegExp(`^${name}\\.`) });

const scrollBy = (page, distance) =>
  homeList(page).evaluate((list, top) => {
    list.dispatchEvent(new WheelEvent('wheel', { bubbles: true, deltaY: top }));
    list.scrollBy({ top });
    return new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done)));
  }, distance);

/** The authors of the entries that are drawn, from the top down. */
export const drawnAuthors = page =>
  page
    .getByRole('article')
    .evaluateAll(entries =>
      entries
        .sort((one, other) => one.getBoundingClientRect().top - other.getBoundingClientRect().top)
        .map(entry => entry.ariaLabel.split('.')[0]),
    );

/** How far below the top of the screen something stands, or null when it is not drawn. */
export const topOf = locator =>
  locator.evaluateAll(([found]) => (found ? Math.round(found.getBoundingClientRect().top) : null));

export const expectTopAt = (locator, top) =>
  expect
    .poll(async () => Math.abs(((await topOf(locator)) ?? Infinity) - top))
    .toBeLessThanOrEqual(2);

/** Scrolls until `target` stands at `top`, and returns the authors passed on the way. */
export async function scrollUntil(page, target, { top = 200, step = 700 } = {}) {
  const passed = new Set();
  await expect
    .poll(
      async () => {
        for (const name of await drawnAuthors(page)) passed.add(name);
        const at = await topOf(target);
        const before = await homeList(page).evaluate(list => list.scrollTop);
        await scrollBy(page, at === null ? step : clamp(at - top, -Math.abs(step), Math.abs(step)));
        const after = await homeList(page).evaluate(list => list.scrollTop);
        return at !== null && Math.abs(after - before) <= 1;
      },
      { intervals: [10], timeout: 120_000 },
    )
    .toBe(true);
  return passed;
}

export const stored = (page, key) => page.evaluate(name => localStorage.getItem(name) ?? '', key);

/** Waits until the device has saved the reader's place, with the rows around it. */
export async function expectPlaceSaved(page) {
  await expect
    .poll(async () => {
      const { place } = JSON.parse((await stored(page, 'feedBookmark')) || '{"state":{}}').state;
      const { queries } = JSON.parse(await stored(page, 'cache')).clientState;
      const kept = queries.find(({ queryKey }) => queryKey.includes('surroundings'));
      const entry = kept?.state.data.pages
        .flatMap(({ items }) => items)
        .find(({ id }) => id === place?.key);
      return entry && Math.abs((await topOf(entryBy(page, entry.author.name))) + place.offset);
    })
    .toBeLessThanOrEqual(2);
}
