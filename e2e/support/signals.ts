import { button, field } from './test';

export const ownCard = page => page.getByRole('region', { name: 'Your signals' });

export const audienceOf = (page, label, audience) =>
  page.getByRole('radiogroup', { name: label }).getByRole('radio', { name: audience });

/** From my card, rewrites one signal and saves it. */
export async function rewrite(page, label, words) {
  await button(ownCard(page), new RegExp(`^${label}`)).click();
  await field(page, label).fill(words);
  await button(page, 'Save signals').click();
}

/** Everything that the app has stored on the device. */
export const onDevice = page => page.evaluate(() => JSON.stringify(localStorage));
