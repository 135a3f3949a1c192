import { createAdapter } from '@socket.io/redis-streams-adapter';
import { Redis, type RedisOptions } from 'ioredis';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';

import { SetupError } from './refusal';

/** What instances share through Redis: rate limits, live events and chat. */
export async function openRedis(url: string, log: Logger) {
  const clients: Redis[] = [];
  function connect(options: RedisOptions): Redis {
    const client = new Redis(url, options);
    client.on('error', (err: Error) => log.debug({ err }, 'Redis fault'));
    // The adapter makes its readers by duplicating, and they too must be closed and kept quiet.
    client.duplicate = () => connect(options);
    clients.push(client);
    return client;
  }

  // A request cannot wait for Redis to return, so its counter fails at once. Events can wait.
  const counters = connect({
    lazyConnect: true,
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    commandTimeout: 5000,
  });
  await counters.connect().catch(() => {
    counters.disconnect();
    throw new SetupError(
      'Cannot reach Redis at REDIS_URL. Check the address, and that it is running.',
    );
  });
  counters.on('reconnecting', () => log.warn('Redis is unreachable; trying again'));

  let sockets: Server | undefined;
  return {
    counters,
    share(io: Server) {
      sockets = io;
      io.adapter(createAdapter(connect({ maxRetriesPerRequest: null }), { onlyPlaintext: true }));
      // Events may have been missed while Redis was away. Apps catch up when they reconnect.
      counters.on('ready', () => {
        for (const namespace of io._nsps.values())
          namespace.sockets.forEach(({ conn }) => conn.close());
      });
    },
    async close() {
      for (const namespace of sockets?._nsps.values() ?? []) await namespace.adapter.close();
      for (const client of clients) client.disconnect();
    },
  };
}
