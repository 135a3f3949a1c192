import type { Page } from '@intro-network/contracts/common';
import { attempt } from 'es-toolkit';
import type * as z from 'zod';

import { fieldRefusal } from './refusal';

export const writeCursor = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');

/** The sort key that a cursor holds, or undefined for the first page. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  const [, read] = attempt(() =>
    key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString())),
  );
  if (read !== null) return read;
  throw fieldRefusal('invalid', 'cursor', 'That cursor is not valid. Start from the first page.');
}

/** Makes a page from up to `limit + 1` rows: the extra one shows that more follow. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
  itemOf: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(itemOf),
    nextCursor: last ? writeCursor(keyOf(last)) : null,
  };
}
