import type { Page } from '@intro-network/contracts/common';
import type { IntroSection, SectionItem, SectionQuery } from '@intro-network/contracts/intros';
import { and, eq, gt, isNotNull, isNull, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { compact, orderBy } from 'es-toolkit';

import { loadCards, visibleTo } from '../members/cards';
import { after, DAY } from '../platform/clock';
import { byTime, timeKeyOf } from '../platform/keyset';
import { toPage } from '../platform/paging';
import {
  connectRequests,
  introOpenAt,
  intros,
  requestPendingAt,
} from '../platform/tables/introductions';
import { members } from '../platform/tables/members';
import type { ReadingAs } from '../platform/work';
import { peopleIn } from './introRules';
import { counterpartIn, introTime, viewIntro, viewRequest } from './views';

/** A closed item leaves its list this long after its expiry date, however and whenever it closed. */
const LINGER = 7 * DAY;

/** Which requests and which intros a section holds. */
function contentsOf({ viewerId, now }: ReadingAs, section: IntroSection) {
  const [introducing, asPersonA, asPersonB] = [
    eq(intros.introducerId, viewerId),
    eq(intros.personAId, viewerId),
    eq(intros.personBId, viewerId),
  ];
  const recent = (expiresAt: SQLWrapper) => gt(expiresAt, after(now, -LINGER));
  const incoming = and(eq(connectRequests.toId, viewerId), requestPendingAt(now));
  const askedOfMe = and(introducing, introOpenAt(now, ['requested']));

  const sections: Record<IntroSection, { requests?: SQL; intros?: SQL }> = {
    awaiting: {
      requests: incoming,
      intros: or(
        askedOfMe,
        and(asPersonA, introOpenAt(now, ['proposed', 'acceptedByB'])),
        and(asPersonB, introOpenAt(now, ['proposed', 'acceptedByA'])),
      ),
    },
    requests: { requests: incoming },
    asks: { intros: askedOfMe },
    intros: {
      intros: and(or(asPersonA, asPersonB), isNotNull(intros.proposedAt), recent(intros.expiresAt)),
    },
    sent: {
      requests: and(eq(connectRequests.fromId, viewerId), recent(connectRequests.expiresAt)),
      intros: and(
        or(
          and(introducing, isNotNull(intros.proposedAt)),
          and(asPersonA, isNull(intros.proposedAt)),
        ),
        recent(intros.expiresAt),
      ),
    },
  };
  return sections[section];
}

const allVisible = (viewerId: string, people: SQLWrapper[]) =>
  sql`not exists (select from ${members} where ${members.id} in ${people} and not ${visibleTo(viewerId)})`;

function newestRequests({ db, viewerId }: ReadingAs, which: SQL, limit: number, cursor?: string) {
  const { id, createdAt, fromId, toId } = connectRequests;
  const page = byTime(cursor, createdAt, id);
  return db
    .select()
    .from(connectRequests)
    .where(and(which, page.resume, allVisible(viewerId, [fromId, toId])))
    .orderBy(...page.orderBy)
    .limit(limit);
}

function newestIntros({ db, viewerId }: ReadingAs, which: SQL, limit: number, cursor?: string) {
  const time = sql`coalesce(${intros.proposedAt}, ${intros.createdAt})`;
  const page = byTime(cursor, time, intros.id);
  const people = [intros.introducerId, intros.personAId, intros.personBId];
  return db
    .select()
    .from(intros)
    .where(and(which, page.resume, allVisible(viewerId, people)))
    .orderBy(...page.orderBy)
    .limit(limit);
}

/** One page of a section, in at most three queries. */
export async function listSection(
  reading: ReadingAs,
  { section, cursor, limit }: SectionQuery,
): Promise<Page<SectionItem>> {
  const which = contentsOf(reading, section);
  const [requestRows = [], introRows = []] = await Promise.all([
    which.requests && newestRequests(reading, which.requests, limit + 1, cursor),
    which.intros && newestIntros(reading, which.intros, limit + 1, cursor),
  ]);
  const people = [
    ...requestRows.map(request => counterpartIn(request, reading.viewerId)),
    ...introRows.flatMap(peopleIn),
  ];
  if (people.length === 0) return { items: [], nextCursor: null };
  const cards = await loadCards(reading, people);

  const rows = [
    ...requestRows.map(row => ({
      id: row.id,
      at: row.createdAt,
      view: viewRequest(reading, row, cards),
    })),
    ...introRows.map(row => ({
      id: row.id,
      at: introTime(row),
      view: viewIntro(reading, row, cards),
    })),
  ];
  const { items, nextCursor } = toPage(
    orderBy(rows, ['at', 'id'], ['desc', 'desc']),
    limit,
    ({ at, id }) => timeKeyOf(at, id),
    ({ view }) => view,
  );
  return { items: compact(items), nextCursor };
}
