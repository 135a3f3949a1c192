import type { Intro } from '@intro-network/contracts/intros';

import { Words } from '@shared/kit/Words';
import { MemberLink } from '@shared/members/MemberHeader';

import { otherPartyIn } from '../services/items';
import { CARD } from '../wording';
import { Ended, NowConnected, Waiting, YesOrNo } from './CardEnds';
import { ItemFrame, TheirSignals, TheirWords } from './CardParts';

/** An intro as one of its two people sees it, from their own ask to the connection. */
export function PartyCard({ intro, onAccept }: { intro: Intro; onAccept: () => unknown }) {
  const { status, introducer, expiresAt } = intro;
  const other = otherPartyIn(intro);

  function body() {
    if (status === 'connected') return <NowConnected item={intro} />;
    if (status === 'requested') {
      return (
        <>
          <TheirWords text={intro.askMessage} />
          <Waiting item={intro} label={CARD.waitingUntil(expiresAt)} undo="withdraw" />
        </>
      );
    }
    if (status !== 'proposed') return <Ended label={CARD.ended} />;
    return (
      <>
        <TheirWords text={intro.reason} author={introducer} />
        {intro.myAnswer ? (
          <Waiting item={intro} label={CARD.youAccepted} undo="decline" />
        ) : (
          <>
            <TheirSignals member={other} />
            <YesOrNo item={intro} yes={CARD.accept} onYes={onAccept} />
            <Words variant="label" tone="quiet">
              {CARD.privately(expiresAt)}
            </Words>
          </>
        )}
      </>
    );
  }

  return (
    <ItemFrame
      item={intro}
      lead={intro.proposed ? CARD.introducedBy(introducer) : CARD.youAskedForIntro}>
      <MemberLink member={other} />
      {!intro.proposed && (
        <Words variant="label" tone="quiet">
          {CARD.through(introducer)}
        </Words>
      )}
      {body()}
    </ItemFrame>
  );
}
