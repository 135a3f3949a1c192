import type { ConnectRequest } from '@intro-network/contracts/requests';

import { MemberLink } from '@shared/members/MemberHeader';

import { CARD } from '../wording';
import { Ended, NowConnected, Waiting, YesOrNo } from './CardEnds';
import { ItemFrame, TheirSignals, TheirWords } from './CardParts';

export function RequestCard({
  request,
  onAccept,
}: {
  request: ConnectRequest;
  onAccept: () => unknown;
}) {
  const { status, incoming, fromInvite, member } = request;
  const theirLead = fromInvite ? CARD.invitedYou : CARD.theyAsked;

  function body() {
    if (status === 'accepted') return <NowConnected item={request} />;
    if (status !== 'pending') return <Ended label={CARD.requestEnds[status]} />;
    return incoming ? (
      <>
        <TheirWords text={request.message} />
        <TheirSignals member={member} />
        <YesOrNo item={request} yes={CARD.accept} onYes={onAccept} />
      </>
    ) : (
      <>
        <TheirWords text={request.message} />
        <Waiting item={request} label={CARD.waitingUntil(request.expiresAt)} undo="withdraw" />
      </>
    );
  }

  return (
    <ItemFrame item={request} lead={incoming ? theirLead : CARD.youAsked}>
      <MemberLink member={member} />
      {body()}
    </ItemFrame>
  );
}
