import { and, type SQL, sql } from 'drizzle-orm';

/** A condition that is tested row by row, since neither an index nor a join can serve this form. */
export const unindexed = (...conditions: (SQL | undefined)[]) =>
  sql`(${and(...conditions)}) is true`;
