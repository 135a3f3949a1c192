import {
  billingApi,
  type Entitlement,
  type Offer,
  type PlanId,
} from '@intro-network/contracts/premium';

import { callApi } from './api/http';

/** The store that sells Premium. Whatever it grants, the server decides who is Premium. */
export interface Billing {
  getPlans: () => Promise<Offer>;
  purchase: (planId: PlanId, choices?: { trial?: boolean }) => Promise<Entitlement>;
  restore: () => Promise<Entitlement>;
  entitlement: () => Promise<Entitlement>;
}

const entitlement = () => callApi(billingApi.entitlement, {});

/** The sandbox. Its purchases belong to the account, so restoring is reading them again. */
export const billing: Billing = {
  getPlans: () => callApi(billingApi.plans, {}),
  purchase: (planId, choices) => callApi(billingApi.purchase, { body: { planId, ...choices } }),
  restore: entitlement,
  entitlement,
};
