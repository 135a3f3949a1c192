import AxeBuilder from '@axe-core/playwright';

import { inspectLayout, scrollFront, stillness } from './inspect';

const USUAL = { typeface: 'inter', spacing: 'normal', bolder: false, highContrast: false };
const ALL_AIDS = { typeface: 'atkinson', spacing: 'wide', bolder: true, highContrast: true };

/** Both widths, all three sizes and both themes. Each size meets the narrow width. */
export const SETTINGS = [
  { width: 390, height: 844, size: 1, colorScheme: 'light', axe: true },
  { width: 320, height: 640, size: 1, colorScheme: 'dark', axe: true },
  { width: 320, height: 640, size: 2, colorScheme: 'light' },
  { width: 390, height: 844, size: 2, colorScheme: 'dark', reading: ALL_AIDS },
  { width: 320, height: 640, size: 3.57, colorScheme: 'dark' },
];

export async function applySetting(
  page,
  devTools,
  { width, height, size, colorScheme, reading = USUAL },
) {
  await page.setViewportSize({ width, height });
  await page.emulateMedia({ colorScheme });
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: Math.round(16 * size) } });
  // The app follows choices made in another tab.
  await page.evaluate(state => {
    localStorage.setItem('reading', JSON.stringify({ state, version: 0 }));
    dispatchEvent(new StorageEvent('storage', { key: 'reading' }));
  }, reading);
  await page.waitForFunction(
    family =>
      getComputedStyle(
        document.querySelector('[role=main] [dir]:not([aria-hidden])'),
      ).fontFamily.includes(family),
    reading.typeface,
  );
}

export async function layoutFaults(page) {
  await page.evaluate(stillness);
  return page.evaluate(inspectLayout);
}

export async function axeFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ rules: { 'color-contrast-enhanced': { enabled: true } } })
    .withTags(['wcag2a', 'wcag2aa', 'wcag2aaa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `axe ${id}: ${html.slice(0, 200)}`),
  );
}

/** Lists draw only the rows near the screen, so the top, the middle and the end are each inspected. */
export async function eachPart(page, inspect) {
  for (const part of [0, 0.5, 1]) {
    const scrolls = await page.evaluate(scrollFront, part);
    await inspect(part);
    if (!scrolls) return;
  }
}
