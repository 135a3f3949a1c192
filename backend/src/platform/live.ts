import { LIVE_NAMESPACE, type LiveChange, type LiveEvents } from '@intro-network/contracts/live';
import type { Namespace, Server } from 'socket.io';

export interface SocketOwner {
  viewerId: string;
  sessionId: string;
  suspendedAt?: Date | null;
}

const memberRoom = (id: string) => `member:${id}`;
const sessionRoom = (id: string) => `session:${id}`;
const SUSPENDED_ROOM = 'suspended';

export const roomsOf = ({ viewerId, sessionId, suspendedAt }: SocketOwner) => [
  memberRoom(viewerId),
  sessionRoom(sessionId),
  ...(suspendedAt ? [SUSPENDED_ROOM] : []),
];

export function createLive(io: Server) {
  const namespace: Namespace<object, LiveEvents> = io.of(LIVE_NAMESPACE);

  return {
    namespace,
    announce(to: readonly string[] | 'everyone', change: LiveChange) {
      // A suspended member hears of their own account alone.
      const listeners = namespace.except(change.topic === 'me' ? [] : SUSPENDED_ROOM);
      if (to === 'everyone') listeners.emit('changed', change);
      // To Socket.IO an empty list of rooms means everyone.
      else if (to.length > 0) listeners.to(to.map(memberRoom)).emit('changed', change);
    },
    endSockets(whose: { memberId: string } | { sessionId: string }) {
      const room = 'memberId' in whose ? memberRoom(whose.memberId) : sessionRoom(whose.sessionId);
      for (const each of [io.sockets, namespace]) each.in(room).disconnectSockets();
    },
  };
}

export type Live = ReturnType<typeof createLive>;
