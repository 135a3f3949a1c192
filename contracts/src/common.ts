import * as z from 'zod';

import { PAGE_SIZE } from './limits';

export const recordId = z.guid({ error: 'That id is not valid.' }).toLowerCase();
export const byId = z.object({ id: recordId });
export const byMemberId = z.object({ memberId: recordId });

/** An ISO 8601 time with a zone. */
export const instant = z.iso.datetime({
  offset: true,
  error: 'Give a date and time with its zone, such as 2030-07-01T18:00:00Z.',
});

/** The reply of a write that has nothing to report. */
export const done = z.object({});

const limitRule = { error: `The limit must be a whole number from 1 to ${PAGE_SIZE.max}.` };

export const pageQuery = z.object({
  cursor: z.string().max(8192).optional(),
  limit: z.coerce
    .number<number>(limitRule)
    .int(limitRule)
    .min(1, limitRule)
    .max(PAGE_SIZE.max, limitRule)
    .default(PAGE_SIZE.usual),
});

export type PageQuery = z.infer<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
