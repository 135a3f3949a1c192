import { LRUCache } from 'lru-cache';

import { MINUTE } from './clock';

const KEYS_COUNTED = 100_000;

/** Counts uses by key on this instance. The result says whether one more is within the limit. */
export function minuteLimit(limit: number) {
  const minutes = new LRUCache<string, { endsAt: number; uses: number }>({ max: KEYS_COUNTED });

  return (key: string, now: Date): boolean => {
    let minute = minutes.get(key);
    if (!minute || minute.endsAt <= now.getTime()) {
      minute = { endsAt: now.getTime() + MINUTE, uses: 0 };
      minutes.set(key, minute);
    }
    return ++minute.uses <= limit;
  };
}
