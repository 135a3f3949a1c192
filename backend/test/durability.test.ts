import { once } from 'node:events';
import fs from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { range } from 'es-toolkit';
import { io } from 'socket.io-client';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';

import { openChat } from './support/chat';
import { httpCaller } from './support/client';
import { startCommunity } from './support/community';
import { PASSWORD, signUp } from './support/people';
import { spawnServer } from './support/serverProcess';

const DATA_DIR = fs.mkdtempSync(join(tmpdir(), 'intro-network-'));
afterAll(() => fs.rmSync(DATA_DIR, { recursive: true, force: true }));

const seeding = await startCommunity({ DATA_DIR });
const [ana, ben] = [await seeding.join('Ana'), await seeding.join('Ben')];
const conversationId = await seeding.connect(ana, ben);
// The database's report of a broken check quotes the whole row.
for (const [table, column] of [
  ['messages', 'text'],
  ['members', 'headline'],
]) {
  const check = `alter table ${table} add check (${column} not like 'unstorable%')`;
  await seeding.platform.read().db.execute(check);
}
await seeding.close();

/** A server process on the shared folder, with Ana signed in. */
async function startServer(variables) {
  const server = { ...spawnServer({ DATA_DIR, ...variables }) };
  server.origin = await server.listening();
  server.ana = httpCaller(server, ana.token);
  server.socket = async (namespace, token, transports = ['websocket']) => {
    const options = { auth: { token }, transports, forceNew: true, reconnection: false };
    const socket = io(server.origin + namespace, options);
    onTestFinished(() => void socket.close());
    await new Promise((resolve, reject) =>
      socket.on('connect', resolve).on('connect_error', reject),
    );
    return socket;
  };
  return server;
}

async function allMessages(person) {
  const items = [];
  for (let query = 'after=0'; query;) {
    const page = await person.get(`/conversations/${conversationId}/messages?${query}`);
    items.push(...page.items);
    query = page.nextCursor && `cursor=${page.nextCursor}`;
  }
  return items;
}

it('flushes each commit to the disk before answering', async () => {
  const community = await startCommunity({ DATA_DIR });
  onTestFinished(() => community.close());
  const person = httpCaller(community, ana.token);
  const chat = await openChat(community, person, ben);
  const flush = vi.spyOn(fs, 'fsyncSync');
  onTestFinished(() => flush.mockRestore());

  for (const n of range(3)) {
    for (const write of [
      () => chat.say('Hello'),
      () => person.patch('/me', { headline: `v${n}` }),
    ]) {
      flush.mockClear();
      await write();
      expect(flush).toHaveBeenCalled();
    }
  }
});

it('cuts its log short when it tidies up, and keeps its files from other users', async () => {
  const community = await startCommunity({ DATA_DIR });
  onTestFinished(() => community.close());
  const { read, doChores } = community.platform;
  const recoveryStart = async () =>
    (await read().db.execute('select redo_lsn from pg_control_checkpoint()')).rows;
  const before = await recoveryStart();
  await httpCaller(community, ana.token).patch('/me', { headline: 'Logged' });
  await doChores();

  expect(await recoveryStart()).not.toEqual(before);
  if (process.platform === 'win32') return;
  expect(fs.statSync(join(DATA_DIR, 'database')).mode & 0o777).toBe(0o700);
});

it('keeps everything acknowledged when it is killed in mid-stream', async () => {
  const first = await startServer();
  const newcomer = await signUp(first);
  await first.ana.patch('/me/signals', { needNow: { text: 'A backup' } });

  const chat = await openChat(first, first.ana, ben);
  const acknowledged = [];
  const sends = range(200).map(async n => {
    acknowledged.push((await chat.say(`Number ${n}`, `burst-${n}`)).message);
    if (acknowledged.length === 20) void first.kill('SIGKILL');
  });
  await Promise.all([Promise.allSettled(sends), first.ended]);

  const second = await startServer();
  expect(await allMessages(second.ana)).toEqual(expect.arrayContaining(acknowledged));
  expect((await second.ana.get('/me')).signals.needNow.text).toBe('A backup');
  expect((await httpCaller(second, newcomer.token).get('/me')).email).toBe(newcomer.email);

  // Retrying the whole burst stores what was lost, and nothing twice.
  const retry = await openChat(second, second.ana, ben);
  await Promise.all(range(200).map(n => retry.say(`Number ${n}`, `burst-${n}`)));
  const stored = await allMessages(second.ana);
  expect(stored.map(({ seq }) => seq)).toEqual(range(1, stored.length + 1));
  expect(stored.map(({ text }) => text).filter(text => text.startsWith('Number'))).toEqual(
    range(200).map(n => `Number ${n}`),
  );
});

it.each(['writeSync', 'fsyncSync'])(
  'stops without answering when the disk fails at %s',
  async call => {
    const full = join(DATA_DIR, `full-at-${call}`);
    const failingDisk = `import fs from 'node:fs';
    const real = fs.${call};
    fs.${call} = (file, ...rest) => {
      if (file <= 2 || !fs.existsSync(${JSON.stringify(full)})) return real(file, ...rest);
      throw Object.assign(new Error('No space left'), { code: 'ENOSPC' });
    };`;
    const server = await startServer({
      NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(failingDisk)}`,
    });
    const chat = await openChat(server, server.ana, ben);
    fs.writeFileSync(full, '');

    await expect(chat.say('Not on the disk')).rejects.toThrow('disconnected');
    expect(await server.ended).toBe(1);
    expect(server.output()).toContain('Check the disk and its free space');
  },
);

it('refuses a second server on the same folder, and the first carries on', async () => {
  const first = await startServer();
  const second = spawnServer({ DATA_DIR });
  expect(await second.ended).toBe(1);
  expect(second.output()).toContain(`The data folder ${DATA_DIR} is in use`);
  expect(second.output()).not.toContain('    at ');
  expect((await first.ana.patch('/me', { headline: 'Still here' })).headline).toBe('Still here');
});

it.skipIf(process.platform === 'win32')('shuts down cleanly with sockets open', async () => {
  const server = await startServer();
  const sockets = [
    await openChat(server, server.ana, ben),
    await server.socket('/live', ana.token),
    await server.socket('/live', ben.token, ['polling']),
  ];
  // Browsers open connections ahead of need, and send nothing on them.
  const { hostname, port } = new URL(server.origin);
  const unused = connect(Number(port), hostname).on('error', () => undefined);
  await once(unused, 'connect');
  const reasons = sockets.map(socket => new Promise(resolve => socket.on('disconnect', resolve)));

  expect(await server.kill('SIGTERM'), server.output()).toBe(0);
  // These are the reasons after which a client reconnects by itself.
  for (const reason of await Promise.all(reasons)) expect(reason).toMatch(/^transport /);
});

it('logs no password, token or member’s text, even in detail and when a query fails', async () => {
  const server = await startServer({ LOG_LEVEL: 'debug' });
  const newcomer = await signUp(server);
  const { email } = newcomer;
  await newcomer.send('POST', '/sessions', { email, password: 'a mistyped password' });
  await newcomer.send('POST', '/sessions', `${PASSWORD} is not an object`);
  await newcomer.patch('/me', { name: 'Confidential Name' });
  await server.ana.send('GET', '/members?q=confidential');
  await server.ana.send('GET', '/confidential/address');

  const { token } = await server.ana.post('/chat-tokens', { memberId: ben.id });
  const socket = await server.socket('/', token);
  const say = text => socket.emitWithAck('message:send', { conversationId, text });
  await say('A confidential message');
  expect((await say('unstorable and confidential')).error.code).toBe('server_fault');
  const headline = 'unstorable and confidential';
  expect((await newcomer.send('PATCH', '/me', { headline })).status).toBe(500);

  await expect.poll(() => server.output().match(/QueryFailure/g)?.length).toBe(2);
  expect(server.output()).toContain('/api/chat-tokens');
  expect(server.output()).not.toMatch(/confidential|unstorable|mistyped/i);
  for (const secret of [PASSWORD, email, newcomer.token, ana.token, token]) {
    expect(server.output()).not.toContain(secret);
  }
});
