import type { PlanId } from '@intro-network/contracts/premium';
import { useQuery } from '@tanstack/react-query';

import { billing } from '@core/billing';
import { useLeave } from '@core/useLeave';

import { buyPlan, restorePurchases } from '../services/purchases';

const meta = { refreshOn: ['me'] } as const;

/** What the store offers and what I hold. Gaining Premium returns to the screen beneath. */
export function useStore() {
  const offer = useQuery({ queryKey: ['billing', 'plans'], queryFn: billing.getPlans, meta });
  const held = useQuery({ queryKey: ['billing', 'held'], queryFn: billing.entitlement, meta });
  const leave = useLeave();

  function leaveIf(premium: boolean) {
    if (premium) leave();
  }

  return {
    offer,
    held: held.data,
    buy: (planId: PlanId, trial?: boolean) => buyPlan(planId, trial).then(leaveIf),
    restore: () => restorePurchases().then(leaveIf),
  };
}
