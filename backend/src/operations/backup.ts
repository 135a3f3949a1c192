import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';

import { sql } from 'drizzle-orm';

import { type Db, reasonOf, rowsOf } from '../platform/database/database';
import { countMigrations } from '../platform/database/migrations';
import { withExistingDatabase } from '../platform/database/open';
import { SetupError } from '../platform/refusal';
import type { Settings } from '../platform/settings';
import { header } from './backupFormat';
import { liftTimeLimits, listSequences, listTables, type StoredTable } from './catalogue';

/** Few enough that a batch of photos fits in memory with ease. */
const BATCH_ROWS = 100;

async function* batchesOf(db: Db, tables: StoredTable[]) {
  for (const { name: table, columns } of tables) {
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
async function write(db: Db, migrationsFolder: string, file: string): Promise<number> {
  await db.execute(sql`set transaction isolation level repeatable read, read only`);
  await liftTimeLimits(db);
  const tables = await listTables(db, migrationsFolder);

  let totalRows = 0;
  async function* lines() {
    const line = (content: object) => `${JSON.stringify(content)}\n`;
    yield line({ format: header.shape.format.value, migrations: await countMigrations(db) });
    for await (const batch of batchesOf(db, tables)) {
      totalRows += batch.rows.length;
      yield line(batch);
    }
    yield line({ totalRows, sequences: await listSequences(db, tables) });
  }
  const output = createWriteStream(file, { flags: 'wx', mode: 0o600, flush: true });
  await pipeline(lines, createGzip(), output);
  return totalRows;
}

/** The file takes its name only once it is whole, so one cut short cannot pass for a backup. */
export async function backUp(settings: Settings, migrationsFolder: string, file: string) {
  if (!file || existsSync(file)) {
    throw new SetupError('Give a new file’s name. A backup never replaces another.');
  }
  const partial = `${file}.${process.pid}.partial`;
  return withExistingDatabase(settings, async ({ transaction }) => {
    try {
      const rows = await transaction(db => write(db, migrationsFolder, partial));
      await rename(partial, file);
      return rows;
    } catch (fault) {
      if (existsSync(partial)) await rm(partial);
      throw new SetupError(`No backup was written. ${reasonOf(fault)}`);
    }
  });
}
