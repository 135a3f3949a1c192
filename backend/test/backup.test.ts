import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync, gzipSync } from 'node:zlib';

import { afterAll, expect, it, onTestFinished } from 'vitest';

import { MIGRATIONS } from '../src/main';
import { backUp } from '../src/operations/backup';
import { restore } from '../src/operations/restore';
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

const linesOf = file => gunzipSync(readFileSync(file)).toString().trim().split('\n');

function contentsOf(file) {
  const lines = linesOf(file).map(line => JSON.parse(line));
  const rows = lines.flatMap(({ table, rows = [] }) => rows.map(row => ({ table, ...row })));
  return { rows, sequences: lines.at(-1).sequences };
}

it.each(readdirSync(RELEASES))('opens %s whole, and carries it through a backup', async release => {
  const [embedded, target] = [{ DATA_DIR: newPath() }, await newStore()];
  await restoreTo(embedded, join(RELEASES, release));
  await restoreTo(target, await backUpFrom(embedded));
  expect(contentsOf(await backUpFrom(target))).toMatchObject(contentsOf(join(RELEASES, release)));

  const community = await startCommunity(target);
  onTestFinished(() => community.close());
  const signIn = { email: 'amara@example.com', password: 'introductions' };
  const { token, member } = await community.nobody.post('/sessions', signIn);
  const amara = httpCaller(community, token);
  for (const list of ['/feed', '/notes', '/conversations', '/members?q=amara']) {
    expect((await amara.get(list)).items, list).not.toEqual([]);
  }
  expect((await amara.get(member.photoUrl.replace('/api', ''))).length).toBeGreaterThan(100);
  await amara.patch('/me/signals', { needNow: { text: 'A word after the restore' } });
});

it('restores nothing from a damaged file, and overwrites neither data nor a backup', async () => {
  const store = await newStore();
  const fileOf = content => {
    const file = newPath();
    writeFileSync(file, content);
    return file;
  };
  for (const damaged of [
    newPath(),
    fileOf('not a backup'),
    fileOf(readFileSync(FIRST).subarray(0, -2000)),
    fileOf(gzipSync(linesOf(FIRST).slice(0, -1).join('\n'))),
  ]) {
    await expect(restoreTo(store, damaged)).rejects.toThrow('not a whole Intro Network backup');
  }
  const newer = fileOf(gzipSync('{"format":"intro-network-backup","migrations":999}'));
  await expect(restoreTo(store, newer)).rejects.toThrow('newer version');

  expect(await restoreTo(store, FIRST)).toBe(contentsOf(FIRST).rows.length);
  await expect(restoreTo(store, FIRST)).rejects.toThrow('empty database');
  await expect(backUpFrom(store, newer)).rejects.toThrow("a new file's name");
  await expect(backUpFrom({ DATA_DIR: newPath() })).rejects.toThrow('There is no data');
});

it('keeps the embedded database at the PostgreSQL version of released data folders', async () => {
  const store = { DATA_DIR: newPath() };
  await (await startCommunity(store)).close();
  expect(readFileSync(join(store.DATA_DIR, 'database', 'PG_VERSION'), 'utf8')).toBe('19\n');
});
