import type { ChatMessage } from '@intro-network/contracts/chat';
import EventEmitter from 'eventemitter3';
import { randomUUID } from 'expo-crypto';

import { CallFailure, UNREACHABLE } from '../api/http';
import type { Chat } from './chat';

type Said = Pick<ChatMessage, 'conversationId' | 'clientId' | 'text'>;

/** The in-process stand-in for one member's chat. It echoes sends, and stores nothing elsewhere. */
export function createEmitterChat(ownId: string) {
  const emitter = new EventEmitter<Record<string, [ChatMessage]>>();
  const said: ChatMessage[] = [];
  let up = true;

  function say(otherId: string, senderId: string, words: Said): ChatMessage {
    const thread = said.filter(({ conversationId }) => conversationId === words.conversationId);
    const earlier = thread.find(
      old => old.senderId === senderId && old.clientId === words.clientId,
    );
    if (earlier) return earlier;

    const [id, seq, sentAt] = [randomUUID(), thread.length + 1, new Date().toISOString()];
    const message = { ...words, id, seq, senderId, sentAt };
    said.push(message);
    emitter.emit(otherId, message);
    return message;
  }

  const chat: Chat = {
    open(memberId, { onMessage, onConnected }) {
      emitter.on(memberId, onMessage);
      onConnected();
      return {
        send: outgoing =>
          up
            ? Promise.resolve(say(memberId, ownId, outgoing))
            : Promise.reject(new CallFailure(UNREACHABLE)),
        close: () => void emitter.off(memberId, onMessage),
      };
    },
  };

  return {
    ...chat,
    /** Has the other member say something. */
    hear: (memberId: string, words: Omit<Said, 'clientId'>) =>
      say(memberId, memberId, { ...words, clientId: randomUUID() }),
    /** While it is down, sends fail. */
    setUp: (isUp: boolean) => void (up = isUp),
  };
}
