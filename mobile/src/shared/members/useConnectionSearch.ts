import { directoryApi } from '@intro-network/contracts/directory';
import type { MemberCard } from '@intro-network/contracts/members';
import { searchMatcher } from '@intro-network/contracts/search';
import { sharedWordForms } from '@intro-network/contracts/sharedWords';
import type { SignalKind } from '@intro-network/contracts/signals';
import { intersection } from 'es-toolkit';
import { useMemo } from 'react';

import { wasUnreachable } from '@core/api/http';
import { usePages } from '@core/api/reads';

import { cardTerms, signalTerms } from './cardTerms';
import { useSavedConnections } from './savedConnections';

export interface SharedSignal {
  memberId: string;
  kind: SignalKind;
  text: string;
}

/**
 * My connections that match `q` and share words with `shared`. While the server is out of reach the
 * saved ones are searched instead, and `partial` says that those are not all.
 */
export function useConnectionSearch(q: string, shared: SharedSignal | undefined) {
  const list = usePages(
    directoryApi.connections,
    { query: { q: q || undefined, sharesWith: shared?.memberId, sharedSignal: shared?.kind } },
    { keepPrevious: true, fleeting: Boolean(q || shared) },
  );
  const saved = useSavedConnections();
  const sharedTermsOf = useMemo(() => {
    const forms = shared && sharedWordForms(shared.text);
    return (member: MemberCard) => (forms ? intersection(signalTerms(member), forms) : []);
  }, [shared]);

  const offline = wasUnreachable(list.error);
  if (!offline || !saved || saved.items.length < (list.items?.length ?? 0)) {
    return { list, sharedTermsOf, partial: false };
  }
  const matches = searchMatcher(q);
  const items = saved.items.filter(
    member => matches(cardTerms(member)) && (!shared || sharedTermsOf(member).length > 0),
  );
  return {
    list: { items, refetch: list.refetch },
    sharedTermsOf,
    partial: saved.nextCursor !== null,
  };
}
