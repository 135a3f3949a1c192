import type { Entitlement, PlanId } from '@intro-network/contracts/premium';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { billing } from '@core/billing';
import { leaveScreen } from '@core/routes';
import { showDone, showRefusal } from '@shared/kit/toasts';
import { rememberEntitlement } from '@shared/premium/standing';

import { WORDS } from '../wording';

const meta = { refreshOn: ['me'] } as const;

/** What the store offers and what I hold. Gaining Premium returns to the screen beneath. */
export function useStore() {
  const offer = useQuery({ queryKey: ['billing', 'plans'], queryFn: billing.getPlans, meta });
  const held = useQuery({ queryKey: ['billing', 'held'], queryFn: billing.entitlement, meta });
  const navigation = useNavigation();

  function settle(entitlement: Entitlement) {
    rememberEntitlement(entitlement);
    if (!entitlement.active) return showRefusal(WORDS.nothingToRestore);
    showDone(WORDS.bought);
    if (navigation.isFocused()) leaveScreen();
  }

  return {
    offer,
    held: held.data,
    buy: (planId: PlanId, trial?: boolean) => billing.purchase(planId, { trial }).then(settle),
    restore: () => billing.restore().then(settle),
  };
}
