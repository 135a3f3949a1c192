import { randomUUID } from 'node:crypto';

import { httpCaller } from './client';

export const PASSWORD = 'correct horse battery';

/** Someone who has signed up and written nothing yet. */
export async function signUp(community, details = {}) {
  const account = { email: `${randomUUID()}@example.com`, password: PASSWORD, ...details };
  const { token, sessionId, member } = await httpCaller(community).post('/accounts', account);
  return { ...httpCaller(community, token), ...account, id: member.id, sessionId };
}

/** Completes a profile. A signal is its text, or `{ text, audience }`. */
export async function completeProfile(person, name, { headline = 'Founder', ...written } = {}) {
  const signals = {
    workingOn: 'A small product',
    needNow: 'Early feedback',
    openTo: 'A coffee',
    ...written,
  };
  const edits = Object.entries(signals).map(([kind, signal]) => [
    kind,
    typeof signal === 'string' ? { text: signal } : signal,
  ]);
  await person.patch('/me', { name, headline });
  await person.patch('/me/signals', Object.fromEntries(edits));
  return { ...person, name };
}
