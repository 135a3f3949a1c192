import { button, expect, field, text } from '../../support/test';

const submitEmpty = label => ({
  async act(page) {
    await button(page, label, { exact: true }).click();
    await expect(page.getByRole('alert').first()).toBeVisible();
  },
});

export const visits = {
  'SignIn: with errors': submitEmpty('Sign in'),
  SignUp: {
    params: ({ invite }) => ({ code: invite.code }),
    act: page => expect(text(page, 'vouched for you')).toBeVisible(),
  },
  'SignUp: as a member': {
    as: 'me',
    params: ({ invite }) => ({ code: invite.code }),
    act: page => expect(text(page, 'left unused')).toBeVisible(),
  },
  ForgotPassword: {
    async act(page) {
      await field(page, 'E-mail address').fill(`${crypto.randomUUID()}@example.com`);
      await button(page, 'Get a reset link').click();
      await expect(text(page, 'does not send e-mail')).toBeVisible();
    },
  },
  ResetPassword: { params: () => ({ token: 'a-token' }), ...submitEmpty('Save and sign in') },
};
