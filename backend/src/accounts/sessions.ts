import type { Admission } from '@intro-network/contracts/accounts';
import { and, eq, lte, ne } from 'drizzle-orm';

import { createMember, readOwnProfile } from '../members/ownProfile';
import { after, DAY } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import { fieldRefusal } from '../platform/refusal';
import { accounts, sessions } from '../platform/tables/accounts';
import { digestOf, randomToken } from '../platform/tokens';
import type { Work } from '../platform/work';
import { type Account, holdCheckedAccount } from './passwords';

const SESSION_LIFE = 180 * DAY;

export async function admit(work: Work, memberId: string, inviteCode?: string): Promise<Admission> {
  if (inviteCode) await work.emit('inviteCodeGiven', { memberId, code: inviteCode });
  const token = randomToken();
  const { sessionId } = onlyRow(
    await work.db
      .insert(sessions)
      .values({ memberId, tokenDigest: digestOf(token), expiresAt: after(work.now, SESSION_LIFE) })
      .returning({ sessionId: sessions.id }),
  );
  return { token, sessionId, member: await readOwnProfile({ ...work, viewerId: memberId }) };
}

export async function signUp(
  work: Work,
  { email, inviteCode }: { email: string; inviteCode?: string },
  passwordHash: string,
) {
  const memberId = await createMember(work);
  const [account] = await work.db
    .insert(accounts)
    .values({ memberId, email, passwordHash })
    .onConflictDoNothing()
    .returning();
  if (!account) {
    throw fieldRefusal(
      'duplicate',
      'email',
      'That address already has an account. Sign in instead.',
    );
  }
  return admit(work, memberId, inviteCode);
}

/** `checked` is the account whose password matched, if one did. */
export async function signIn(work: Work, checked: Account | undefined, inviteCode?: string) {
  const mismatch = 'That e-mail address and password do not match. Check both and try again.';
  const { memberId } = await holdCheckedAccount(work, checked, 'password', mismatch);
  return admit(work, memberId, inviteCode);
}

export async function signOut({ db, sessionId, endSockets }: Work & { sessionId: string }) {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
  endSockets({ sessionId });
  return {};
}

/** Ends a member's tokens and their sockets, but for the sign-in `keptId`. */
export async function endSessions({ db, endSockets }: Work, memberId: string, keptId?: string) {
  const ended = await db
    .delete(sessions)
    .where(and(eq(sessions.memberId, memberId), keptId ? ne(sessions.id, keptId) : undefined))
    .returning({ sessionId: sessions.id });
  if (keptId) ended.forEach(session => endSockets(session));
  else endSockets({ memberId });
}

export const forgetEndedSessions = ({ db, now }: Work) =>
  db.delete(sessions).where(lte(sessions.expiresAt, now));
