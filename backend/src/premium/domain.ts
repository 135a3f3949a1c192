import type { Plan, PlanId } from '@intro-network/contracts/premium';

export const PLANS: Record<PlanId, Plan> = {
  monthly: { id: 'monthly', days: 30, priceInCents: 800, currency: 'USD' },
  annual: { id: 'annual', days: 365, priceInCents: 7200, currency: 'USD' },
};

export const TRIAL_DAYS = 7;

/** One trial for each account, and none on top of running Premium. */
export const mayTakeTrial = (entitlement?: { active: boolean; trialUsed: boolean }) =>
  !entitlement?.active && !entitlement?.trialUsed;

/** Drafts and profile views are counted by the UTC day. */
export const utcDayOf = (time: Date) => time.toISOString().slice(0, 10);
