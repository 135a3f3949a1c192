import { Column, type SQL, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';

/**
 * Selects these fields as one JSON value. The driver and Drizzle both work value by value, which
 * for a page of members takes longer than the rest of the request.
 */
export function packed<Fields extends Record<string, Column | SQL>>(fields: Fields) {
  const readers = Object.entries(fields).map(([key, field]) => ({
    key,
    column: field instanceof Column ? field : undefined,
  }));
  return sql`json_build_array(${sql.join(Object.values(fields), sql`, `)})`.mapWith(
    (values: unknown[]) => {
      const row: Record<string, unknown> = {};
      readers.forEach(({ key, column }, at) => {
        const value = values[at];
        row[key] = column && value !== null ? column.mapFromDriverValue(value) : value;
      });
      return row as SelectResultFields<Fields>;
    },
  );
}
