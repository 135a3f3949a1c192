import { hash, verify } from '@node-rs/argon2';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { once } from 'es-toolkit';

import { after, MINUTE } from '../platform/clock';
import { onlyRow } from '../platform/database/database';
import { Refusal } from '../platform/refusal';
import { accounts, passwordAttempts } from '../platform/tables/accounts';
import { digestOf, randomToken } from '../platform/tokens';
import type { Reading } from '../platform/work';

const WINDOW_MINUTES = 15;
/** Counted for one account, so that a venue's shared address locks nobody else out. */
const FAILURES = { fromOneAddress: 10, fromAnywhere: 100 };

/** The library's defaults are Argon2id with 19 MiB and two passes. */
export const hashPassword = (password: string) => hash(password);

/** Checked in place of an unknown account's hash, so that both cases take as long. */
const decoyHash = once(() => hashPassword(randomToken()));

const windowStart = (now: Date) => after(now, -WINDOW_MINUTES * MINUTE);

/** An attempt is stored before it is counted, so parallel guesses cannot slip past the limit. */
async function spendAttempt({ db, now }: Reading, emailDigest: string, addressDigest: string) {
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
  if (
    spent.fromOneAddress > FAILURES.fromOneAddress ||
    spent.fromAnywhere > FAILURES.fromAnywhere
  ) {
    await db.delete(passwordAttempts).where(eq(passwordAttempts.id, id));
    throw new Refusal('too_fast', `Too many wrong passwords. Wait ${WINDOW_MINUTES} minutes.`);
  }
}

/** The account that this password opens, if any. Call it outside a transaction: it is slow. */
export async function checkPassword(
  reading: Reading & { address: string },
  { email, password }: { email: string; password: string },
) {
  const { db } = reading;
  const [emailDigest, addressDigest] = [digestOf(email), digestOf(reading.address)];
  await spendAttempt(reading, emailDigest, addressDigest);

  const [account] = await db.select().from(accounts).where(eq(accounts.email, email));
  const right = await verify(account?.passwordHash ?? (await decoyHash()), password);
  if (!account || !right) return undefined;

  await db
    .delete(passwordAttempts)
    .where(
      and(
        eq(passwordAttempts.emailDigest, emailDigest),
        eq(passwordAttempts.addressDigest, addressDigest),
      ),
    );
  return account;
}

export const forgetOldAttempts = ({ db, now }: Reading) =>
  db.delete(passwordAttempts).where(lte(passwordAttempts.at, windowStart(now)));
