import { searchField } from '@intro-network/contracts/search';
import { useEffect, useState } from 'react';

const PAUSE_MS = 200;

/** State for a `SearchField`. `q` is the last valid search, taken once typing pauses. */
export function useSearch() {
  const [value, onChangeText] = useState('');
  const [q, setQ] = useState('');
  const { data: cleaned, error } = searchField.safeParse(value);

  useEffect(() => {
    if (cleaned === undefined) return;
    const timer = setTimeout(() => setQ(cleaned), cleaned ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [cleaned]);

  return { q, field: { value, onChangeText, error: error?.issues[0]?.message } };
}
