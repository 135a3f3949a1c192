import { button, expect, test, text } from './support/test';

const styleOf = (locator, property) =>
  locator.evaluate((element, name) => getComputedStyle(element)[name], property);

test('reading choices apply at once, before sign-in, and from the first frame of the next launch', async ({
  open,
}) => {
  const page = await open(null, { path: '/reading' });
  const sample = text(page, 'A firmware engineer');
  const choose = (group, name) =>
    page.getByRole('radiogroup', { name: group }).getByRole('radio', { name }).click();
  await expect(sample).toHaveCSS('font-size', '19px');

  await choose('Text size', '200%');
  await choose('Typeface', 'Atkinson');
  await choose('Spacing', 'Wide');
  await choose('Theme', 'Dark');
  await page.getByRole('switch', { name: 'Bolder text' }).press('Space');
  await page.getByRole('switch', { name: 'High contrast' }).click();
  await expect(sample).toHaveCSS('font-size', '38px');
  await expect(sample).toHaveCSS('line-height', '76px');
  await expect(sample).toHaveCSS('font-family', /^atkinson600/);
  await expect(sample).toHaveCSS('color', 'rgb(255, 255, 255)');

  await page.addInitScript(() => {
    new MutationObserver(() => {
      const title = document.querySelector('h1');
      if (title) globalThis.firstTitle ??= getComputedStyle(title).font;
    }).observe(document, { childList: true, subtree: true });
  });
  await page.reload();
  await expect.poll(() => page.evaluate(() => globalThis.firstTitle)).toMatch(/60px.*atkinson700/);

  await button(page, 'Reset').click();
  await expect(sample).toHaveCSS('font-size', '19px');
});

test('the browser’s font size combines with the app’s, up to 357%, and titles stop at 200%', async ({
  open,
}) => {
  const page = await open(null, { path: '/reading', reading: { size: 1.5 } });
  const devTools = await page.context().newCDPSession(page);
  const sample = text(page, 'A firmware engineer');

  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await expect(sample).toHaveCSS('font-size', '57px');
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: 48 } });
  await expect(sample).toHaveCSS('font-size', '68px');
  expect(await styleOf(page.getByRole('heading', { level: 1 }), 'fontSize')).toBe('60px');
});

test('at 200% on a small phone, a title keeps its words whole', async ({ open }) => {
  const viewport = { width: 320, height: 640 };
  const page = await open(null, { path: '/forgot-password', reading: { size: 2 }, viewport });
  const linesOfLastWord = page.getByRole('heading', { level: 1 }).evaluate(async title => {
    await document.fonts.ready;
    const word = document.createRange();
    word.selectNodeContents(title);
    word.setStart(title.firstChild, title.textContent.lastIndexOf(' ') + 1);
    return word.getClientRects().length;
  });
  expect(await linesOfLastWord).toBe(1);
});
