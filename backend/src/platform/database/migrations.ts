import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { SetupError } from '../refusal';
import { type Db, onlyRow, reasonOf, rowsOf } from './database';

export class NewerDatabase extends SetupError {
  override message =
    'The database belongs to a newer version of Intro Network. Install that version, or restore an earlier backup into a new database.';
}

export const journalIn = (folder: string) => join(folder, 'meta', '_journal.json');

export const listMigrations = (folder: string) =>
  (JSON.parse(readFileSync(journalIn(folder), 'utf8')) as { entries: { tag: string }[] }).entries;

/** How many migrations the database has had: 0 when it was never set up. */
export async function countMigrations(db: Db): Promise<number> {
  const ledger = sql`select where to_regclass('drizzle.__drizzle_migrations') is not null`;
  if ((await rowsOf(db, ledger)).length === 0) return 0;
  const query = sql`select count(*)::int as count from drizzle.__drizzle_migrations`;
  return onlyRow(await rowsOf<{ count: number }>(db, query)).count;
}

/**
 * Runs Drizzle's migrator. That applies whatever is dated after the database's last migration, and
 * says nothing of a database that is ahead, or of a migration that it passed over.
 */
export async function applyMigrations(db: NodePgDatabase, migrationsFolder: string) {
  await migrate(db, { migrationsFolder }).catch((fault: unknown) => {
    throw new SetupError(
      `Cannot create or upgrade the tables: ${reasonOf(fault)}. The database must be UTF-8 with ICU, belong to its user, and serve Intro Network alone.`,
    );
  });
  const [applied, known] = [await countMigrations(db), listMigrations(migrationsFolder).length];
  if (applied > known) throw new NewerDatabase();
  if (applied < known) {
    throw new SetupError('A migration was passed over, since the database has a later-dated one.');
  }
}
