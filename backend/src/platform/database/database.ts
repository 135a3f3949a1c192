import { DrizzleQueryError, type SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The database, or a transaction on it. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  transaction: <Result>(job: (db: Db) => Promise<Result>) => Promise<Result>;
  /** Housekeeping that a PostgreSQL server does for itself. */
  maintain?: () => Promise<unknown>;
  close: () => Promise<void>;
}

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** Builds a prepared statement once for each database or transaction that runs it. */
export function statement<Prepared extends object>(build: (db: Db) => Prepared) {
  const built = new WeakMap<Db, Prepared>();
  return (db: Db): Prepared => {
    const prepared = built.get(db) ?? build(db);
    built.set(db, prepared);
    return prepared;
  };
}

/** The row of a query that must return one. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The query returned no row.');
  return row;
}

export async function rowsOf<Row>(db: Db, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

/** Why something failed, for the operator. A failed query's own message is its text and values. */
export function reasonOf(fault: unknown): string {
  const cause = fault instanceof DrizzleQueryError ? fault.cause : fault;
  const { message, code } = cause as NodeJS.ErrnoException;
  return message || String(code);
}
