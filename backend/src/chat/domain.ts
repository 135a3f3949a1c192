import { type ChatMessage, SENDS_PER_MINUTE } from '@intro-network/contracts/chat';
import { LRUCache } from 'lru-cache';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { MINUTE } from '../platform/clock';
import { Refusal } from '../platform/refusal';

const LAST_LINE_CHARACTERS = 80;
const SENDERS_COUNTED = 100_000;

/** One answer for strangers, blocks and unknown members alike. */
export const notConnected = () =>
  new Refusal('refused', 'You can only message people you are connected to.');

export const toMessage = (row: Omit<ChatMessage, 'sentAt'> & { sentAt: Date }): ChatMessage => ({
  ...row,
  sentAt: row.sentAt.toISOString(),
});

/** The start of a message, on one line, for the list of conversations. */
export function lastLineOf(text: string): string {
  const characters: string[] = [];
  for (const character of splitGraphemes(text.replace(/\s+/g, ' '))) {
    if (characters.length === LAST_LINE_CHARACTERS) return `${characters.join('').trimEnd()}…`;
    characters.push(character);
  }
  return characters.join('');
}

/** Counts each member's sends on this instance, and refuses those over the limit. */
export function createSendLimit() {
  const minutes = new LRUCache<string, { endsAt: number; sends: number }>({ max: SENDERS_COUNTED });
  return (memberId: string, now: Date) => {
    let minute = minutes.get(memberId);
    if (!minute || minute.endsAt <= now.getTime()) {
      minute = { endsAt: now.getTime() + MINUTE, sends: 0 };
      minutes.set(memberId, minute);
    }
    if (++minute.sends > SENDS_PER_MINUTE) {
      throw new Refusal('too_fast', 'You are sending too fast. Wait a minute and try again.');
    }
  };
}
