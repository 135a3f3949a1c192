import type { MemberCard } from '@intro-network/contracts/members';
import type { SignalKind } from '@intro-network/contracts/signals';
import { useState } from 'react';

import { Stack } from '@shared/kit/Layout';
import { Screen } from '@shared/kit/Screen';
import { Words } from '@shared/kit/Words';
import { ConnectionPicker } from '@shared/members/ConnectionPicker';
import { SignalList } from '@shared/signals/SignalList';

import { openingReason } from '../services/openingReason';
import { introWrites } from '../services/writes';
import { MAKE } from '../wording';
import { ChosenPerson } from './ChosenPerson';
import { ReasonForm } from './ReasonForm';

interface Props {
  first: MemberCard;
  /** Those of my connections whom the first person knows already. */
  mutualIds: Set<string>;
  /** The signal that prompted the intro. Without one, their need is shown and not quoted. */
  prompt: SignalKind | undefined;
  onChangeFirst: () => void;
}

/** With the first person chosen: pick the second, then say why. */
export function IntroSteps({ first, mutualIds, prompt, onChangeFirst }: Props) {
  const [second, setSecond] = useState<MemberCard>();
  const kind = prompt ?? 'needNow';
  const signal = first.signals[kind];
  const initial = openingReason(first, prompt);

  const firstCard = (
    <ChosenPerson member={first} onChange={onChangeFirst}>
      <SignalList signals={{ [kind]: signal }} compact ageless />
      {second && signal?.audience === 'connections' && (
        <Words variant="label" tone="quiet">
          {MAKE.notQuoted(first)}
        </Words>
      )}
    </ChosenPerson>
  );

  if (!second) {
    return (
      <ConnectionPicker
        title={MAKE.title}
        header={
          <Stack gap="lg">
            {firstCard}
            <Words variant="heading">{MAKE.chooseSecond(first)}</Words>
          </Stack>
        }
        exceptId={first.id}
        signal={signal && { memberId: first.id, kind, text: signal.text }}
        barred={({ id }) => (mutualIds.has(id) ? MAKE.alreadyConnected(first) : undefined)}
        onPick={setSecond}
      />
    );
  }

  return (
    <Screen title={MAKE.title}>
      <Stack>
        {firstCard}
        <ChosenPerson member={second} onChange={() => setSecond(undefined)} />
      </Stack>
      <ReasonForm
        // A signal that is reworded or narrowed meanwhile takes its untouched quotation with it.
        key={initial}
        pair={[first, second]}
        initial={initial}
        submit={(reason, description) =>
          introWrites.make.submit(
            { body: { personAId: first.id, personBId: second.id, reason } },
            description,
          )
        }
      />
    </Screen>
  );
}
