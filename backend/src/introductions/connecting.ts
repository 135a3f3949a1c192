import { openConversation } from '../chat/opening';
import type { WorkAs } from '../platform/work';
import { storeConnection } from '../relations/application';
import { closeIntros, closeRequests } from './closing';
import { introBetween, type Pair, requestBetween } from './conditions';

/**
 * The one way two members become connected: the viewer has just given the second consent, and holds
 * the pair's lock. Every request and intro still open between them ends as fulfilled.
 * Returns their conversation's id.
 */
export async function connectWith(
  work: WorkAs,
  otherId: string,
  intro?: Parameters<typeof openConversation>[2],
): Promise<string> {
  const { viewerId } = work;
  const pair: Pair = [viewerId, otherId];
  await storeConnection(work, viewerId, otherId);
  const conversationId = await openConversation(work, pair, intro);
  await closeRequests(work, requestBetween(pair), 'accepted');
  await closeIntros(work, introBetween(pair), 'connected');
  work.announce([otherId], {
    topic: 'connection',
    id: viewerId,
    notice: { kind: 'connection', memberId: viewerId },
  });
  return conversationId;
}
