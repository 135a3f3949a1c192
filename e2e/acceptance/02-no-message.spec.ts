import { openChat } from '../../backend/test/support/chat';
import { joinTrio } from '../../backend/test/support/introductions';
import { button, expect, test } from '../support/test';

test('2. A and B not connected: no Message button, and a direct chat send is refused', async ({
  community,
  open,
}) => {
  const { ana, ben, cleo } = await joinTrio(community);
  const page = await open(ana, { path: '/directory' });
  await button(page, 'Ben').click();
  await expect(button(page, 'Ask to connect')).toBeVisible();
  await expect(button(page, 'Ask Cleo to introduce')).toBeVisible();
  await expect(button(page, 'Message')).toHaveCount(0);

  expect((await ana.send('POST', '/chat-tokens', { memberId: ben.id })).status).toBe(403);

  // Nor does a token for another conversation reach one that Ben is in.
  const socket = await openChat(community, ana, cleo);
  const { conversationId } = await ben.get(`/members/${cleo.id}`);
  const answer = await socket.emitWithAck('message:send', { conversationId, text: 'Hello' });
  expect(answer).toEqual({ error: expect.objectContaining({ code: 'refused' }) });
  expect((await ben.get(`/conversations/${conversationId}/messages`)).items).toEqual([]);
});
