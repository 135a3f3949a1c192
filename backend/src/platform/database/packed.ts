import { Column, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

import { type Db, onlyRow } from './database';

/**
 * Fetches a query's rows, in order, as one JSON value. The driver and Drizzle both work value by
 * value, which for a page of members takes longer than the rest of the request.
 *
 * `query` must select the `row` that it is given, and nothing else. With a `name`, the database
 * keeps it as a prepared statement.
 */
export function packed<Fields extends Record<string, Column | SQL>>(
  db: Db,
  fields: Fields,
  query: (row: SQL) => SQLWrapper,
  name = '',
) {
  const readers = Object.entries(fields).map(([key, field]) => ({
    key,
    column: field instanceof Column ? field : undefined,
  }));
  function unpack(values: unknown[]) {
    const row: Record<string, unknown> = {};
    readers.forEach(({ key, column }, at) => {
      const value = values[at];
      row[key] = column && value !== null ? column.mapFromDriverValue(value) : value;
    });
    return row as SelectResultFields<Fields>;
  }

  const row = sql`json_build_array(${sql.join(Object.values(fields), sql`, `)})`;
  const prepared = db
    .select({ rows: sql<unknown[][]>`array_to_json(array${query(row)})` })
    .from(sql`(select) as once`)
    .prepare(name);
  return async (values?: Record<string, unknown>) =>
    onlyRow(await prepared.execute(values)).rows.map(unpack);
}
