import type { ChatMessage, ConversationDetails } from '@intro-network/contracts/chat';
import { randomUUID } from 'expo-crypto';
import { use, useEffect, useEffectEvent, useRef } from 'react';

import { problemOf } from '@core/api/http';
import type { ChatChannel } from '@core/chat/chat';
import { ChatSource } from '@core/chat/chatSource';
import { forgetUnsent, noteAttempt, noteFailure, type Unsent } from '@core/chat/unsent';
import { speak } from '@core/device/speak';
import { useOnScreen } from '@core/useOnScreen';

import { catchUp, receive } from '../services/history';
import { MESSAGES } from '../wording';

/** Stays in the conversation's channel for as long as it takes messages, and sends through it. */
export function useChannel({ id, other, readOnly }: ConversationDetails) {
  const chat = use(ChatSource);
  const channel = useRef<ChatChannel>(undefined);
  const memberId = readOnly ? undefined : other?.id;
  const onScreen = useOnScreen();

  // Beneath another screen, the notification banner speaks instead.
  const hear = useEffectEvent((message: ChatMessage) => {
    void receive(message);
    if (onScreen && message.senderId === other?.id)
      speak(MESSAGES.spoken(other.name, message.text));
  });

  useEffect(() => {
    if (!memberId) return;
    const opened = chat.open(memberId, {
      onMessage: message => hear(message),
      onConnected: () => void catchUp(id),
    });
    channel.current = opened;
    return () => {
      channel.current = undefined;
      opened.close();
    };
  }, [chat, id, memberId]);

  async function attempt(message: Unsent) {
    if (!channel.current) return;
    const { conversationId, clientId, text } = message;
    noteAttempt(message);
    try {
      await receive(await channel.current.send({ conversationId, clientId, text }));
      forgetUnsent(clientId);
    } catch (fault) {
      const { code, message: refusal } = problemOf(fault);
      noteFailure(clientId, code === 'unavailable' ? undefined : refusal);
      speak(MESSAGES.notSent);
    }
  }

  return {
    send: (text: string) => {
      const writtenAt = new Date().toISOString();
      void attempt({ conversationId: id, clientId: randomUUID(), text, writtenAt });
    },
    /** It keeps its `clientId`, so the server stores it once however often it is tried. */
    retry: memberId ? (message: Unsent) => void attempt(message) : undefined,
  };
}
