import { RESET_LINK_HOURS } from '@intro-network/contracts/accountSettings';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import { after, HOUR } from '../platform/clock';
import type { Mailer } from '../platform/mail';
import { Refusal } from '../platform/refusal';
import { accounts, passwordResets } from '../platform/tables/accounts';
import { digestOf, randomToken } from '../platform/tokens';
import type { Reading, Work } from '../platform/work';
import { hashPassword, storePassword } from './passwords';
import { admit, endSessions } from './sessions';
import { forgetAttemptsOn } from './throttle';

interface LinkOrder {
  email: string;
  origin: string;
  hours: number;
}

/**
 * A single-use link that replaces any earlier one, or undefined for an address with no account.
 * Both cases run the same one statement, so they take as long.
 */
export async function issueResetLink({ db, now }: Reading, { email, origin, hours }: LinkOrder) {
  const token = randomToken();
  const link = { tokenDigest: digestOf(token), expiresAt: after(now, hours * HOUR) };
  const forAccount = db
    .select({
      memberId: accounts.memberId,
      tokenDigest: sql`${link.tokenDigest}`.as('token_digest'),
      expiresAt: sql`${link.expiresAt.toISOString()}::timestamptz`.as('expires_at'),
    })
    .from(accounts)
    .where(eq(accounts.email, email));
  const [issued] = await db
    .insert(passwordResets)
    .select(forAccount)
    .onConflictDoUpdate({ target: passwordResets.memberId, set: link })
    .returning({ memberId: passwordResets.memberId });
  return issued && `${origin}/reset-password?token=${token}`;
}

export async function mailResetLink(work: Work, send: Mailer, email: string, origin: string) {
  const link = await issueResetLink(work, { email, origin, hours: RESET_LINK_HOURS.byEmail });
  if (!link) return;
  const text = [
    'Open this link to choose a new password for Intro Network:',
    link,
    'It works once, within an hour. If you did not ask for it, ignore this message: your password stays as it is.',
  ].join('\n\n');
  // After the reply has gone, so that even composing the letter adds nothing to its time.
  work.afterCommit(() =>
    setImmediate(send, { to: email, subject: 'Reset your Intro Network password', text }),
  );
}

const liveLink = (token: string, now: Date) =>
  and(eq(passwordResets.tokenDigest, digestOf(token)), gt(passwordResets.expiresAt, now));

const deadLink = () =>
  new Refusal('refused', 'This reset link has expired or has been used. Ask for a new one.');

/** Hashes the new password, once the link is known to deserve the effort. */
export async function prepareReset({ db, now }: Reading, token: string, password: string) {
  if ((await db.$count(passwordResets, liveLink(token, now))) === 0) throw deadLink();
  return hashPassword(password);
}

/** Spends the link, ends every earlier sign-in and starts a new one. */
export async function resetPassword(work: Work, token: string, passwordHash: string) {
  const [spent] = await work.db.delete(passwordResets).where(liveLink(token, work.now)).returning();
  if (!spent) throw deadLink();

  await storePassword(work, spent.memberId, passwordHash);
  await endSessions(work, spent.memberId);
  const admission = await admit(work, spent.memberId);
  await forgetAttemptsOn(work, admission.member.email);
  return admission;
}

export const forgetExpiredLinks = ({ db, now }: Work) =>
  db.delete(passwordResets).where(lte(passwordResets.expiresAt, now));
