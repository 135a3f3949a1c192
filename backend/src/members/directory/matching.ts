import type { ConnectionSearch, MemberSearch } from '@intro-network/contracts/directory';
import { sharedWordForms } from '@intro-network/contracts/sharedWords';
import { SIGNAL_KINDS } from '@intro-network/contracts/signals';
import { type SQL, sql } from 'drizzle-orm';

import { members } from '../../platform/tables/members';
import type { ReadingAs } from '../../platform/work';
import { requireCard } from '../cards';
import { anySignalTerm, searchQuery } from '../searchIndex';

type Search = Pick<MemberSearch, 'q' | 'kind'>;

const wordsOf = ({ q, kind }: Search) => (q ? sql`${searchQuery(q, kind)}::tsquery` : undefined);

/** For rows that are known to be the viewer's connections. An empty search sets no condition. */
export function matchesAsConnection(search: Search): SQL | undefined {
  const words = wordsOf(search);
  return words && sql`${members.searchForConnections} @@ ${words}`;
}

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
 * Matches on what this viewer may see of each member. The few who match as connections are found
 * first, as an array, so that the OR can still use the search index.
 */
export function matchesFor(viewerId: string, search: Search): SQL | undefined {
  const words = wordsOf(search);
  if (!words) return undefined;
  return sql`(${members.searchForMembers} @@ ${words} or ${members.id} = any(array(
    select near.id from members near
    where near.id = any(${viewerId}::uuid || array(
        select link.other_id from connections link where link.member_id = ${viewerId}))
      and near.search_for_connections @@ ${words})))`;
}
