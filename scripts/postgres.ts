import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

import getPort from 'get-port';
import which from 'which';

/** Debian keeps the server's programs off PATH. A version that is on it comes first. */
const DEBIAN = '/usr/lib/postgresql';

function find(program: string): string {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort().reverse() : [];
  const path = [process.env.PATH, ...versions.map(version => join(DEBIAN, version, 'bin'))].join(
    delimiter,
  );
  const found = which.sync(program, { path, nothrow: true });
  if (!found) throw new Error(`PostgreSQL's ${program} was not found. Install PostgreSQL first.`);
  return found;
}

/** PostgreSQL refuses to run as root. */
function serverUser() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** Runs `job` against a throw-away PostgreSQL server on loopback, started with these settings. */
export async function withPostgres<Result>(
  job: (url: string, server: { stop: () => void; start: () => void }) => Promise<Result>,
  settings: Record<string, string | number> = {},
): Promise<Result> {
  const folder = mkdtempSync(join(tmpdir(), 'intro-postgres-'));
  const user = serverUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...words: string[]) =>
    execFileSync(find(program), ['-D', join(folder, 'data'), ...words], { ...user, cwd: folder });

  const port = await getPort();
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: folder,
    max_connections: 300,
    ...settings,
  })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C');
  const server = {
    start: () => void run('pg_ctl', '--wait', '--log', join(folder, 'log'), '-o', options, 'start'),
    stop: () => void run('pg_ctl', '--mode=immediate', 'stop'),
  };
  server.start();
  try {
    return await job(`postgres://postgres@127.0.0.1:${port}/postgres`, server);
  } finally {
    if (existsSync(join(folder, 'data', 'postmaster.pid'))) server.stop();
    rmSync(folder, { recursive: true });
  }
}
