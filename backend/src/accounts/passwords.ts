import { hash, verify } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import { once } from 'es-toolkit';

import { fieldRefusal } from '../platform/refusal';
import { accounts, passwordResets } from '../platform/tables/accounts';
import { randomToken } from '../platform/tokens';
import type { ReadingAs, Work } from '../platform/work';
import { forgiveCaller, type ReadingFrom, spendAttempt } from './throttle';

export type Account = typeof accounts.$inferSelect;

/** The library's defaults are Argon2id with 19 MiB and two passes. */
export const hashPassword = (password: string) => hash(password);

/** Checked in place of an unknown account's hash, so that both cases take as long. */
const decoyHash = once(() => hashPassword(randomToken()));

/** The account that this password opens, if any. Call it outside a transaction: it is slow. */
export async function checkPassword(
  reading: ReadingFrom,
  { email, password }: { email: string; password: string },
): Promise<Account | undefined> {
  await spendAttempt(reading, 'password', email);

  const [account] = await reading.db.select().from(accounts).where(eq(accounts.email, email));
  const right = await verify(account?.passwordHash ?? (await decoyHash()), password);
  if (!account || !right) return undefined;

  await forgiveCaller(reading, email);
  return account;
}

/** The signed-in caller's account, if this is its password. Guesses count as at sign-in. */
export async function checkOwnPassword(reading: ReadingFrom & ReadingAs, password: string) {
  const [own] = await reading.db
    .select({ email: accounts.email })
    .from(accounts)
    .where(eq(accounts.memberId, reading.viewerId));
  return own && checkPassword(reading, { email: own.email, password });
}

/**
 * Holds the account whose password was checked until the transaction ends. A wrong password, or
 * one that has been changed since the check, is refused beside `field`.
 */
export async function holdCheckedAccount(
  { db }: Work,
  checked: Account | undefined,
  field: string,
  message = 'That is not your current password. Try again.',
): Promise<Account> {
  const [account] = checked
    ? await db
        .select()
        .from(accounts)
        .where(
          and(
            eq(accounts.memberId, checked.memberId),
            eq(accounts.passwordHash, checked.passwordHash),
          ),
        )
        .for('update')
    : [];
  if (!account) throw fieldRefusal('wrong_password', field, message);
  return account;
}

/** Replaces a password, and voids any reset link that is still out. */
export async function storePassword({ db }: Work, memberId: string, passwordHash: string) {
  await db.update(accounts).set({ passwordHash }).where(eq(accounts.memberId, memberId));
  await db.delete(passwordResets).where(eq(passwordResets.memberId, memberId));
}
