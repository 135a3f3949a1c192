import { type FeedPage, feedPosition, type FeedQuery } from '@intro-network/contracts/feed';
import * as z from 'zod';

import { readCursor, writeCursor } from '../platform/paging';
import type { ReadingAs } from '../platform/work';
import { findEntries, TOP } from './entries';

const place = z.tuple([z.enum(['older', 'newer']), feedPosition]);
const cursorAt = (...key: z.infer<typeof place>) => writeCursor(key);

/** One page, newest first whichever way its cursor leads. */
export async function readFeed(reading: ReadingAs, query: FeedQuery): Promise<FeedPage> {
  const { cursor, kind, limit, from = TOP } = query;
  const [towards, start] = readCursor(cursor, place) ?? ['older', Math.min(from + 1, TOP)];
  const found = await findEntries(reading, { towards, start, kind, limit: limit + 1 });
  const items = found.slice(0, limit);
  const last = found.length > limit ? items.at(-1) : undefined;
  const onwards = last ? cursorAt(towards, last.position) : null;

  return towards === 'older'
    ? {
        items,
        nextCursor: onwards,
        previousCursor: start === TOP ? null : cursorAt('newer', Math.max(start - 1, 0)),
      }
    : {
        items: items.reverse(),
        nextCursor: cursorAt('older', Math.min(start + 1, TOP)),
        previousCursor: onwards,
      };
}
