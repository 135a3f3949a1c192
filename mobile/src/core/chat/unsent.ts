import type { OutgoingMessage } from '@intro-network/contracts/chat';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { accountStore } from '../storage/keptStore';

export interface Unsent extends Required<OutgoingMessage> {
  writtenAt: string;
  /** The server's message, if it refused. */
  refusal?: string;
}

/** Messages with no acknowledgement yet. They outlast a restart, and only Retry sends them again. */
export const useUnsentMessages = accountStore<{ unsent: Unsent[] }>('unsentMessages', {
  unsent: [],
});

/** The client ids that are waiting for an answer now. */
export const useUnderWay = create<{ ids: string[] }>(() => ({ ids: [] }));

export const useUnsentIn = (id: string) =>
  useUnsentMessages(useShallow(({ unsent }) => unsent.filter(each => each.conversationId === id)));

export function noteAttempt(message: Unsent) {
  useUnderWay.setState(({ ids }) => ({ ids: [...ids, message.clientId] }));
  useUnsentMessages.setState(({ unsent }) => {
    if (!unsent.some(({ clientId }) => clientId === message.clientId)) unsent.push(message);
  });
}

function endAttempt(clientId: string) {
  useUnderWay.setState(({ ids }) => ({ ids: ids.filter(id => id !== clientId) }));
}

export function noteFailure(clientId: string, refusal?: string) {
  useUnsentMessages.setState(({ unsent }) => {
    for (const each of unsent) if (each.clientId === clientId) each.refusal = refusal;
  });
  endAttempt(clientId);
}

export function forgetUnsent(clientId: string) {
  useUnsentMessages.setState(({ unsent }) => ({
    unsent: unsent.filter(each => each.clientId !== clientId),
  }));
  endAttempt(clientId);
}
