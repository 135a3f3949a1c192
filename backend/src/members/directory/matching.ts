import type { ConnectionSearch, MemberSearch } from '@intro-network/contracts/directory';
import { sharedWordForms } from '@intro-network/contracts/sharedWords';
import { SIGNAL_KINDS } from '@intro-network/contracts/signals';
import { type SQL, sql } from 'drizzle-orm';

import { members } from '../../platform/tables/members';
import type { ReadingAs } from '../../platform/work';
import { connectedPair, type MemberRef } from '../../relations/conditions';
import { requireCard } from '../cards';
import { anySignalTerm, searchQuery } from '../searchIndex';

type Search = Pick<MemberSearch, 'q' | 'kind'>;

/** For rows that are known to be the viewer's connections. An empty search sets no condition. */
export const matchesAsConnection = ({ q, kind }: Search) =>
  q ? sql`${members.searchForConnections} @@ ${searchQuery(q, kind)}::tsquery` : undefined;

/** Connections whose signals share a word with what the viewer may see of another member's. */
export async function sharesWords(
  reading: ReadingAs,
  { sharesWith, sharedSignal }: ConnectionSearch,
) {
  if (!sharesWith) return undefined;
  const { signals } = await requireCard(reading, sharesWith);
  const kinds = sharedSignal ? [sharedSignal] : SIGNAL_KINDS;
  const forms = sharedWordForms(kinds.map(kind => signals[kind]?.text ?? '').join(' '));
  return sql`${members.searchForConnections} @@ ${anySignalTerm(forms)}::tsquery`;
}

/**
 * Matches on what this viewer may see of each member. A connection's words include a stranger's, so
 * one index finds the candidates for both.
 */
export const matchesFor = (viewer: MemberRef, words: SQL) => sql`(
  ${members.searchForConnections} @@ ${words} and (${members.searchForMembers} @@ ${words}
    or ${members.id} = ${viewer} or ${connectedPair(viewer, members.id)}))`;
