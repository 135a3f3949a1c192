import { and, eq, inArray } from 'drizzle-orm';

import { members } from '../platform/tables/members';
import { blocks, connections } from '../platform/tables/relations';
import type { Reading, Work, WorkAs } from '../platform/work';

/**
 * Holds these members until the transaction ends. Whatever reads a quota or a relationship and then
 * writes takes this first, naming everyone involved at once.
 */
export async function lockMembers({ db }: Work, memberIds: string[]) {
  await db
    .select({ id: members.id })
    .from(members)
    .where(inArray(members.id, memberIds))
    .orderBy(members.id)
    .for('no key update');
}

export async function areConnected({ db }: Reading, memberId: string, otherId: string) {
  const link = and(eq(connections.memberId, memberId), eq(connections.otherId, otherId));
  return (await db.$count(connections, link)) > 0;
}

export async function connectionIdsOf({ db }: Reading, memberId: string): Promise<string[]> {
  const rows = await db
    .select({ id: connections.otherId })
    .from(connections)
    .where(eq(connections.memberId, memberId));
  return rows.map(({ id }) => id);
}

function announcePair(work: Work, memberId: string, otherId: string) {
  work.announce([memberId], { topic: 'connection', id: otherId });
  work.announce([otherId], { topic: 'connection', id: memberId });
}

/** Stores a connection. Consent is the caller's business, and so is the pair's lock. */
export async function storeConnection(work: Work, memberId: string, otherId: string) {
  await work.db.insert(connections).values([
    { memberId, otherId, createdAt: work.now },
    { memberId: otherId, otherId: memberId, createdAt: work.now },
  ]);
  announcePair(work, memberId, otherId);
}

/** Ends the pair's connection, if they have one, and lets other contexts close what is open. */
export async function disconnect(work: WorkAs, otherId: string) {
  const pair = [work.viewerId, otherId];
  await lockMembers(work, pair);
  const removed = await work.db
    .delete(connections)
    .where(and(inArray(connections.memberId, pair), inArray(connections.otherId, pair)))
    .returning({ id: connections.otherId });
  await work.emit('pairParted', { memberId: work.viewerId, otherId });
  if (removed.length > 0) announcePair(work, work.viewerId, otherId);
}

export async function block(work: WorkAs, blockedId: string) {
  await disconnect(work, blockedId);
  await work.db
    .insert(blocks)
    .values({ blockerId: work.viewerId, blockedId, createdAt: work.now })
    .onConflictDoNothing();
  work.announce([work.viewerId], { topic: 'connection', id: blockedId });
}

export async function unblock({ db, viewerId, announce }: WorkAs, blockedId: string) {
  await db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, viewerId), eq(blocks.blockedId, blockedId)));
  announce([viewerId], { topic: 'connection', id: blockedId });
}
