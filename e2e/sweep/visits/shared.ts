import { button, expect, text } from '../../support/test';
import { longest } from '../world';

/** Puts writes in the queue, as another browser tab would. */
const fillQueue = (page, state) =>
  page.evaluate(queue => {
    localStorage.setItem('queue', JSON.stringify({ state: queue, version: 0 }));
    dispatchEvent(new StorageEvent('storage', { key: 'queue' }));
  }, state);

const write = {
  key: 'a',
  method: 'POST',
  path: '/requests',
  input: {},
  label: longest(70),
  text: longest(300),
};
const refused = [{ ...write, problem: { code: 'refused', message: longest(100) } }];

export const visits = {
  'Directory: with a waiting write': {
    async act(page) {
      await page.waitForFunction(() => localStorage.getItem('cache')?.includes('"/me"'));
      await page.route('**/api/**', route => route.abort());
      await fillQueue(page, { waiting: [write], refused: [] });
      await page.reload();
      await expect(text(page, 'Will send when online')).toBeVisible();
    },
  },
  'Directory: reviewing a refused write': {
    async act(page) {
      await fillQueue(page, { waiting: [], refused });
      await button(page, 'Review').click();
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
};
