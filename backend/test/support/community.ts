import { randomUUID } from 'node:crypto';

import pg from 'pg';
import { io } from 'socket.io-client';

import { openConversation } from '../../src/chat/opening';
import { setEntitlement } from '../../src/entitlements/granting';
import { createServer } from '../../src/main';
import { after, DAY } from '../../src/platform/clock';
import { readSettings } from '../../src/platform/settings';
import { curators } from '../../src/platform/tables/curation';
import { block, disconnect, storeConnection } from '../../src/relations/application';
import { httpCaller } from './client';
import { completeProfile, signUp } from './people';

/** A PostgreSQL server for the suite. Without it, tests use the embedded database. */
export const POSTGRES = process.env.TEST_DATABASE_URL;

async function onPostgres(command) {
  const client = new pg.Client(POSTGRES);
  await client.connect();
  await client.query(command).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onPostgres(`create database ${name}`);
  return {
    url: Object.assign(new URL(POSTGRES), { pathname: name }).href,
    drop: () => onPostgres(`drop database ${name} with (force)`),
  };
}

/**
 * The real server on loopback, with an empty database and a clock that tests can move. Pass
 * `DATA_DIR` among the variables for data that outlasts `stop()` and `start()`.
 */
export async function startCommunity(variables = {}) {
  const ownStore = variables.DATA_DIR ?? variables.DATABASE_URL;
  const postgres = POSTGRES && !ownStore ? await createPostgresDatabase() : undefined;
  const settings = readSettings({ LOG_LEVEL: 'error', DATABASE_URL: postgres?.url, ...variables });
  const sockets = [];
  let [ahead, frozenAt, port] = [0, undefined, 0];
  const clock = () => new Date((frozenAt ?? Date.now()) + ahead);
  const actAs = (person, job) =>
    community.platform.transact(work => job({ ...work, viewerId: person.id }));

  const community = {
    async start() {
      const platform = await createServer(settings, { clock, inMemory: !postgres && !ownStore });
      const origin = await platform.app.listen({ host: '127.0.0.1', port });
      port = Number(new URL(origin).port);
      Object.assign(community, { platform, origin, endpoints: platform.endpoints });
    },
    async stop() {
      const closing = community.platform.app.close();
      community.platform.app.server.closeAllConnections();
      await closing;
    },
    async close() {
      for (const socket of sockets) socket.close();
      await community.stop();
      await postgres?.drop();
    },

    now: clock,
    advance: milliseconds => void (ahead += milliseconds),
    /** Stops the clock, now or at the given time. `advance` still moves it. */
    freeze: (at = clock()) => void ([frozenAt, ahead] = [new Date(at).getTime(), 0]),

    signUp: details => signUp(community, details),
    /** A member with a complete profile. */
    join: async (name, profile) => completeProfile(await signUp(community), name, profile),

    // Short cuts to states that have their own routes and tests.
    connect: (one, other) =>
      actAs(one, async work => {
        await storeConnection(work, one.id, other.id);
        return openConversation(work, [one.id, other.id]);
      }),
    disconnect: (one, other) => actAs(one, work => disconnect(work, other.id)),
    block: (one, other) => actAs(one, work => block(work, other.id)),
    grantPremium: (person, life = 30 * DAY) =>
      actAs(person, work =>
        setEntitlement(work, {
          memberId: person.id,
          source: 'granted',
          endsAt: after(work.now, life),
        }),
      ),
    makeCurator: person =>
      actAs(person, ({ db, now }) =>
        db.insert(curators).values({ memberId: person.id, createdAt: now }),
      ),

    /** A connected socket. `heard` collects every event as `[name, payload]`. */
    socket(namespace, token) {
      const socket = io(community.origin + namespace, {
        auth: { token },
        transports: ['websocket'],
        forceNew: true,
        reconnection: false,
      });
      sockets.push(socket);
      const heard = [];
      socket.onAny((...event) => heard.push(event));
      return new Promise((resolve, reject) => {
        socket.on('connect', () => resolve(Object.assign(socket, { heard })));
        socket.on('connect_error', reject);
      });
    },
    listen: person => community.socket('/live', person.token),
  };

  community.nobody = httpCaller(community);
  await community.start();
  return community;
}
