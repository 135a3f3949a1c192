import { execSync } from 'node:child_process';
import { mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, it } from 'vitest';

import { completeProfile, signUp } from '../backend/test/support/people';
import { spawnServer } from '../backend/test/support/serverProcess';
import packageInfo from '../package.json' with { type: 'json' };

const folder = mkdtempSync(join(tmpdir(), 'intro-package-'));
const DATA_DIR = join(folder, 'data');
const run = (variables, ...words) =>
  spawnServer({ DATA_DIR, ...variables }, [
    realpathSync(join(folder, 'node_modules/.bin/intro-network')),
    ...words,
  ]);

async function outcomeOf(...call) {
  const command = run(...call);
  return [await command.ended, command.output()];
}

beforeAll(() => {
  execSync(`npm pack --loglevel=error --pack-destination "${folder}"`, { stdio: 'pipe' });
  const [tarball] = readdirSync(folder);
  execSync(`npm install --prefix=. --loglevel=error ./${tarball}`, { cwd: folder, stdio: 'pipe' });
}, 900_000);
afterAll(() => rmSync(folder, { recursive: true }));

it('serves the app and the admin, and makes an introduction, installed from its tarball', async () => {
  const server = { origin: await run({}).listening() };

  for (const page of ['/directory', '/admin']) {
    const shell = await (await fetch(server.origin + page)).text();
    const script = await fetch(server.origin + /<script[^>]* src="([^"]+)"/.exec(shell)[1]);
    expect(script.headers.get('content-type')).toContain('javascript');
    const fonts = (await script.text()).match(/\/assets\/[^"]+\.ttf/g) ?? [];
    for (const font of fonts)
      expect((await fetch(server.origin + font, { method: 'HEAD' })).status).toBe(200);
  }

  const [ana, ben, cleo] = await Promise.all(
    ['Ana', 'Ben', 'Cleo'].map(async name => completeProfile(await signUp(server), name)),
  );
  for (const person of [ana, ben]) {
    const request = await cleo.post('/requests', { toId: person.id, message: 'Hello' });
    await person.post(`/requests/${request.id}/accept`);
  }
  const intro = await cleo.post('/intros', { personAId: ana.id, personBId: ben.id });
  for (const person of [ana, ben]) await person.post(`/intros/${intro.id}/accept`);
  expect((await ana.get(`/members/${ben.id}`)).relationship).toBe('connected');

  const busy = { PORT: new URL(server.origin).port, DATA_DIR: join(folder, 'other') };
  expect(await outcomeOf(busy)).toEqual([
    1,
    expect.stringContaining(`Port ${busy.PORT} is in use`),
  ]);
});

it('has help and a version, and names a bad setting', async () => {
  expect(await outcomeOf({}, '--version')).toEqual([0, `${packageInfo.version}\n`]);
  expect(await outcomeOf({}, '--help')).toEqual([0, expect.stringMatching(/backup.*restore/s)]);
  expect(await outcomeOf({ PORT: 'eighty' })).toEqual([
    1,
    'PORT: must be a whole number from 0 to 65535.\n',
  ]);
});
