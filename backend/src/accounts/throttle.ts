import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';

import { after, MINUTE } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import { Refusal } from '../platform/refusal';
import { passwordAttempts } from '../platform/tables/accounts';
import { digestOf } from '../platform/tokens';
import type { Reading } from '../platform/work';

const WINDOW_MINUTES = 15;

/** Counted for one e-mail address, so that a venue's shared network locks nobody else out. */
const LIMITS = {
  password: { fromOneAddress: 10, fromAnywhere: 100, refusal: 'Too many wrong passwords.' },
  reset: { fromOneAddress: 3, fromAnywhere: 6, refusal: 'Too many reset links were asked for.' },
};
type Purpose = keyof typeof LIMITS;

/** A caller and their network address. */
export type ReadingFrom = Reading & { address: string };

const keyOf = (purpose: Purpose, email: string) => digestOf(`${purpose} ${email}`);
const windowStart = (now: Date) => after(now, -WINDOW_MINUTES * MINUTE);

/**
 * An attempt is stored before it is counted, so parallel ones cannot slip past the limit. Call it
 * outside a transaction, whose rollback would refund the attempt.
 */
export async function spendAttempt(
  { db, now, address }: ReadingFrom,
  purpose: Purpose,
  email: string,
) {
  const [emailDigest, addressDigest] = [keyOf(purpose, email), digestOf(address)];
  const { id } = onlyRow(
    await db.insert(passwordAttempts).values({ emailDigest, addressDigest, at: now }).returning(),
  );
  const here = eq(passwordAttempts.addressDigest, addressDigest);
  const spent = onlyRow(
    await db
      .select({
        fromAnywhere: sql`count(*)`.mapWith(Number),
        fromOneAddress: sql`count(*) filter (where ${here})`.mapWith(Number),
      })
      .from(passwordAttempts)
      .where(
        and(
          eq(passwordAttempts.emailDigest, emailDigest),
          gt(passwordAttempts.at, windowStart(now)),
        ),
      ),
  );
  const limit = LIMITS[purpose];
  if (spent.fromOneAddress > limit.fromOneAddress || spent.fromAnywhere > limit.fromAnywhere) {
    await db.delete(passwordAttempts).where(eq(passwordAttempts.id, id));
    throw new Refusal('too_fast', `${limit.refusal} Wait ${WINDOW_MINUTES} minutes.`);
  }
}

/** The right password clears this caller's wrong ones, and nobody else's. */
export const forgiveCaller = ({ db, address }: ReadingFrom, email: string) =>
  db
    .delete(passwordAttempts)
    .where(
      and(
        eq(passwordAttempts.emailDigest, keyOf('password', email)),
        eq(passwordAttempts.addressDigest, digestOf(address)),
      ),
    );

export function forgetAttemptsOn({ db }: Reading, email: string) {
  const keys = (Object.keys(LIMITS) as Purpose[]).map(purpose => keyOf(purpose, email));
  return db.delete(passwordAttempts).where(inArray(passwordAttempts.emailDigest, keys));
}

export const forgetOldAttempts = ({ db, now }: Reading) =>
  db.delete(passwordAttempts).where(lte(passwordAttempts.at, windowStart(now)));
