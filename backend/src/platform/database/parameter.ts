import { type Placeholder, sql } from 'drizzle-orm';

type SqlType = 'bigint' | 'int' | 'text' | 'text[]' | 'timestamptz' | 'tsquery' | 'uuid' | 'uuid[]';

/**
 * A prepared statement's parameter, out of the planner's sight. PostgreSQL plans a statement again
 * at each call for as long as knowing its values seems to help, which costs more than running it.
 */
export const parameter = (name: string, type: SqlType) =>
  sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`;

/** The same, named `limit`. Drizzle's `limit()` takes any SQL, though its type does not say so. */
export const LIMIT = parameter('limit', 'int') as unknown as Placeholder;
