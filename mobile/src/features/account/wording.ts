import { PASSWORD_LENGTH } from '@intro-network/contracts/limits';

import { isolate } from '@shared/kit/direction';

export const WORDS = {
  promise: 'Meet the people who can help, through people you trust.',
  steps: {
    signal: 'Say what you are building and what you need.',
    intro: 'A connection introduces someone who can help.',
    consent: 'You talk only when you both agree.',
  },
  email: 'E-mail address',
  emailHint: 'No other member ever sees it.',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: `At least ${PASSWORD_LENGTH.min} characters.`,
  signIn: 'Sign in',
  signUpTitle: 'Create an account',
  joinTitle: 'Join Intro Network',
  signUp: 'Create account',
  haveAccount: 'I already have an account',
  agreement: 'By joining, you agree to the community rules.',
  vouched: (name: string) => `${isolate(name)} vouched for you.`,
  alreadyMember: 'You are already a member',
  needsNoInvite: 'You are signed in, so you need no invite.',
  leftUnused: (name: string) =>
    `This invite from ${isolate(name)} is left unused, so it still works for someone new.`,
  inviteClosed: 'This invite is no longer open.',
  carryOn: 'Continue',
  rules: 'Rules and privacy',
  reading: 'Reading options',
  signedOutByServer: 'You were signed out. Sign in again to carry on.',

  forgot: 'Forgot your password?',
  forgotLead: 'Enter your address to get a link for choosing a new one.',
  askForLink: 'Get a reset link',
  linkFrom: {
    email: (email: string) =>
      `If ${email} has an account, a link is on its way. It works once, within an hour. Check your spam folder too.`,
    operator: () =>
      'This community’s server does not send e-mail. Ask the person who runs it for a reset link.',
  },
  resetTitle: 'Choose a new password',
  resetLead: 'This signs you out on every other device.',
  reset: 'Save and sign in',
  resetDone: 'Password changed.',
  linkIncomplete: 'This reset link is incomplete. Open it again, or ask for a new one.',
  newLink: 'Get a new link',

  suspendedTitle: 'Account suspended',
  suspended:
    'A curator has suspended your account. Other members cannot see or contact you. If you think this is a mistake, contact the people who run this community.',
  changePassword: 'Change password',
  exportData: 'Export my data',
  deleteAccount: 'Delete account',

  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutNote: 'Drafts and saved passes leave this device. Everything else stays in your account.',
  unsent: (count: number) =>
    count === 1
      ? '1 change has not been sent. Signing out now will lose it.'
      : `${count} changes have not been sent. Signing out now will lose them.`,
  signOutAnyway: 'Sign out anyway',
  switchTitle: 'Switch account?',
  othersUnsent: (count: number) =>
    `The account used here before has ${count === 1 ? '1 unsent change' : `${count} unsent changes`}. To lose nothing, sign in to that account first.`,
  switchAnyway: 'Switch anyway',
};
