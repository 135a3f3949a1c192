import { eq } from 'drizzle-orm';
import type { Logger } from 'pino';
import type { Namespace, Socket } from 'socket.io';

import { problemFor } from './http/problems';
import { roomsOf, type SocketOwner } from './live';
import type { MinuteLimit } from './minuteLimit';
import { Refusal } from './refusal';
import { SOCKET_LIMITS, TOO_MANY_CONNECTIONS } from './sockets';
import { sessions } from './tables/accounts';
import { members } from './tables/members';
import type { Reading } from './work';

interface Wiring {
  log: Logger;
  read: () => Reading;
  minuteLimit: MinuteLimit;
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
 * `endSockets` reaches only connected sockets, so it misses one whose token was being checked just
 * then. This looks again once the socket is connected, and then holds it to its sign-in's expiry.
 */
async function holdToSession(socket: Socket, read: Wiring['read']) {
  const owner = socket.data as SocketOwner;
  const [session] = await read()
    .db.select({ expiresAt: sessions.expiresAt, suspendedAt: members.suspendedAt })
    .from(sessions)
    .innerJoin(members, eq(members.id, sessions.memberId))
    .where(eq(sessions.id, owner.sessionId));
  if (!session || Boolean(session.suspendedAt) !== Boolean(owner.suspendedAt)) {
    socket.disconnect();
    return;
  }
  // This runs before the event is written, and a closing transport writes nothing more.
  socket.onAnyOutgoing(() => {
    if (session.expiresAt <= read().now) socket.conn.close();
  });
}

/**
 * Lets into a namespace the sockets whose token `admit` accepts, and keeps its answer as
 * `socket.data`. A refused client gets the usual problem as its error's `data`.
 */
export function guardNamespace(
  namespace: Namespace,
  { log, read, minuteLimit }: Wiring,
  admit: (reading: Reading, token: unknown) => Promise<SocketOwner>,
) {
  const { member: limit } = SOCKET_LIMITS.connectionsPerMinute;
  const mayConnect = minuteLimit(`connections${namespace.name}`, limit);

  namespace.use((socket: Socket, next) => {
    admit(read(), socket.handshake.auth.token)
      .then(async owner => {
        if (!(await mayConnect(owner.viewerId))) {
          throw new Refusal('too_fast', TOO_MANY_CONNECTIONS);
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
  namespace.on('connection', (socket: Socket) => {
    holdToSession(socket, read).catch((err: unknown) => {
      log.warn({ err }, 'a socket’s sign-in could not be checked');
      socket.conn.close();
    });
  });
}
