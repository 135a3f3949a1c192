import { LIVE_NAMESPACE, type LiveChange, type LiveEvents } from '@intro-network/contracts/live';
import type { Logger } from 'pino';
import type { Namespace, Server, Socket } from 'socket.io';

import { problemFor } from './http/problems';

export interface SocketOwner {
  viewerId: string;
  sessionId: string;
}

const memberRoom = (id: string) => `member:${id}`;
const sessionRoom = (id: string) => `session:${id}`;

/**
 * Lets into a namespace the sockets whose token `admit` accepts, and keeps its answer as
 * `socket.data`. A refused client gets the usual problem as its error's `data`.
 */
export function guardNamespace(
  namespace: Namespace,
  log: Logger,
  admit: (token: unknown) => Promise<SocketOwner>,
) {
  namespace.use((socket: Socket, next) => {
    admit(socket.handshake.auth.token)
      .then(async owner => {
        socket.data = owner;
        await socket.join([memberRoom(owner.viewerId), sessionRoom(owner.sessionId)]);
        next();
      })
      .catch((fault: unknown) => {
        const { problem } = problemFor(fault, log);
        next(Object.assign(new Error(problem.message), { data: problem }));
      });
  });
}

export function createLive(io: Server) {
  const namespace: Namespace<object, LiveEvents> = io.of(LIVE_NAMESPACE);

  return {
    namespace,
    announce(to: readonly string[] | 'everyone', change: LiveChange) {
      if (to === 'everyone') namespace.emit('changed', change);
      // To Socket.IO an empty list of rooms means everyone.
      else if (to.length > 0) namespace.to(to.map(memberRoom)).emit('changed', change);
    },
    endSockets(whose: { memberId: string } | { sessionId: string }) {
      const room = 'memberId' in whose ? memberRoom(whose.memberId) : sessionRoom(whose.sessionId);
      for (const each of [io.sockets, namespace]) each.in(room).disconnectSockets();
    },
  };
}

export type Live = ReturnType<typeof createLive>;
