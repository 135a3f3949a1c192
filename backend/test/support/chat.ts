import { randomUUID } from 'node:crypto';

/** `person`'s socket in their conversation with `other`. `say` resolves to the acknowledgement. */
export async function openChat(community, person, other) {
  const { token, conversationId } = await person.post('/chat-tokens', { memberId: other.id });
  const socket = await community.socket('/', token);
  return Object.assign(socket, {
    conversationId,
    say: (text, clientId = randomUUID()) =>
      socket.emitWithAck('message:send', { conversationId, text, clientId }),
    texts: () => socket.heard.map(([, message]) => message.text),
  });
}
