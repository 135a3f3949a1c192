import { button } from '../../support/test';

export const visits = {
  'NetworkingMode: custom time': {
    async act(page) {
      await page.getByRole('radio', { name: 'Custom time' }).click();
      await button(page, 'Turn on').click();
    },
  },
};
