import type { Page } from '@intro-network/contracts/common';
import type { ConnectionSearch } from '@intro-network/contracts/directory';
import type { MemberCard } from '@intro-network/contracts/members';
import { sharedWordForms } from '@intro-network/contracts/sharedWords';
import { SIGNAL_KINDS } from '@intro-network/contracts/signals';
import { and, eq, inArray, sql } from 'drizzle-orm';

import { packed } from '../../platform/database/packed';
import { unindexed } from '../../platform/database/unindexed';
import { byName } from '../../platform/keyset';
import { toPage } from '../../platform/paging';
import { members } from '../../platform/tables/members';
import { connections } from '../../platform/tables/relations';
import type { ReadingAs } from '../../platform/work';
import { CONNECTION_COLUMNS, requireCard, toCard, visibleTo } from '../cards';
import { holdsSignalTerm, matchesAsConnection } from '../searchIndex';

/** Connections whose signals share a word with what the viewer may see of another member's. */
async function sharesWords(reading: ReadingAs, { sharesWith, sharedSignal }: ConnectionSearch) {
  if (!sharesWith) return undefined;
  const { signals } = await requireCard(reading, sharesWith);
  const kinds = sharedSignal ? [sharedSignal] : SIGNAL_KINDS;
  return holdsSignalTerm(sharedWordForms(kinds.map(kind => signals[kind]?.text ?? '').join(' ')));
}

export async function listConnections(
  reading: ReadingAs,
  search: ConnectionSearch,
): Promise<Page<MemberCard>> {
  const { db, viewerId } = reading;
  const { q, kind, cursor, limit } = search;
  const { orderBy, resume, keyOf } = byName(cursor);
  const matches = and(
    q ? matchesAsConnection(q, kind) : undefined,
    await sharesWords(reading, search),
  );
  const others = db
    .select({ id: connections.otherId })
    .from(connections)
    .where(eq(connections.memberId, viewerId));
  const connected = inArray(members.id, others);
  // The array makes a search start from the connections. A long plain list is found by walking the
  // community's names, where the second test is a hash that saves a lookup for each stranger.
  const listed = matches
    ? and(sql`${members.id} = any(array${others})`, matches)
    : and(connected, unindexed(connected));

  // Choosing the page first keeps that walk within the index.
  const page = db
    .select({ id: members.id })
    .from(members)
    .where(and(visibleTo(viewerId), listed, resume))
    .orderBy(...orderBy)
    .limit(limit + 1);
  const find = packed(db, CONNECTION_COLUMNS, row =>
    db
      .select({ row })
      .from(members)
      .where(sql`${members.id} = any(array${page})`)
      .orderBy(...orderBy),
  );
  return toPage(await find(), limit, keyOf, row => toCard(reading, row));
}
