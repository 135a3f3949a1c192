import { createReadStream } from 'node:fs';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { sql } from 'drizzle-orm';

import type { Db } from '../platform/database/database';
import { openDatabase } from '../platform/database/open';
import { createLog } from '../platform/log';
import { SetupError } from '../platform/refusal';
import type { Settings } from '../platform/settings';
import { batch, header, trailer } from './backupFormat';
import { countMigrations, listTables, rowsOf } from './catalogue';

const damaged = (why: string) =>
  new SetupError(`That is not a whole Intro Network backup (${why}). Nothing was restored.`);

async function* linesOf(file: string): AsyncGenerator {
  const input = pipeline(createReadStream(file), createGunzip(), () => undefined);
  try {
    for await (const line of createInterface({ input })) yield JSON.parse(line);
  } catch (fault) {
    throw damaged(fault instanceof SyntaxError ? 'it is not JSON' : (fault as Error).message);
  }
}

/** Runs `job` with a folder of only the first migrations, which give the tables the backup's shape. */
async function withFirstMigrations<Result>(
  all: string,
  count: number,
  job: (folder: string) => Promise<Result>,
) {
  const journalIn = (folder: string) => join(folder, 'meta', '_journal.json');
  const { entries } = JSON.parse(await readFile(journalIn(all), 'utf8')) as { entries: unknown[] };
  if (count > entries.length) {
    throw new SetupError(
      'That backup was made by a newer version of Intro Network. Upgrade first.',
    );
  }
  const folder = await mkdtemp(join(tmpdir(), 'intro-network-'));
  await cp(all, folder, { recursive: true });
  await writeFile(journalIn(folder), JSON.stringify({ entries: entries.slice(0, count) }));
  return job(folder).finally(() => rm(folder, { recursive: true }));
}

async function load(db: Db, migrations: number, lines: AsyncIterable<unknown>): Promise<number> {
  const inUse = (await rowsOf(db, sql`select from members limit 1`)).length > 0;
  if (inUse || (await countMigrations(db)) !== migrations) {
    throw new SetupError(
      'Restore needs an empty database. Point DATA_DIR or DATABASE_URL at a new one.',
    );
  }
  const tables = await listTables(db);
  // A server that was started once, and never used, has left rows such as its claim link.
  await db.execute(
    sql`truncate ${sql.join(
      tables.map(({ name }) => sql.identifier(name)),
      sql`, `,
    )}`,
  );

  let loaded = 0;
  let last: unknown;
  for await (const line of lines) {
    const { table: name, rows } = batch.safeParse(line).data ?? {};
    const table = tables.find(each => each.name === name);
    if (table && rows) {
      const [into, columns] = [sql.identifier(table.name), sql.raw(table.columns)];
      await db.execute(sql`insert into ${into} (${columns}) overriding system value
        select ${columns} from json_populate_recordset(null::${into}, ${JSON.stringify(rows)}::text::json)`);
      loaded += rows.length;
    }
    last = line;
  }
  const { data: end } = trailer.safeParse(last);
  if (end?.totalRows !== loaded) throw damaged('rows are missing');

  for (const { name, value } of end.sequences)
    await db.execute(sql`select setval(${name}, ${value})`);
  return loaded;
}

/** Loads all of a backup or none of it. The server applies any newer migrations when it starts. */
export async function restore(settings: Settings, migrationsFolder: string, file: string) {
  const lines = linesOf(file);
  const { migrations } = header.safeParse((await lines.next()).value).data ?? {};
  if (!migrations) throw damaged('it has no header');

  return withFirstMigrations(migrationsFolder, migrations, async folder => {
    const database = await openDatabase(settings, folder, createLog(settings.LOG_LEVEL));
    try {
      const rows = await database.transaction(db => load(db, migrations, lines));
      await database.db.execute(sql`analyze`);
      return rows;
    } finally {
      await database.close();
    }
  });
}
