import { DRAFTS_PER_DAY } from '@intro-network/contracts/limits';
import { and, eq, lt, sql } from 'drizzle-orm';

import { Refusal } from '../../platform/refusal';
import { draftUsage } from '../../platform/tables/premium';
import type { ReadingAs, Work } from '../../platform/work';
import { utcDayOf } from '../domain';

const { memberId, day, used } = draftUsage;

/**
 * Runs `write` on one of the day's drafts, and gives it back if that fails. The draft is taken
 * first, in one statement, so that parallel calls can neither pass the limit nor flood the model.
 */
export async function spendDraft({ db, now, viewerId }: ReadingAs, write: () => Promise<string>) {
  const today = utcDayOf(now);
  const [spent] = await db
    .insert(draftUsage)
    .values({ memberId: viewerId, day: today, used: 1 })
    .onConflictDoUpdate({
      target: [memberId, day],
      set: { used: sql`${used} + 1` },
      setWhere: lt(used, DRAFTS_PER_DAY),
    })
    .returning({ used });
  if (!spent) {
    throw new Refusal(
      'limit_reached',
      `You have used today’s ${DRAFTS_PER_DAY} drafts. You get more at midnight UTC.`,
    );
  }

  try {
    return { text: await write(), leftToday: DRAFTS_PER_DAY - spent.used };
  } catch (fault) {
    await db
      .update(draftUsage)
      .set({ used: sql`${used} - 1` })
      .where(and(eq(memberId, viewerId), eq(day, today)));
    throw fault;
  }
}

export const forgetPastUsage = ({ db, now }: Work) =>
  db.delete(draftUsage).where(lt(day, utcDayOf(now)));
