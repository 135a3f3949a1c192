import { and, desc, eq, inArray, sql } from 'drizzle-orm';

import type { DomainEvents } from '../platform/domainEvents';
import { connections } from '../platform/tables/relations';
import { feedEntries } from '../platform/tables/updates';
import type { Work } from '../platform/work';
import { entryTime, supersede } from './domain';
import { notMutedBy } from './mutes';

/** Tells the open apps of everyone whose feed holds this author. */
async function announceToReaders({ db, announce }: Work, authorId: string) {
  const readers = await db
    .select({ id: connections.otherId })
    .from(connections)
    .where(and(eq(connections.memberId, authorId), notMutedBy(connections.otherId, authorId)));
  announce(
    readers.map(({ id }) => id),
    { topic: 'feed', id: authorId },
  );
}

/** Makes the entry for one save. The saving transaction holds the author's row. */
export async function publishEntry(
  work: Work,
  { memberId: authorId, kinds }: DomainEvents['signalsPublished'],
) {
  const { db } = work;
  const earlier = await db.select().from(feedEntries).where(eq(feedEntries.authorId, authorId));
  const { emptied, shortened } = supersede(earlier, kinds);
  if (emptied.length > 0) await db.delete(feedEntries).where(inArray(feedEntries.seq, emptied));
  for (const { seq, kinds: left } of shortened) {
    await db.update(feedEntries).set({ kinds: left }).where(eq(feedEntries.seq, seq));
  }
  await announceToReaders(work, authorId);

  // The lock lasts until the commit, so positions are given out in commit order: no entry can
  // appear below one that a reader has already seen.
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('feed_entries'))`);
  const [previous] = await db
    .select({ at: feedEntries.at })
    .from(feedEntries)
    .orderBy(desc(feedEntries.seq))
    .limit(1);
  await db.insert(feedEntries).values({ authorId, kinds, at: entryTime(work.now, previous?.at) });
}
