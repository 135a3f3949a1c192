import type { ChatMessage } from '@intro-network/contracts/chat';
import { isSameDay } from 'date-fns/isSameDay';

import type { Unsent } from '@core/chat/unsent';

/** One bubble: a stored message, or one of mine that the server has not acknowledged. */
export interface Line {
  /** The same before and after the acknowledgement. */
  key: string;
  text: string;
  at: string;
  mine: boolean;
  opensDay: boolean;
  messageId?: string;
  senderId?: string | null;
  unsent?: Unsent;
}

/** The thread, oldest first, ending with what is still unsent. */
export function linesOf(messages: ChatMessage[], unsent: Unsent[], ownId: string): Line[] {
  const keyOf = (mine: boolean, clientId: string) => `${mine ? 'mine' : 'theirs'} ${clientId}`;
  const stored = messages.map(({ id, clientId, senderId, text, sentAt }, at): Line => {
    const mine = senderId === ownId;
    const before = messages[at - 1];
    const opensDay = !before || !isSameDay(before.sentAt, sentAt);
    return {
      key: keyOf(mine, clientId),
      text,
      at: sentAt,
      mine,
      opensDay,
      messageId: id,
      senderId,
    };
  });
  const keys = new Set(stored.map(({ key }) => key));
  const waiting = unsent.map((each): Line => {
    const { clientId, text, writtenAt: at } = each;
    return { key: keyOf(true, clientId), text, at, mine: true, opensDay: false, unsent: each };
  });
  return [...stored, ...waiting.filter(({ key }) => !keys.has(key))];
}
