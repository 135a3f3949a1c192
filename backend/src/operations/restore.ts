import { createReadStream, existsSync } from 'node:fs';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { getTableName, sql } from 'drizzle-orm';

import { type Db, reasonOf, rowsOf } from '../platform/database/database';
import { journalIn, listMigrations, NewerDatabase } from '../platform/database/migrations';
import { openDatabase } from '../platform/database/open';
import { createLog } from '../platform/log';
import { SetupError } from '../platform/refusal';
import type { Settings } from '../platform/settings';
import { passwordAttempts } from '../platform/tables/accounts';
import { curatorClaims } from '../platform/tables/curation';
import { batch, header, trailer } from './backupFormat';
import { liftTimeLimits, listTables, type StoredTable } from './catalogue';

/** What a server that was started, and never used, may have stored. */
const LEFTOVERS: string[] = [getTableName(curatorClaims), getTableName(passwordAttempts)];

const damaged = (why: string) =>
  new SetupError(`That is not a whole Intro Network backup (${why}). Nothing was restored.`);

const notEmpty = () =>
  new SetupError('Restore needs an empty database. Point DATA_DIR or DATABASE_URL at a new one.');

/** Not `readline`: it reads far ahead, and on Node 24 also splits at a U+2028 in members' text. */
async function* linesOf(file: string): AsyncGenerator {
  const input = pipeline(createReadStream(file), createGunzip(), () => undefined);
  let begun = '';
  try {
    for await (const chunk of input.setEncoding('utf8') as AsyncIterable<string>) {
      const [first = '', ...rest] = chunk.split('\n');
      begun += first;
      for (const next of rest) {
        yield JSON.parse(begun);
        begun = next;
      }
    }
    if (begun) yield JSON.parse(begun);
  } catch (fault) {
    throw damaged(fault instanceof SyntaxError ? 'it is not JSON' : reasonOf(fault));
  }
}

/** Runs `job` with a folder of only the first migrations, which give the tables the backup's shape. */
async function withFirstMigrations<Result>(
  all: string,
  count: number,
  job: (folder: string) => Promise<Result>,
) {
  const entries = listMigrations(all);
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

async function requireEmpty(db: Db, tables: StoredTable[]) {
  for (const { name } of tables) {
    const table = sql.identifier(name);
    // A running server must wait, so that nothing is added between this look and the load.
    await db.execute(sql`lock table ${table} in exclusive mode`);
    if (LEFTOVERS.includes(name)) await db.execute(sql`delete from ${table}`);
    else if ((await rowsOf(db, sql`select from ${table} limit 1`)).length > 0) throw notEmpty();
  }
}

async function load(db: Db, migrationsFolder: string, lines: AsyncIterable<unknown>) {
  await liftTimeLimits(db);
  const tables = await listTables(db, migrationsFolder);
  await requireEmpty(db, tables);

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

  for (const { name, value } of end.sequences) {
    await db.execute(sql`select setval(${name}, ${value})`);
  }
  for (const { name } of tables) await db.execute(sql`analyze ${sql.identifier(name)}`);
  return loaded;
}

/** Loads all of a backup or none of it. The server applies any newer migrations when it starts. */
export async function restore(settings: Settings, migrationsFolder: string, file: string) {
  if (!existsSync(file)) throw new SetupError(`There is no file named ${file}.`);
  const lines = linesOf(file);
  const { migrations } = header.safeParse((await lines.next()).value).data ?? {};
  if (!migrations) throw damaged('it has no header');

  return withFirstMigrations(migrationsFolder, migrations, async folder => {
    const database = await openDatabase(settings, folder, createLog(settings.LOG_LEVEL));
    return database.transaction(db => load(db, folder, lines)).finally(database.close);
  }).catch((fault: unknown) => {
    if (fault instanceof NewerDatabase) throw notEmpty();
    if (fault instanceof SetupError) throw fault;
    throw new SetupError(`Nothing was restored. ${reasonOf(fault)}`);
  });
}
