import { button, field, text } from '../../support/test';
import { longest } from '../world';

export const visits = {
  'Onboarding: errors': {
    async act(page) {
      await field(page, 'Name').fill(longest(61));
      await button(page, 'Finish profile').click();
      await text(page, 'Enter a headline').waitFor();
    },
  },
  'SignalEditor: edited': {
    async act(page) {
      await field(page, 'Working on').fill(longest(141));
      await button(page, 'Examples: Working on').click();
      await button(page, 'Save signals').click();
      await text(page, 'is too long').waitFor();
    },
  },
  'SignalEditor: clash': {
    async act(page) {
      // The shared world must not change, so this device alone hears of the other's edit.
      await field(page, 'Working on').fill('Typed here');
      await page.route('**/api/me', async route => {
        const json = await (await route.fetch()).json();
        json.signals.workingOn.text = longest(140, { start: 'Elsewhere ' });
        await route.fulfill({ json });
      });
      await page.reload();
      await button(page, 'Keep mine').waitFor();
    },
  },
  'SignalEditor: preview': { act: page => button(page, 'Preview').click() },
  'NeedMet: thanking': {
    async act(page) {
      await page.route('**/api/me/signals', () => undefined);
      await field(page, 'Need right now').fill('The next need');
      await button(page, 'Save next need').click();
      await button(page, 'Not now').waitFor();
    },
  },
};
