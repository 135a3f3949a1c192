import { type HistoryQuery, messageSeq } from '@intro-network/contracts/chat';
import { and, asc, desc, eq, gt, lt } from 'drizzle-orm';
import * as z from 'zod';

import { readCursor, toPage } from '../platform/paging';
import { messages } from '../platform/tables/chat';
import type { ReadingAs } from '../platform/work';
import { requireSide } from './conversations';
import { toMessage } from './domain';

const DIRECTIONS = {
  back: { beyond: lt, order: desc },
  forward: { beyond: gt, order: asc },
};

/** A cursor keeps its direction, so the next page needs nothing else. */
const historyKey = z.tuple([z.enum(['back', 'forward']), messageSeq]);

/** Pages back from the newest message or from `before`, or forward from `after`. */
export async function readHistory(
  reading: ReadingAs,
  id: string,
  { cursor, limit, before, after }: HistoryQuery,
) {
  await requireSide(reading, id);
  const [direction, from] = readCursor(cursor, historyKey) ?? [
    after === undefined ? 'back' : 'forward',
    after ?? before,
  ];
  const { beyond, order } = DIRECTIONS[direction];
  const rows = await reading.db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.conversationId, id),
        from === undefined ? undefined : beyond(messages.seq, from),
      ),
    )
    .orderBy(order(messages.seq))
    .limit(limit + 1);
  return toPage(rows, limit, row => [direction, row.seq], toMessage);
}
