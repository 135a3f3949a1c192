import { LIVE_NAMESPACE, type LiveChange, type LiveEvents } from '@intro-network/contracts/live';
import type { Namespace, Server } from 'socket.io';

export interface SocketOwner {
  viewerId: string;
  sessionId: string;
}

const memberRoom = (id: string) => `member:${id}`;
const sessionRoom = (id: string) => `session:${id}`;

export const roomsOf = ({ viewerId, sessionId }: SocketOwner) => [
  memberRoom(viewerId),
  sessionRoom(sessionId),
];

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
