import type { Logger } from 'pino';

import type { Settings } from '../settings';
import { openOnDisk } from './embedded';
import { openPostgres } from './postgres';

/** The database that the settings name, migrated. */
export const openDatabase = (settings: Settings, migrationsFolder: string, log: Logger) =>
  settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL, migrationsFolder, log)
    : openOnDisk(settings.DATA_DIR, migrationsFolder);
