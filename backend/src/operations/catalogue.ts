import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';

import { type Db, rowsOf } from '../platform/database/database';
import { countMigrations, listMigrations, NewerDatabase } from '../platform/database/migrations';

export interface StoredTable {
  name: string;
  /** Quoted, and without those that the database computes. */
  columns: string;
  parents: string[];
}

/** The tables that the database's migrations made, from the snapshot kept with the last of them. */
async function ownTableNames(db: Db, migrationsFolder: string): Promise<string[]> {
  const last = listMigrations(migrationsFolder)[(await countMigrations(db)) - 1];
  if (!last) throw new NewerDatabase();
  const snapshot = join(migrationsFolder, 'meta', last.tag.replace(/_.*/, '_snapshot.json'));
  const { tables } = JSON.parse(readFileSync(snapshot, 'utf8')) as {
    tables: Record<string, { name: string }>;
  };
  return Object.values(tables).map(({ name }) => name);
}

/** Our tables, each after those that it refers to. Whatever else the database holds is left out. */
export async function listTables(db: Db, migrationsFolder: string): Promise<StoredTable[]> {
  const tables = await rowsOf<StoredTable>(
    db,
    sql`select relname as name,
      string_agg(quote_ident(attname), ', ' order by attnum) as columns,
      array(select confrelid::regclass::text from pg_constraint
        where conrelid = attrelid and contype = 'f' and confrelid <> attrelid) as parents
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace
      and relname in ${await ownTableNames(db, migrationsFolder)}
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname, attrelid order by relname`,
  );
  const ordered = new Set<StoredTable>();
  function place(table: StoredTable) {
    tables.filter(({ name }) => table.parents.includes(name)).forEach(place);
    ordered.add(table);
  }
  tables.forEach(place);
  return [...ordered];
}

/** Where the counters of these tables stand. */
export const listSequences = (db: Db, tables: StoredTable[]) =>
  rowsOf(
    db,
    sql`select sequencename as name, last_value::text as value
    from pg_sequences join pg_depend on objid = to_regclass(quote_ident(sequencename))
    where schemaname = current_schema() and last_value is not null
      and refobjid::regclass::text in ${tables.map(({ name }) => name)}`,
  );

/** The limits that keep a request from hanging would cut a large backup or restore short. */
export const liftTimeLimits = (db: Db) =>
  db.execute(sql`select set_config('statement_timeout', '0', true),
    set_config('idle_in_transaction_session_timeout', '0', true)`);
