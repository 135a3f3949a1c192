import { and, eq, lt } from 'drizzle-orm';

import { after, DAY } from './clock';
import { onlyRow } from './database/database';
import { Refusal } from './refusal';
import { idempotencyKeys } from './tables/accounts';
import { digestOf } from './tokens';
import type { Work, WorkAs } from './work';

const KEY_LIFE = 90 * DAY;
const KEY_FORM = /^[\x20-\x7e]{1,200}$/;

interface KeyedWrite {
  key: string;
  request: unknown;
  run: () => Promise<unknown>;
  /** Answers a repeat afresh. With it, the first reply is not stored. */
  replay?: () => Promise<unknown>;
}

/** Runs a write once for its key. A parallel repeat waits on the key's row until this one ends. */
export async function writeOnce({ db, now, viewerId }: WorkAs, write: KeyedWrite) {
  if (!KEY_FORM.test(write.key)) {
    throw new Refusal('invalid', 'The Idempotency-Key must be 1 to 200 ASCII characters.');
  }
  const requestDigest = digestOf(JSON.stringify(write.request));
  const thisKey = and(eq(idempotencyKeys.memberId, viewerId), eq(idempotencyKeys.key, write.key));

  const claimed = await db
    .insert(idempotencyKeys)
    .values({ memberId: viewerId, key: write.key, requestDigest, createdAt: now })
    .onConflictDoNothing()
    .returning({ key: idempotencyKeys.key });

  if (claimed.length > 0) {
    const reply = await write.run();
    if (!write.replay) await db.update(idempotencyKeys).set({ reply }).where(thisKey);
    return reply;
  }

  const first = onlyRow(await db.select().from(idempotencyKeys).where(thisKey));
  if (first.requestDigest !== requestDigest) {
    throw new Refusal('duplicate', 'That Idempotency-Key was already used for another request.');
  }
  return write.replay ? write.replay() : first.reply;
}

export const forgetOldKeys = ({ db, now }: Work) =>
  db.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, after(now, -KEY_LIFE)));
