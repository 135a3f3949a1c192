import type { ChatMessage, OutgoingMessage } from '@intro-network/contracts/chat';

export interface ChatListener {
  /** A message from either member. The sender hears their own too. */
  onMessage: (message: ChatMessage) => void;
  /** The channel is up, for the first time or again. Messages in between were missed. */
  onConnected: () => void;
}

export interface ChatChannel {
  /** Resolves to the stored message, or rejects with a `CallFailure`. It is never sent later. */
  send: (outgoing: Required<OutgoingMessage>) => Promise<ChatMessage>;
  /** Leaves the channel. Sends that are under way still finish. */
  close: () => void;
}

export interface Chat {
  /** Joins my conversation with one connection, and stays in it until closed. */
  open: (memberId: string, listener: ChatListener) => ChatChannel;
}
