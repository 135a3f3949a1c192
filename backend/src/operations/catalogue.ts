import { type SQL, sql } from 'drizzle-orm';

import { type Db, onlyRow } from '../platform/database/database';

export async function rowsOf<Row>(db: Db, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

export interface StoredTable {
  name: string;
  /** Quoted, and without those that the database computes. */
  columns: string;
  parents: string[];
}

/** Every table, each after the tables that it refers to. */
export async function listTables(db: Db): Promise<StoredTable[]> {
  const tables = await rowsOf<StoredTable>(
    db,
    sql`select relname as name,
      string_agg(quote_ident(attname), ', ' order by attnum) as columns,
      array(select confrelid::regclass::text from pg_constraint
        where conrelid = attrelid and contype = 'f' and confrelid <> attrelid) as parents
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r'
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

export async function countMigrations(db: Db): Promise<number> {
  const query = sql`select count(*)::int as count from drizzle.__drizzle_migrations`;
  return onlyRow(await rowsOf<{ count: number }>(db, query)).count;
}
