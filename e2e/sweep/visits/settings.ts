import { button, expect } from '../../support/test';

export const visits = {
  'Profile: signing out': {
    async act(page) {
      await button(page, 'Sign out').click();
      await expect(page.getByRole('dialog')).toBeVisible();
    },
  },
};
