import { introsApi, type SectionItem } from '@intro-network/contracts/intros';
import { requestsApi } from '@intro-network/contracts/requests';

import { problemOf } from '@core/api/http';
import { cachedItems, useRead } from '@core/api/reads';

const READS = { request: requestsApi.read, intro: introsApi.read };

const fromLists = (id: string) => cachedItems(introsApi.list).find(item => item.id === id);

/** One request or intro. Until the server answers, and while offline, it is a cached list's copy. */
export function useListedItem(kind: SectionItem['kind'], id: string) {
  const { data, error, refetch } = useRead(READS[kind], { params: { id } }, { fleeting: true });
  const isGone = problemOf(error).code === 'not_found';
  return { data: data ?? (isGone ? undefined : fromLists(id)), error, refetch };
}
