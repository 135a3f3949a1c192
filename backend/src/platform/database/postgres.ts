import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';

import { SetupError } from '../refusal';
import { type Database, type Db, DRIZZLE_OPTIONS } from './database';

/**
 * Every query is short and reads by index from memory. Compiling one, or starting workers for it,
 * takes longer than running it.
 */
const PLANNER_OPTIONS = '-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1';

/** Instances that start together take turns: the lock ends with this connection. */
async function migrateAlone(connectionString: string, migrationsFolder: string) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((fault: unknown) => {
    const { message, code } = fault as NodeJS.ErrnoException;
    throw new SetupError(`Cannot reach the database at DATABASE_URL: ${message || String(code)}`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder });
  } finally {
    await client.end();
  }
}

export async function openPostgres(
  connectionString: string,
  migrationsFolder: string,
  log: Logger,
): Promise<Database> {
  await migrateAlone(connectionString, migrationsFolder);

  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    statement_timeout: 30_000,
    options: PLANNER_OPTIONS,
  });
  // Without listeners, a dropped connection, idle or in use, would end the process.
  const noteLoss = (err: Error) => log.warn({ err }, 'database connection lost');
  pool.on('error', () => undefined).on('connect', client => client.on('error', noteLoss));

  // Drizzle's own pooled transaction never returns a connection that dies at BEGIN. Keeping one
  // handle for each connection also lets transactions reuse their prepared statements.
  const handles = new WeakMap<pg.PoolClient, Db>();
  async function transaction<Result>(job: (db: Db) => Promise<Result>) {
    const client = await pool.connect();
    const db = handles.get(client) ?? drizzle({ client, ...DRIZZLE_OPTIONS });
    handles.set(client, db);
    return db.transaction(() => job(db)).finally(() => client.release());
  }

  return {
    db: drizzle({ client: pool, ...DRIZZLE_OPTIONS }),
    transaction,
    close: () => pool.end(),
  };
}
