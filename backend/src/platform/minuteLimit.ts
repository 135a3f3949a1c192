import type { Redis } from 'ioredis';
import { LRUCache } from 'lru-cache';

import { type Clock, MINUTE } from './clock';

const KEYS_COUNTED = 100_000;

/** Counts one more use of a key, and says whether it is within the minute's limit. */
type Allowance = (key: string) => Promise<boolean>;

/** Makes a limit. Its name keeps its counts apart from those of other limits. */
export type MinuteLimit = (name: string, limit: number) => Allowance;

export const limitsInMemory =
  (clock: Clock): MinuteLimit =>
  (_name, limit) => {
    const minutes = new LRUCache<string, { endsAt: number; uses: number }>({ max: KEYS_COUNTED });
    return key => {
      const now = clock().getTime();
      let minute = minutes.get(key);
      if (!minute || minute.endsAt <= now) {
        minute = { endsAt: now + MINUTE, uses: 0 };
        minutes.set(key, minute);
      }
      return Promise.resolve(++minute.uses <= limit);
    };
  };

const COUNT = `local uses = redis.call('incr', KEYS[1])
  if uses == 1 then redis.call('pexpire', KEYS[1], ${MINUTE}) end
  return uses`;

/** Counts that all instances share. */
export const limitsInRedis =
  (redis: Redis): MinuteLimit =>
  (name, limit) =>
  async key =>
    Number(await redis.eval(COUNT, 1, `limit:${name}:${key}`)) <= limit;
