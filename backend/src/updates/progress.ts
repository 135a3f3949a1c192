import type { FeedProgress } from '@intro-network/contracts/feed';
import type { SignalKind } from '@intro-network/contracts/signals';
import { eq, max, sql } from 'drizzle-orm';

import { onlyRow, statement } from '../platform/database/database';
import { connections } from '../platform/tables/relations';
import { feedEntries, feedPositions } from '../platform/tables/updates';
import type { ReadingAs, WorkAs } from '../platform/work';
import { findEntries, TOP } from './entries';

const findMarks = statement(db => {
  const viewer = sql.placeholder('viewerId');
  const seen = db
    .select({ seq: feedPositions.seenSeq })
    .from(feedPositions)
    .where(eq(feedPositions.memberId, viewer));
  return db
    .select({
      seen: sql`coalesce(${seen}, 0)`.mapWith(Number),
      lastConnectedAt: max(connections.createdAt),
    })
    .from(connections)
    .where(eq(connections.memberId, viewer))
    .prepare('feed_marks');
});

export async function readProgress(reading: ReadingAs, kind?: SignalKind): Promise<FeedProgress> {
  const { db, viewerId } = reading;
  const { seen, lastConnectedAt } = onlyRow(await findMarks(db).execute({ viewerId }));
  const [newest] = await findEntries(reading, { towards: 'older', start: TOP, kind, limit: 1 });
  return {
    seen,
    newest: newest?.position ?? 0,
    lastConnectedAt: lastConnectedAt?.toISOString() ?? null,
  };
}

/** Moves the line forward only, and never past the last entry written: later ones stay new. */
export async function markSeen({ db, viewerId, announce }: WorkAs, seen: number) {
  const lastWritten = db.select({ seq: max(feedEntries.seq) }).from(feedEntries);
  const marked = await db
    .insert(feedPositions)
    .values({ memberId: viewerId, seenSeq: sql`least(${seen}, coalesce(${lastWritten}, 0))` })
    .onConflictDoUpdate({
      target: feedPositions.memberId,
      set: { seenSeq: sql`greatest(${feedPositions.seenSeq}, excluded.seen_seq)` },
    })
    .returning({ seen: feedPositions.seenSeq });
  announce([viewerId], { topic: 'feed', id: viewerId });
  return onlyRow(marked);
}
