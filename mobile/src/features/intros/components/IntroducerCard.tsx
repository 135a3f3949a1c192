import type { Intro } from '@intro-network/contracts/intros';
import { useNavigation } from '@react-navigation/native';

import { Mark } from '@shared/kit/Notice';
import { Words } from '@shared/kit/Words';
import { MemberLink } from '@shared/members/MemberHeader';

import { CARD } from '../wording';
import { Ended, Waiting, YesOrNo } from './CardEnds';
import { ItemFrame, TheirSignals, TheirWords } from './CardParts';

/** Who asks, why, and whom they would like to meet. */
export function AskDetails({ intro }: { intro: Intro }) {
  return (
    <>
      <MemberLink member={intro.personA} />
      <TheirWords text={intro.askMessage} />
      <Words variant="label" tone="quiet" strong>
        {CARD.wouldMeet}
      </Words>
      <MemberLink member={intro.personB} />
    </>
  );
}

/** An intro as the person in the middle sees it. */
export function IntroducerCard({ intro }: { intro: Intro }) {
  const navigation = useNavigation();
  const { id, status } = intro;

  if (!intro.proposed) {
    return (
      <ItemFrame item={intro} lead={CARD.asksForIntro}>
        <AskDetails intro={intro} />
        {status === 'requested' ? (
          <>
            <TheirSignals member={intro.personB} />
            <YesOrNo
              item={intro}
              yes={CARD.makeIt}
              onYes={() => navigation.navigate('FulfilAsk', { id })}
            />
          </>
        ) : (
          <Outcome intro={intro} />
        )}
      </ItemFrame>
    );
  }
  return (
    <ItemFrame item={intro} lead={CARD.youIntroduced}>
      <MemberLink member={intro.personA} />
      <MemberLink member={intro.personB} />
      {status === 'proposed' ? (
        <>
          <TheirWords text={intro.reason} />
          <Waiting item={intro} label={CARD.waitingUntil(intro.expiresAt)} undo="withdraw" />
        </>
      ) : (
        <Outcome intro={intro} />
      )}
    </ItemFrame>
  );
}

function Outcome({ intro }: { intro: Intro }) {
  return intro.status === 'connected' ? (
    <Mark icon="checkmark-circle" tone="success" label={CARD.theyConnected} />
  ) : (
    <Ended label={CARD.ended} />
  );
}
