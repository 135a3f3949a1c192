import { type Intro, introWords, type SectionItem } from '@intro-network/contracts/intros';

import type { ScreenProps } from '@core/routes';
import { Card } from '@shared/kit/Layout';
import { Screen } from '@shared/kit/Screen';
import { Loaded } from '@shared/kit/States';

import { AskDetails } from '../components/IntroducerCard';
import { ItemCard } from '../components/ItemCard';
import { ReasonForm } from '../components/ReasonForm';
import { useListedItem } from '../hooks/useListedItem';
import { introWrites } from '../services/writes';
import { MAKE } from '../wording';

/** The reason is read as the introducer's own words, so the asker's are quoted where there is room. */
function noteToPassOn({ personA, askMessage }: Intro) {
  const reason = askMessage && MAKE.quoteNote(personA, askMessage);
  return introWords.safeParse({ reason }).success ? reason : askMessage;
}

function content(intro: SectionItem) {
  const { id } = intro;
  if (intro.status !== 'requested' || intro.role !== 'introducer') return <ItemCard item={intro} />;
  return (
    <>
      <Card>
        <AskDetails intro={intro} />
      </Card>
      <ReasonForm
        pair={[intro.personA, intro.personB]}
        note={noteToPassOn(intro)}
        submit={(reason, description) =>
          introWrites.propose.submit(
            { params: { id }, body: { reason } },
            { ...description, record: id },
          )
        }
      />
    </>
  );
}

export function FulfilAskScreen({ route }: ScreenProps<'FulfilAsk'>) {
  return (
    <Screen title={MAKE.fulfilTitle}>
      <Loaded read={useListedItem('intro', route.params.id)}>{content}</Loaded>
    </Screen>
  );
}
