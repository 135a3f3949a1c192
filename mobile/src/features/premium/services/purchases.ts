import type { Entitlement, PlanId } from '@intro-network/contracts/premium';

import { billing } from '@core/billing';
import { showDone, showRefusal } from '@shared/kit/toasts';
import { rememberEntitlement } from '@shared/premium/standing';

import { WORDS } from '../wording';

/** Tells the member what the store answered, and returns whether they have Premium. */
function settle(entitlement: Entitlement) {
  rememberEntitlement(entitlement);
  if (entitlement.active) showDone(WORDS.bought);
  else showRefusal(WORDS.nothingToRestore);
  return entitlement.active;
}

export const buyPlan = (planId: PlanId, trial?: boolean) =>
  billing.purchase(planId, { trial }).then(settle);

export const restorePurchases = () => billing.restore().then(settle);
