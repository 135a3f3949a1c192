import type { Server as HttpServer } from 'node:http';

import type { Logger } from 'pino';
import { type Namespace, Server, type Socket } from 'socket.io';

import type { Clock } from './clock';
import { problemFor } from './http/problems';
import { roomsOf, type SocketOwner } from './live';
import { minuteLimit } from './minuteLimit';
import { Refusal } from './refusal';
import type { Reading } from './work';

export const SOCKET_LIMITS = {
  payloadBytes: 256 * 1024,
  packetsPerMinute: 3000,
  connectionsPerMinute: { member: 600, address: 30_000 },
};

/** Socket.IO with the limits that hold before anyone is known. */
export function createSocketServer(server: HttpServer, clock: Clock): Server {
  const mayOpen = minuteLimit(SOCKET_LIMITS.connectionsPerMinute.address);
  const maySend = minuteLimit(SOCKET_LIMITS.packetsPerMinute);
  const io = new Server(server, {
    serveClient: false,
    maxHttpBufferSize: SOCKET_LIMITS.payloadBytes,
    allowRequest({ socket }, answer) {
      if (mayOpen(socket.remoteAddress ?? '', clock())) answer(null, true);
      else answer('Too many connections. Wait a minute.', false);
    },
  });
  io.engine.on('connection', (transport: Socket['conn']) => {
    const key = crypto.randomUUID();
    transport.on('packet', () => {
      if (!maySend(key, clock())) transport.close(true);
    });
  });
  return io;
}

export const isAcknowledgement = (given: unknown): given is (answer: object) => void =>
  typeof given === 'function';

/** Without an answer, a client that misspells an event would wait for ever. */
function refuseUnknownEvents(socket: Socket) {
  socket.use(([name, ...given], next) => {
    // Socket.IO itself listens for `error`.
    if (name !== 'error' && socket.listenerCount(name) > 0) next();
    else {
      const { problem } = new Refusal('not_found', 'That event is not known. Check its name.');
      given.find(isAcknowledgement)?.({ error: problem });
    }
  });
}

/**
 * Lets into a namespace the sockets whose token `admit` accepts, and keeps its answer as
 * `socket.data`. A refused client gets the usual problem as its error's `data`.
 */
export function guardNamespace(
  namespace: Namespace,
  { log, read }: { log: Logger; read: () => Reading },
  admit: (reading: Reading, token: unknown) => Promise<SocketOwner>,
) {
  const mayConnect = minuteLimit(SOCKET_LIMITS.connectionsPerMinute.member);

  namespace.use((socket: Socket, next) => {
    const reading = read();
    admit(reading, socket.handshake.auth.token)
      .then(async owner => {
        if (!mayConnect(owner.viewerId, reading.now)) {
          throw new Refusal('too_fast', 'Too many connections. Wait a minute.');
        }
        socket.data = owner;
        refuseUnknownEvents(socket);
        await socket.join(roomsOf(owner));
        next();
      })
      .catch((fault: unknown) => {
        const { problem } = problemFor(fault, log);
        next(Object.assign(new Error(problem.message), { data: problem }));
      });
  });
}
