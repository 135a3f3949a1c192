import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync, gzipSync } from 'node:zlib';

import { omit } from 'es-toolkit';
import { afterAll, expect, it, onTestFinished } from 'vitest';

import { MIGRATIONS } from '../src/main';
import { searchVectorOf } from '../src/members/searchIndex';
import { backUp } from '../src/operations/backup';
import { listTables } from '../src/operations/catalogue';
import { restore } from '../src/operations/restore';
import { openDatabase } from '../src/platform/database/open';
import { createLog } from '../src/platform/log';
import { readSettings } from '../src/platform/settings';
import { httpCaller } from './support/client';
import { createPostgresDatabase, POSTGRES, startCommunity } from './support/community';

/** A backup of the demo community from each release. Add one at each release; never change one. */
const RELEASES = fileURLToPath(new URL('fixtures/releases/', import.meta.url));
const FIRST = join(RELEASES, '0.1.0.jsonl.gz');

const scratch = mkdtempSync(join(tmpdir(), 'intro-backup-'));
afterAll(() => rmSync(scratch, { recursive: true }));
let made = 0;
const newPath = () => join(scratch, String(made++));

/** On the PostgreSQL run, restoring into this is the move from the embedded database. */
async function newStore() {
  if (!POSTGRES) return { DATA_DIR: newPath() };
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  return { DATABASE_URL: url };
}

const restoreTo = (store, file) => restore(readSettings(store), MIGRATIONS, file);
async function backUpFrom(store, file = newPath()) {
  await backUp(readSettings(store), MIGRATIONS, file);
  return file;
}

/** Runs statements on a store, after the given migrations if any, and returns the last one's rows. */
async function runOn(store, statements, migrations) {
  const { db, close } = await openDatabase(readSettings(store), migrations, createLog('silent'));
  let result;
  for (const statement of statements) result = await db.execute(statement);
  await close();
  return result?.rows;
}

const linesOf = file => gunzipSync(readFileSync(file)).toString().trim().split('\n');

function contentsOf(file) {
  const lines = linesOf(file).map(line => JSON.parse(line));
  const rows = lines.flatMap(({ table, rows = [] }) => rows.map(row => ({ table, ...row })));
  return { rows, sequences: lines.at(-1).sequences };
}

/** A release's rows in today's shape. Search terms are derived, and are checked on their own. */
const migrated = rows =>
  rows.map(row => {
    if (row.table === 'entitlements') return omit(row, ['started_at', 'ends_at']);
    if (!('search_for_members' in row)) return row;
    const held = rows.find(each => each.table === 'entitlements' && each.member_id === row.id);
    return {
      ...omit(row, ['search_for_members', 'search_for_connections']),
      premium_since: held?.started_at ?? null,
      premium_until: held?.ends_at ?? null,
    };
  });

async function signInAmara(community) {
  const signIn = { email: 'amara@example.com', password: 'introductions' };
  const { token, member } = await community.nobody.post('/sessions', signIn);
  return { ...httpCaller(community, token), photoUrl: member.photoUrl };
}

it.each(readdirSync(RELEASES))('opens %s whole, and carries it through a backup', async release => {
  const [embedded, target] = [{ DATA_DIR: newPath() }, await newStore()];
  await restoreTo(embedded, join(RELEASES, release));
  await restoreTo(target, await backUpFrom(embedded));
  await runOn(target, [], MIGRATIONS);
  const carried = contentsOf(await backUpFrom(target));
  const { rows, sequences } = contentsOf(join(RELEASES, release));
  expect(carried).toMatchObject({ rows: { length: rows.length }, sequences });
  for (const row of migrated(rows))
    expect(carried.rows).toContainEqual(expect.objectContaining(row));
  for (const member of carried.rows.filter(({ table }) => table === 'members')) {
    expect(searchVectorOf(member).split(' ')).toEqual(
      expect.arrayContaining(member.search.split(' ')),
    );
  }

  const community = await startCommunity(target);
  onTestFinished(() => community.close());
  const amara = await signInAmara(community);
  for (const list of ['/feed', '/notes', '/conversations', '/members?q=amara']) {
    expect((await amara.get(list)).items, list).not.toEqual([]);
  }
  expect((await amara.get(amara.photoUrl.replace('/api', ''))).length).toBeGreaterThan(100);
  await amara.patch('/me/signals', { needNow: { text: 'A word after the restore' } });
});

it('finds members whose search terms were stored in hiragana or Persian letters', async () => {
  const store = await newStore();
  await restoreTo(store, join(RELEASES, '0.1.0-preview.jsonl.gz'));
  const persian = '\u06a9ر\u06ccم';
  const terms = `'ゆい:1A い:1A ${persian}:1A'`;
  await runOn(store, [
    `update members set headline = 'ゆい ${persian}', search_for_members = ${terms},
     search_for_connections = ${terms} where name like 'Priya%'`,
  ]);

  const community = await startCommunity(store);
  onTestFinished(() => community.close());
  const amara = await signInAmara(community);
  for (const q of ['ゆい', 'ユイ', persian, '\u0643ر\u064aم']) {
    const { items } = await amara.get(`/members?q=${encodeURIComponent(q)}`);
    expect(items, q).toMatchObject([{ name: expect.stringMatching(/^Priya/) }]);
  }
});

it('restores nothing from a damaged file, and overwrites neither data nor a backup', async () => {
  const store = await newStore();
  const fileOf = content => {
    const file = newPath();
    writeFileSync(file, content);
    return file;
  };
  await expect(restoreTo(store, newPath())).rejects.toThrow('There is no file');
  for (const damaged of [
    fileOf('not a backup'),
    fileOf(readFileSync(FIRST).subarray(0, -2000)),
    fileOf(gzipSync(linesOf(FIRST).slice(0, -1).join('\n'))),
  ]) {
    await expect(restoreTo(store, damaged)).rejects.toThrow('not a whole Intro Network backup');
  }
  const repeated = fileOf(gzipSync([0, 1, 1].map(at => linesOf(FIRST)[at]).join('\n')));
  await expect(restoreTo(store, repeated)).rejects.toThrow(/^Nothing was restored. duplicate key/);
  const newer = fileOf(gzipSync('{"format":"intro-network-backup","migrations":999}'));
  await expect(restoreTo(store, newer)).rejects.toThrow('newer version');

  expect(await restoreTo(store, FIRST)).toBe(contentsOf(FIRST).rows.length);
  await expect(restoreTo(store, FIRST)).rejects.toThrow('empty database');
  await expect(backUpFrom(store, newer)).rejects.toThrow('a new file’s name');
  await expect(backUpFrom(store, join(newPath(), 'lost'))).rejects.toThrow('No backup was written');
  await expect(backUpFrom(await newStore())).rejects.toThrow('There is no data');
  expect(readdirSync(scratch).join()).not.toContain('partial');
});

it('carries every table of its own and any text, and leaves other tables alone', async () => {
  const [source, target] = [await newStore(), await newStore()];
  const theirs = ['create table payroll (id serial)', 'insert into payroll default values'];
  const tables = 'select tablename from pg_tables where schemaname = current_schema() order by 1';
  await restoreTo(source, FIRST);
  const { db, close } = await openDatabase(readSettings(source), MIGRATIONS, createLog('silent'));
  const listed = (await listTables(db, MIGRATIONS)).map(({ name }) => name);
  const stored = (await db.execute(tables)).rows.map(({ tablename }) => tablename);
  await close();
  expect(listed.sort()).toEqual(stored.sort());

  const text = 'A line\u2028pasted\u2029from Notes,\n"quoted" \\ 🏳️‍🌈';
  await runOn(source, [...theirs, `update notes set discussed = '${text}'`]);
  await runOn(target, theirs);
  const file = await backUpFrom(source);
  await restoreTo(target, file);

  expect(linesOf(file).join()).not.toContain('payroll');
  expect(
    await runOn(target, ['select distinct discussed, payroll.id from notes, payroll']),
  ).toEqual([{ discussed: text, id: 1 }]);
});

it('neither upgrades a database by backing it up, nor serves one that is ahead of it', async () => {
  const later = newPath();
  cpSync(MIGRATIONS, later, { recursive: true });
  const journal = join(later, 'meta', '_journal.json');
  const { entries } = JSON.parse(readFileSync(journal, 'utf8'));
  const addMigration = when =>
    writeFileSync(journal, JSON.stringify({ entries: [...entries, { tag: '9999_later', when }] }));
  writeFileSync(join(later, '9999_later.sql'), 'alter table notes add mood text');
  const store = await newStore();
  await runOn(store, [], MIGRATIONS);

  addMigration(entries.at(-1).when - 1);
  await expect(runOn(store, [], later)).rejects.toThrow('passed over');
  addMigration(entries.at(-1).when + 1);
  const file = newPath();
  await backUp(readSettings(store), later, file);
  expect(JSON.parse(linesOf(file)[0]).migrations).toBe(entries.length);

  await runOn(store, [], later);
  await expect(startCommunity(store)).rejects.toThrow('newer version');
  await expect(backUpFrom(store)).rejects.toThrow('newer version');
  await expect(restoreTo(store, FIRST)).rejects.toThrow('empty database');
});

it.runIf(POSTGRES)('reads times rightly whatever date style PostgreSQL prefers', async () => {
  const store = await newStore();
  const name = new URL(store.DATABASE_URL).pathname.slice(1);
  await runOn(store, [`alter database ${name} set datestyle = 'SQL, DMY'`]);
  const [{ at }] = await runOn(store, ["select '2030-02-01 12:00Z'::timestamptz as at"]);
  expect(new Date(at).toISOString()).toBe('2030-02-01T12:00:00.000Z');
});

it('keeps the embedded database at the PostgreSQL version of released data folders', async () => {
  const store = { DATA_DIR: newPath() };
  await (await startCommunity(store)).close();
  expect(readFileSync(join(store.DATA_DIR, 'database', 'PG_VERSION'), 'utf8')).toBe('19\n');

  writeFileSync(join(store.DATA_DIR, 'database', 'PG_VERSION'), '12\n');
  await expect(startCommunity(store)).rejects.toThrow('Cannot open the database in');
});

it('puts no database among files that are not its own', async () => {
  const DATA_DIR = newPath();
  mkdirSync(join(DATA_DIR, 'database', 'seeds'), { recursive: true });
  await expect(startCommunity({ DATA_DIR })).rejects.toThrow('Set DATA_DIR to another folder');
  expect(readdirSync(join(DATA_DIR, 'database'))).toEqual(['seeds']);
});
