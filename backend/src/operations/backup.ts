import { existsSync } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { sql } from 'drizzle-orm';

import type { Db } from '../platform/database/database';
import { clusterIn } from '../platform/database/embedded';
import { openDatabase } from '../platform/database/open';
import { createLog } from '../platform/log';
import { SetupError } from '../platform/refusal';
import type { Settings } from '../platform/settings';
import { header } from './backupFormat';
import { countMigrations, listTables, rowsOf } from './catalogue';

const BATCH_ROWS = 500;

async function* batchesOf(db: Db) {
  for (const { name: table, columns } of await listTables(db)) {
    await db.execute(sql`declare backup cursor for select to_json(stored) as row
      from (select ${sql.raw(columns)} from ${sql.identifier(table)}) stored`);
    const next = () => rowsOf<{ row: unknown }>(db, sql.raw(`fetch ${BATCH_ROWS} from backup`));
    for (let found = await next(); found.length > 0; found = await next()) {
      yield { table, rows: found.map(({ row }) => row) };
    }
    await db.execute(sql`close backup`);
  }
}

/** Writes the data as it stands at one moment. Returns the number of rows. */
async function write(db: Db, file: string): Promise<number> {
  await db.execute(sql`set transaction isolation level repeatable read, read only`);
  let totalRows = 0;
  async function* lines() {
    const line = (content: object) => `${JSON.stringify(content)}\n`;
    yield line({ format: header.shape.format.value, migrations: await countMigrations(db) });
    for await (const batch of batchesOf(db)) {
      totalRows += batch.rows.length;
      yield line(batch);
    }
    const sequences = await rowsOf(
      db,
      sql`select sequencename as name, last_value::text as value
      from pg_sequences where schemaname = current_schema() and last_value is not null`,
    );
    yield line({ totalRows, sequences });
  }

  const handle = await open(file, 'wx', 0o600).catch((fault: unknown) => {
    throw new SetupError(
      `Give a new file's name, in a folder that exists. ${(fault as Error).message}`,
    );
  });
  await pipeline(lines, createGzip(), handle.createWriteStream({ flush: true })).catch(
    async (fault: unknown) => {
      await rm(file);
      throw fault;
    },
  );
  return totalRows;
}

export async function backUp(settings: Settings, migrationsFolder: string, file: string) {
  if (!settings.DATABASE_URL && !existsSync(clusterIn(settings.DATA_DIR))) {
    throw new SetupError(
      `There is no data in ${settings.DATA_DIR}. Check DATA_DIR or DATABASE_URL.`,
    );
  }
  const database = await openDatabase(settings, migrationsFolder, createLog(settings.LOG_LEVEL));
  return database.transaction(db => write(db, file)).finally(database.close);
}
