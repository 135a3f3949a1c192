import { Button } from '@shared/kit/Button';
import { Notice } from '@shared/kit/Notice';
import { Screen } from '@shared/kit/Screen';
import { Loaded } from '@shared/kit/States';

import { Benefits } from '../components/Benefits';
import { PlanChooser } from '../components/PlanChooser';
import { useStore } from '../hooks/useStore';
import { WORDS } from '../wording';

export function PaywallScreen() {
  const { offer, held, buy, restore } = useStore();
  return (
    <Screen title={WORDS.title} lead={held?.active ? undefined : WORDS.lead}>
      {held?.endsAt && (
        <Notice
          tone={held.active ? 'success' : undefined}
          message={WORDS.standing(held, held.endsAt)}
        />
      )}
      <Benefits drafter={offer.data?.drafter} />
      <Loaded read={offer}>
        {offered =>
          offered.store === 'off' ? (
            <Notice message={WORDS.storeOff} />
          ) : (
            <PlanChooser offer={offered} onBuy={buy} />
          )
        }
      </Loaded>
      <Button kind="plain" label={WORDS.restore} onPress={restore} />
    </Screen>
  );
}
