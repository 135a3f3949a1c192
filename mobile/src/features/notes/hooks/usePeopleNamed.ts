import { directoryApi } from '@intro-network/contracts/directory';
import { PAGE_SIZE } from '@intro-network/contracts/limits';
import type { MemberCard } from '@intro-network/contracts/members';
import { indexTerms, searchMatcher } from '@intro-network/contracts/search';
import { uniqBy } from 'es-toolkit';

import { usePages } from '@core/api/reads';
import { useSavedConnections } from '@shared/members/savedConnections';

const SHOWN = 5;

/** Members by name, connections first. Those are kept on the device, so they are found offline. */
export function usePeopleNamed(q: string) {
  const connections = useSavedConnections();
  const everyone = usePages(
    directoryApi.list,
    { query: { q, limit: PAGE_SIZE.max } },
    { enabled: q !== '', keepPrevious: true },
  );

  const matches = searchMatcher(q);
  const known: MemberCard[] = q ? [...(connections?.items ?? []), ...(everyone.items ?? [])] : [];
  const people = uniqBy(known, ({ id }) => id)
    .filter(({ name }) => matches(indexTerms(name)))
    .slice(0, SHOWN);
  return { people, noneFound: q !== '' && people.length === 0 && !everyone.isFetching };
}
