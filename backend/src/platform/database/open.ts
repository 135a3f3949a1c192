import { existsSync } from 'node:fs';

import type { Logger } from 'pino';

import { createLog } from '../log';
import { SetupError } from '../refusal';
import type { Settings } from '../settings';
import type { Database } from './database';
import { clusterIn, openOnDisk } from './embedded';
import { countMigrations } from './migrations';
import { openPostgres } from './postgres';

/** The database that the settings name, migrated if a folder of migrations is given. */
export const openDatabase = (
  settings: Settings,
  migrationsFolder: string | undefined,
  log: Logger,
) =>
  settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL, migrationsFolder, log)
    : openOnDisk(settings.DATA_DIR, migrationsFolder);

/** Where the data is, in words that hold no password. */
export const placeOf = ({ DATABASE_URL, DATA_DIR }: Settings) =>
  DATABASE_URL ? 'the database at DATABASE_URL' : DATA_DIR;

/** For a command that works on the data as it stands: nothing is created or migrated. */
export async function withExistingDatabase<Result>(
  settings: Settings,
  job: (database: Database) => Promise<Result>,
): Promise<Result> {
  const noData = new SetupError(
    `There is no data in ${placeOf(settings)}. Check DATA_DIR or DATABASE_URL.`,
  );
  if (!settings.DATABASE_URL && !existsSync(clusterIn(settings.DATA_DIR))) throw noData;
  const database = await openDatabase(settings, undefined, createLog(settings.LOG_LEVEL));
  try {
    if ((await countMigrations(database.db)) === 0) throw noData;
    return await job(database);
  } finally {
    await database.close();
  }
}
