import {
  type ChatServerEvents,
  outgoingMessage,
  type SendAnswer,
  SENDS_PER_MINUTE,
} from '@intro-network/contracts/chat';
import { Mutex } from 'es-toolkit';
import type { Namespace } from 'socket.io';

import { problemFor } from '../platform/http/problems';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/refusal';
import { guardNamespace, isAcknowledgement } from '../platform/socketGuard';
import { sendMessage } from './sending';
import { identifySpeaker, type Speaker } from './tokens';

/** A client may send anything, or nothing, after the event's name. */
interface UncheckedEvents {
  'message:send': (...given: unknown[]) => void;
}

const conversationRoom = (id: string) => `conversation:${id}`;

export function serveChatSocket({ io, log, read, announce, minuteLimit }: Platform) {
  const namespace = io.sockets as Namespace<UncheckedEvents, ChatServerEvents, object, Speaker>;
  const maySend = minuteLimit('sends', SENDS_PER_MINUTE);
  guardNamespace(namespace, { log, read, minuteLimit }, identifySpeaker);

  async function deliver(speaker: Speaker, turn: Mutex, payload: unknown) {
    if (!(await maySend(speaker.viewerId))) {
      throw new Refusal('too_fast', 'You are sending too fast. Wait a minute and try again.');
    }
    const outgoing = outgoingMessage.parse(payload);

    // One socket's messages are stored in the order in which it sent them.
    await turn.acquire();
    const { message, isNew } = await sendMessage(read(), speaker, outgoing).finally(() =>
      turn.release(),
    );
    if (isNew) {
      const { conversationId: id, viewerId, otherId } = speaker;
      namespace.to(conversationRoom(id)).emit('message:new', message);
      announce([viewerId], { topic: 'conversation', id });
      announce([otherId], {
        topic: 'conversation',
        id,
        notice: { kind: 'message', memberId: viewerId },
      });
    }
    return message;
  }

  namespace.on('connection', socket => {
    const turn = new Mutex();
    void socket.join(conversationRoom(socket.data.conversationId));
    socket.on('message:send', (...given) => {
      const acknowledge: ((answer: SendAnswer) => void) | undefined = given.find(isAcknowledgement);
      deliver(socket.data, turn, given[0]).then(
        message => acknowledge?.({ message }),
        (fault: unknown) => {
          const { problem } = problemFor(fault, log);
          acknowledge?.({ error: problem });
        },
      );
    });
  });
}
