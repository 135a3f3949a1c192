import { drizzle } from 'drizzle-orm/node-postgres';
import { noop } from 'es-toolkit';
import pg from 'pg';
import type { Logger } from 'pino';

import { SetupError } from '../refusal';
import { type Database, type Db, DRIZZLE_OPTIONS, reasonOf } from './database';
import { applyMigrations } from './migrations';

/**
 * Every query is short and reads by index from memory. Compiling one, or starting workers for it,
 * takes longer than running it.
 */
const PLANNER_OPTIONS = '-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1';

/** Drizzle hands times to `new Date`, which would misread the server's own choice of style. */
const DATE_OPTIONS = '-c datestyle=ISO';

async function connectAlone(connectionString: string): Promise<pg.Client> {
  try {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
    // A lost connection fails the query under way, which is report enough.
    await client.on('error', noop).connect();
    return client;
  } catch (fault) {
    throw new SetupError(`Cannot reach the database at DATABASE_URL: ${reasonOf(fault)}`);
  }
}

/** Instances that start together take turns: the lock ends with this connection. */
async function migrateAlone(client: pg.Client, migrationsFolder: string) {
  await client.query("select pg_advisory_lock(hashtext('migrations'))");
  await applyMigrations(drizzle({ client }), migrationsFolder);
}

export async function openPostgres(
  connectionString: string,
  migrationsFolder: string | undefined,
  log: Logger,
): Promise<Database> {
  const first = await connectAlone(connectionString);
  try {
    if (migrationsFolder) await migrateAlone(first, migrationsFolder);
  } finally {
    await first.end();
  }

  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    // A new connection must prepare its statements again, so quiet spells keep a few.
    min: 2,
    statement_timeout: 30_000,
    // When either end vanishes without a word, its locks are released and its queries fail.
    idle_in_transaction_session_timeout: 60_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    options: `${PLANNER_OPTIONS} ${DATE_OPTIONS}`,
  });
  // Without listeners, a dropped connection, idle or in use, would end the process.
  const noteLoss = (err: Error) => log.warn({ err }, 'database connection lost');
  pool.on('error', noop).on('connect', client => client.on('error', noteLoss));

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
