import * as z from 'zod';

import { byId, done, recordId } from './common';
import { endpoint } from './endpoint';
import { PASSWORD_LENGTH } from './limits';
import { ownProfile } from './members';
import { storableString } from './text';

/** Without the unseen marks that come with pasted text, or the wide forms of East Asian keyboards. */
export const plainTyping = (typed: string) => typed.replace(/\p{Cf}/gu, '').normalize('NFKC');

export const emailAddress = storableString('The e-mail address')
  .overwrite(plainTyping)
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long.')
  .regex(
    /^[^\s@"<>,;:()]+@[^\s@"<>,;:().]+(\.[^\s@"<>,;:().]+)+$/,
    'Enter an e-mail address, such as name@example.com.',
  );

const password = storableString('The password')
  .max(PASSWORD_LENGTH.max, `Use at most ${PASSWORD_LENGTH.max} characters.`)
  .normalize('NFKC');

export const currentPassword = password.min(1, 'Enter your password.');
export const newPassword = password.min(
  PASSWORD_LENGTH.min,
  `Use a password of at least ${PASSWORD_LENGTH.min} characters.`,
);

const inviteCode = storableString('The invite code').trim().max(64).optional();

export const signUpDetails = z.object({ email: emailAddress, password: newPassword, inviteCode });
export const signInDetails = z.object({
  email: emailAddress,
  password: currentPassword,
  inviteCode,
});

export const admission = z.object({
  token: z.string(),
  sessionId: recordId.describe('Can end this sign-in, and do nothing else.'),
  member: ownProfile,
});
export type Admission = z.infer<typeof admission>;

export const accountsApi = {
  signUp: endpoint({
    method: 'POST',
    path: '/accounts',
    summary: 'Sign up',
    access: 'anyone',
    body: signUpDetails,
    reply: admission,
    creates: true,
    secret: true,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/sessions',
    summary: 'Sign in',
    access: 'anyone',
    body: signInDetails,
    reply: admission,
    secret: true,
  }),
  signOut: endpoint({
    method: 'DELETE',
    path: '/sessions/current',
    summary: 'Sign out, ending this token and its sockets',
    access: 'account',
    reply: done,
    secret: true,
  }),
  revoke: endpoint({
    method: 'DELETE',
    path: '/sessions/:id',
    summary: 'End a sign-in by its sessionId, for a device that has already dropped the token',
    access: 'anyone',
    params: byId,
    reply: done,
    secret: true,
  }),
};
