import type { MemberCard, MemberFace } from '@intro-network/contracts/members';
import { type SignalSet, visibleSignals } from '@intro-network/contracts/signals';
import { and, type SQL, sql } from 'drizzle-orm';

import { statement } from '../platform/database/database';
import { packed } from '../platform/database/packed';
import { parameter } from '../platform/database/parameter';
import { notFound } from '../platform/refusal';
import { members } from '../platform/tables/members';
import type { ReadingAs } from '../platform/work';
import { connectedPair, type MemberRef, unblockedPair } from '../relations/conditions';

/** The members whom a viewer may see at all: complete, not suspended, and with no block between. */
export const visibleTo = (viewer: MemberRef) =>
  sql<boolean>`(${members.listed} and ${unblockedPair(viewer, members.id)})`;

export const faceColumns = {
  id: members.id,
  name: members.name,
  photoVersion: members.photoVersion,
};

/** For a query of the viewer or their connections alone. Others use `cardColumns`. */
export const CONNECTION_COLUMNS = {
  ...faceColumns,
  headline: members.headline,
  availableUntil: members.availableUntil,
  signals: members.signals,
  connected: sql<boolean>`true`,
};

/** What `toCard` needs. Signals leave the server only through it, or its `signalsFor`. */
export const cardColumns = (viewer: MemberRef) => ({
  ...CONNECTION_COLUMNS,
  connected: connectedPair(viewer, members.id),
});

interface FaceRow {
  id: string;
  name: string;
  photoVersion: string | null;
}

export interface CardRow extends FaceRow {
  headline: string;
  availableUntil: Date | null;
  signals: SignalSet;
  connected: boolean;
}

export function toFace({ id, name, photoVersion }: FaceRow): MemberFace {
  return { id, name, photoUrl: photoVersion && `/api/members/${id}/photo?v=${photoVersion}` };
}

/** A card without its signals. Spelt out, since spreads here took an eighth of a feed request. */
export function toHeading(now: Date, row: CardRow): Omit<MemberCard, 'signals'> {
  const { id, name, photoUrl } = toFace(row);
  const { headline, connected } = row;
  const availableUntil =
    row.availableUntil && row.availableUntil > now ? row.availableUntil.toISOString() : null;
  return { id, name, photoUrl, headline, availableUntil, connected };
}

export const signalsFor = (viewerId: string, row: CardRow) =>
  visibleSignals(row.signals, row.connected || row.id === viewerId);

export const toCard = ({ now, viewerId }: ReadingAs, row: CardRow): MemberCard =>
  Object.assign(toHeading(now, row), { signals: signalsFor(viewerId, row) });

const findCards = statement(db => {
  const viewer = parameter('viewerId', 'uuid');
  const wanted = and(sql`${members.id} = any(${parameter('ids', 'uuid[]')})`, visibleTo(viewer));
  const query = (row: SQL) => db.select({ row }).from(members).where(wanted);
  return packed(db, cardColumns(viewer), query, 'find_cards');
});

/** The cards of these members, in one query. Those hidden from the viewer are left out. */
export async function loadCards(reading: ReadingAs, ids: string[]) {
  const rows = await findCards(reading.db)({ viewerId: reading.viewerId, ids });
  return new Map(rows.map(row => [row.id, toCard(reading, row)]));
}

/** One member's card. An unknown, unlisted or blocked member gets the same 404. */
export async function requireCard(reading: ReadingAs, id: string): Promise<MemberCard> {
  const card = (await loadCards(reading, [id])).get(id);
  if (!card) throw notFound('member');
  return card;
}
