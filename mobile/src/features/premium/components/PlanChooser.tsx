import type { Offer, PlanId } from '@intro-network/contracts/premium';
import { useState } from 'react';

import { Button } from '@shared/kit/Button';
import { Icon } from '@shared/kit/Icon';
import { Row, Stack } from '@shared/kit/Layout';
import { Tappable } from '@shared/kit/Tappable';
import { Words } from '@shared/kit/Words';

import { WORDS } from '../wording';
import { useStyles } from './PlanChooser.styles';

interface Props {
  offer: Offer;
  onBuy: (planId: PlanId, trial?: boolean) => Promise<void>;
}

export function PlanChooser({ offer: { plans, trialDays }, onBuy }: Props) {
  const styles = useStyles();
  const [planId, setPlanId] = useState<PlanId>('monthly');

  return (
    <Stack>
      <Stack role="radiogroup" aria-label={WORDS.choosePlan} gap="sm">
        {plans.map(plan => {
          const chosen = plan.id === planId;
          return (
            <Tappable
              key={plan.id}
              role="radio"
              aria-checked={chosen}
              onPress={() => setPlanId(plan.id)}
              style={[styles.plan, chosen && styles.chosen]}>
              <Row overflow="stack" gap="md">
                <Icon
                  name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                  tone={chosen ? 'action' : 'quiet'}
                  size={24}
                />
                <Row spread grow>
                  <Words strong>{WORDS.plans[plan.id]}</Words>
                  <Words variant="label" tone="quiet">
                    {WORDS.price(plan)}
                  </Words>
                </Row>
              </Row>
            </Tappable>
          );
        })}
      </Stack>
      <Button label={WORDS.buy[planId]} onPress={() => onBuy(planId)} />
      {trialDays !== null && (
        <Button
          kind="secondary"
          label={WORDS.startTrial(trialDays)}
          onPress={() => onBuy(planId, true)}
        />
      )}
      <Words variant="label" tone="quiet">
        {`${WORDS.sandbox} ${WORDS.terms}`}
      </Words>
    </Stack>
  );
}
