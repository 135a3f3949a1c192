import { chatApi } from '@intro-network/contracts/chat';

import type { Platform } from '../platform/platform';
import { anyUnread, listConversations, markRead, readConversation } from './conversations';
import { announceAbsence, announceParting, forgetMember } from './departures';
import { readHistory } from './history';
import { serveChatSocket } from './socket';
import { forgetEndedChatTokens, issueChatToken } from './tokens';

export function mountChat(platform: Platform) {
  const { serve, on, addChore } = platform;
  serve(chatApi.token, (work, { body }) => issueChatToken(work, body.memberId));
  serve(chatApi.list, (reading, { query }) => listConversations(reading, query));
  serve(chatApi.unread, anyUnread);
  serve(chatApi.read, (reading, { params }) => readConversation(reading, params.id));
  serve(chatApi.history, (reading, { params, query }) => readHistory(reading, params.id, query));
  serve(chatApi.markRead, (work, { params, body }) => markRead(work, params.id, body.seq));
  serveChatSocket(platform);

  on('pairParted', (work, { memberId, otherId }) => announceParting(work, memberId, otherId));
  on('memberSuspended', (work, { memberId }) => announceAbsence(work, memberId));
  on('memberLeaving', (work, { memberId }) => forgetMember(work, memberId));
  addChore(forgetEndedChatTokens);
}
