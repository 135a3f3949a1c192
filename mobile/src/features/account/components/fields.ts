import type { FieldProps } from '@shared/kit/Field';

import { WORDS } from '../wording';

/** The keypad, and the hints that let a password manager fill and save each field. */
export const EMAIL_FIELD = {
  label: WORDS.email,
  shape: 'line',
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<FieldProps>;

export const CURRENT_PASSWORD_FIELD = {
  label: WORDS.password,
  autoComplete: 'current-password',
  enterKeyHint: 'go',
} satisfies Partial<FieldProps>;

export const NEW_PASSWORD_FIELD = {
  label: WORDS.newPassword,
  hint: WORDS.passwordHint,
  autoComplete: 'new-password',
  enterKeyHint: 'go',
} satisfies Partial<FieldProps>;
