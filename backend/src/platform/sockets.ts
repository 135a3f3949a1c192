import type { Server as HttpServer } from 'node:http';

import proxyAddress from '@fastify/proxy-addr';
import { noop } from 'es-toolkit';
import { Server, type Socket } from 'socket.io';

import type { Clock } from './clock';
import { limitsInMemory, type MinuteLimit } from './minuteLimit';

export const SOCKET_LIMITS = {
  payloadBytes: 256 * 1024,
  packetsPerMinute: 3000,
  connectionsPerMinute: { member: 600, address: 30_000 },
};

export const TOO_MANY_CONNECTIONS = 'Too many connections. Wait a minute.';

interface Surroundings {
  clock: Clock;
  minuteLimit: MinuteLimit;
  /** The proxies whose X-Forwarded-For is believed. */
  trustProxy?: string[];
}

/** Socket.IO with the limits that hold before anyone is known. */
export function createSocketServer(
  server: HttpServer,
  { clock, minuteLimit, trustProxy = [] }: Surroundings,
): Server {
  const isProxy = proxyAddress.compile(trustProxy);
  const mayOpen = minuteLimit('handshakes', SOCKET_LIMITS.connectionsPerMinute.address);
  // A transport lives on one instance, so its count does too.
  const maySend = limitsInMemory(clock)('packets', SOCKET_LIMITS.packetsPerMinute);

  // Until Socket.IO takes an upgrade nothing listens to it, and a reset would end the process.
  server.on('upgrade', (_request, socket) => socket.on('error', noop));
  const io = new Server(server, {
    serveClient: false,
    maxHttpBufferSize: SOCKET_LIMITS.payloadBytes,
    allowRequest(request, answer) {
      mayOpen(proxyAddress(request, isProxy)).then(
        allowed => answer(allowed ? null : TOO_MANY_CONNECTIONS, allowed),
        () => answer('The server is busy. Try again in a moment.', false),
      );
    },
  });
  io.engine.on('connection', (transport: Socket['conn']) => {
    const key = crypto.randomUUID();
    transport.on('packet', () => {
      void maySend(key).then(allowed => allowed || transport.close(true));
    });
  });
  return io;
}
