import type { Admission } from '@intro-network/contracts/accounts';
import { and, eq, lte } from 'drizzle-orm';

import { createMember, readOwnProfile } from '../members/ownProfile';
import { after, DAY } from '../platform/clock';
import { fieldRefusal } from '../platform/refusal';
import { accounts, sessions } from '../platform/tables/accounts';
import { digestOf, randomToken } from '../platform/tokens';
import type { Work } from '../platform/work';

const SESSION_LIFE = 180 * DAY;

export async function admit(work: Work, memberId: string, inviteCode?: string): Promise<Admission> {
  if (inviteCode) await work.emit('inviteCodeGiven', { memberId, code: inviteCode });
  const token = randomToken();
  await work.db
    .insert(sessions)
    .values({ memberId, tokenDigest: digestOf(token), expiresAt: after(work.now, SESSION_LIFE) });
  return { token, member: await readOwnProfile({ ...work, viewerId: memberId }) };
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

/** `checked` is the account whose password matched. A password changed since then fails here. */
export async function signIn(
  work: Work,
  checked: typeof accounts.$inferSelect | undefined,
  inviteCode?: string,
) {
  const [account] = checked
    ? await work.db
        .select({ memberId: accounts.memberId })
        .from(accounts)
        .where(
          and(
            eq(accounts.memberId, checked.memberId),
            eq(accounts.passwordHash, checked.passwordHash),
          ),
        )
        .for('share')
    : [];
  if (!account) {
    const message = 'That e-mail address and password do not match. Check both and try again.';
    throw fieldRefusal('wrong_password', 'password', message);
  }
  return admit(work, account.memberId, inviteCode);
}

export async function signOut({ db, sessionId, endSockets }: Work & { sessionId: string }) {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
  endSockets({ sessionId });
  return {};
}

export const forgetEndedSessions = ({ db, now }: Work) =>
  db.delete(sessions).where(lte(sessions.expiresAt, now));
