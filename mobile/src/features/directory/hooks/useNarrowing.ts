import type { SignalKind } from '@intro-network/contracts/signals';
import { useMemo, useState } from 'react';

import { useSearch } from '@shared/forms/useSearch';

import type { Narrowing } from '../matching';

/** The Directory's search and filters. A kind of signal narrows only a search. */
export function useNarrowing() {
  const { q, field } = useSearch();
  const [kind, setKind] = useState<SignalKind>();
  const [available, setAvailable] = useState(false);
  const narrowing: Narrowing = useMemo(
    () => ({ q, kind: q ? kind : undefined, available }),
    [q, kind, available],
  );

  function clear() {
    field.typed.setState('');
    setKind(undefined);
    setAvailable(false);
  }

  return { narrowing, field, kind, setKind, setAvailable, clear };
}
