import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';

import { identify } from './bearer';
import { type Clock, HOUR } from './clock';
import type { Database } from './database/database';
import type { PremiumCheck } from './http/access';
import { createApp } from './http/app';
import { createServe } from './http/serve';
import { forgetOldKeys } from './idempotency';
import { createLive } from './live';
import { limitsInMemory, limitsInRedis } from './minuteLimit';
import { openRedis } from './redis';
import type { Settings } from './settings';
import { guardNamespace } from './socketGuard';
import { createSocketServer } from './sockets';
import { createTransactor, type Reading, type Work } from './work';

interface Parts {
  settings: Settings;
  database: Database;
  clock: Clock;
  log: Logger;
  isPremium: PremiumCheck;
}

/** What every context is handed when it mounts. */
export async function createPlatform({ settings, database, clock, log, isPremium }: Parts) {
  const redis = settings.REDIS_URL ? await openRedis(settings.REDIS_URL, log) : undefined;
  const minuteLimit = redis ? limitsInRedis(redis.counters) : limitsInMemory(clock);
  const trustProxy = settings.TRUST_PROXY;
  const app = await createApp(log, { trustProxy, redis: redis?.counters });
  const io = createSocketServer(app.server, { clock, minuteLimit, trustProxy });
  redis?.share(io);
  const read = (): Reading => ({ db: database.db, now: clock() });

  const live = createLive(io);
  guardNamespace(live.namespace, { log, read, minuteLimit }, identify);
  const { on, transact } = createTransactor(database, clock, live);

  app.get('/health', { schema: { hide: true } }, async () => {
    await database.db.execute(sql`select 1`);
    return { status: 'ok' };
  });

  const chores: ((work: Work) => PromiseLike<unknown>)[] = [forgetOldKeys];
  async function doChores() {
    for (const chore of chores) await transact(async work => chore(work));
    await database.maintain?.();
  }
  const choreTimer = setInterval(() => {
    doChores().catch((err: unknown) => log.warn({ err }, 'housekeeping failed'));
  }, HOUR).unref();

  // Dropping the transport, unlike a disconnect, leaves clients trying to reconnect.
  app.addHook('preClose', done => {
    io.engine.close();
    done();
  });
  app.addHook('onClose', async () => {
    clearInterval(choreTimer);
    await redis?.close();
    await database.close();
  });

  return {
    ...createServe({ app, read, transact, isPremium }),
    app,
    io,
    settings,
    log,
    read,
    transact,
    minuteLimit,
    /** For a change made by one statement, outside a transaction. Otherwise use `work.announce`. */
    announce: live.announce.bind(live),
    on,
    /** Hourly removal of rows that no longer matter. No rule depends on it having run. */
    addChore: (chore: (typeof chores)[number]) => void chores.push(chore),
    doChores,
    /** The address that links to this server begin with. */
    origin: () => settings.PUBLIC_URL ?? app.listeningOrigin,
  };
}

export type Platform = Awaited<ReturnType<typeof createPlatform>>;
