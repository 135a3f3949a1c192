import type { Page } from '@intro-network/contracts/common';
import type { ConnectionSearch } from '@intro-network/contracts/directory';
import type { MemberCard } from '@intro-network/contracts/members';
import { sharedWordForms } from '@intro-network/contracts/sharedWords';
import { SIGNAL_KINDS } from '@intro-network/contracts/signals';
import { and, eq, inArray, sql } from 'drizzle-orm';

import { byName } from '../../platform/keyset';
import { toPage } from '../../platform/paging';
import { members } from '../../platform/tables/members';
import { connections } from '../../platform/tables/relations';
import type { ReadingAs } from '../../platform/work';
import { cardColumns, requireCard, toCard, visibleTo } from '../cards';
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
  // The array makes a search start from the connections, and not walk the community by name.
  const listed = matches
    ? and(sql`${members.id} = any(array${others})`, matches)
    : inArray(members.id, others);

  const rows = await db
    .select(cardColumns(viewerId))
    .from(members)
    .where(and(visibleTo(viewerId), listed, resume))
    .orderBy(...orderBy)
    .limit(limit + 1);
  return toPage(rows, limit, keyOf, row => toCard(reading, row));
}
