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
