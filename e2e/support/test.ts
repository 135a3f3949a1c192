import { test as base, expect } from '@playwright/test';

import { startCommunity } from '../../backend/test/support/community';
import { openDevice } from './devices';

export { expect };

export const test = base.extend({
  /** The server's settings: `test.use({ variables: { BILLING: 'off' } })`. */
  variables: [{}, { option: true }],

  /** The real server, with an empty database for each test. */
  async community({ variables }, use) {
    const community = await startCommunity(variables);
    await use(community);
    await community.close();
  },

  /** `open(person, { path, reading, ...contextOptions })` gives that person a phone of their own. */
  async open({ browser, community }, use) {
    const faults = [];
    const pages = [];
    await use(async (person, options) => {
      pages.push(await openDevice({ browser, community, faults }, person, options));
      return pages.at(-1);
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(faults).toEqual([]);
  },
});

// Screens beneath the one in front stay in the page, so these look only at what is visible.
export const text = (within, words, options) =>
  within.getByText(words, options).filter({ visible: true });
export const button = (within, name, options) => within.getByRole('button', { name, ...options });
export const field = (within, name) => within.getByRole('textbox', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name });

export const hapticTaps = page => page.evaluate(() => globalThis.hapticTaps);
