import { chatApi, type ConversationDetails } from '@intro-network/contracts/chat';
import { PAGE_SIZE } from '@intro-network/contracts/limits';
import { useNavigation } from '@react-navigation/native';

import { useRead } from '@core/api/reads';
import { useMe } from '@core/session/me';
import { Button } from '@shared/kit/Button';
import { Notice } from '@shared/kit/Notice';

import { MESSAGES } from '../wording';

/** Their last message, read afresh: a saved one still names a sender who has left since. */
function useLastFromHidden({ id, other }: ConversationDetails) {
  const { id: ownId } = useMe();
  const { data } = useRead(
    chatApi.history,
    { params: { id }, query: { limit: PAGE_SIZE.max } },
    { enabled: !other, fleeting: true },
  );
  return data?.items.find(({ senderId }) => senderId !== ownId);
}

/** A hidden member is known only as the sender of their messages, and a deleted one not at all. */
function useSafetyStep(conversation: ConversationDetails) {
  const navigation = useNavigation();
  const last = useLastFromHidden(conversation);
  const memberId = conversation.other?.id ?? last?.senderId;

  if (!memberId) {
    return (
      last && {
        label: MESSAGES.reportLast,
        onPress: () => navigation.navigate('Report', { messageId: last.id }),
      }
    );
  }
  return conversation.youBlocked
    ? { label: MESSAGES.reportMember, onPress: () => navigation.navigate('Report', { memberId }) }
    : {
        label: MESSAGES.blockOrReport,
        onPress: () => navigation.navigate('MemberSafety', { memberId }),
      };
}

/** Takes the composer's place in a read-only thread. */
export function ClosedNotice({ conversation }: { conversation: ConversationDetails }) {
  const step = useSafetyStep(conversation);
  return (
    <Notice
      icon="lock-closed"
      message={conversation.youBlocked ? MESSAGES.youBlocked : MESSAGES.readOnly}>
      {step && <Button kind="secondary" compact {...step} />}
    </Notice>
  );
}
