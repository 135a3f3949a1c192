import {
  chatApi,
  type ChatClientEvents,
  type ChatServerEvents,
  type SendAnswer,
} from '@intro-network/contracts/chat';
import type { Problem } from '@intro-network/contracts/errors';
import { noop, random, withTimeout } from 'es-toolkit';
import { io, type Socket } from 'socket.io-client';

import { SERVER_ORIGIN } from '@config/server';

import { callApi, CallFailure, UNREACHABLE } from '../api/http';
import { onLive } from '../api/live';
import type { Chat, ChatListener } from './chat';

type ChatSocket = Socket<ChatServerEvents, ChatClientEvents>;

const ANSWER_MS = 10_000;
const BACKOFF_MS = { first: 1000, longest: 30_000 };

/**
 * A new socket with a new token. It never reconnects by itself: its token would be stale, and
 * Socket.IO would then send whatever it had buffered meanwhile.
 */
async function dial(memberId: string, { onMessage }: ChatListener): Promise<ChatSocket> {
  const { token } = await callApi(chatApi.token, { body: { memberId } });
  const socket: ChatSocket = io(SERVER_ORIGIN, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  socket.on('message:new', onMessage);
  return new Promise((resolve, reject) => {
    const fail = (problem = UNREACHABLE) => {
      socket.close();
      reject(new CallFailure(problem));
    };
    socket.on('connect', () => resolve(socket));
    socket.on('connect_error', ({ data }: Error & { data?: Problem }) => fail(data));
    socket.on('disconnect', () => fail());
  });
}

export const socketChat: Chat = {
  open(memberId, listener) {
    let link: Promise<ChatSocket> | undefined;
    let redial: ReturnType<typeof setTimeout> | undefined;
    let backoff = BACKOFF_MS.first;
    let closed = false;
    let sends: Promise<unknown> = Promise.resolve();

    function lost() {
      link = undefined;
      if (closed) return;
      redial = setTimeout(reconnect, backoff * random(0.5, 1));
      backoff = Math.min(backoff * 2, BACKOFF_MS.longest);
    }

    function connect() {
      clearTimeout(redial);
      link ??= dial(memberId, listener).then(
        socket => {
          backoff = BACKOFF_MS.first;
          socket.on('disconnect', lost);
          listener.onConnected();
          return socket;
        },
        (fault: unknown) => {
          lost();
          throw fault;
        },
      );
      return link;
    }
    const reconnect = () => void connect().catch(noop);

    const send: ReturnType<Chat['open']>['send'] = async outgoing => {
      const socket = await withTimeout(connect, ANSWER_MS).catch((fault: unknown) => {
        throw fault instanceof CallFailure ? fault : new CallFailure(UNREACHABLE);
      });
      const answer = (await socket
        .timeout(ANSWER_MS)
        .emitWithAck('message:send', outgoing)
        .catch(() => {
          // A socket that does not answer may be dead without knowing it.
          socket.close();
          return { error: UNREACHABLE };
        })) as SendAnswer;
      if ('error' in answer) throw new CallFailure(answer.error);
      return answer.message;
    };

    reconnect();
    const stopWatching = onLive('connected', reconnect);
    return {
      send(outgoing) {
        const sent = send(outgoing);
        sends = Promise.allSettled([sends, sent]).then(noop);
        return sent;
      },
      close() {
        closed = true;
        clearTimeout(redial);
        stopWatching();
        void sends.then(() => link).then(socket => socket?.close(), noop);
      },
    };
  },
};
