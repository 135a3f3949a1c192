import type { Entitlement, Offer, Purchase } from '@intro-network/contracts/premium';

import { entitlementOf } from '../entitlements/application';
import { setEntitlement } from '../entitlements/granting';
import { after, DAY } from '../platform/clock';
import { Refusal } from '../platform/refusal';
import type { Settings } from '../platform/settings';
import type { ReadingAs, WorkAs } from '../platform/work';
import { lockMembers } from '../relations/application';
import { mayTakeTrial, PLANS, TRIAL_DAYS } from './domain';

type Store = Offer['store'];

/** The sandbox gives Premium away, so a public server has it only when its operator asks. */
export const storeOf = ({ BILLING, PUBLIC_URL }: Settings): Store =>
  BILLING ?? (PUBLIC_URL ? 'off' : 'sandbox');

export async function readOffer(reading: ReadingAs, store: Store): Promise<Omit<Offer, 'drafter'>> {
  if (store === 'off') return { store, plans: [], trialDays: null };
  const trialOpen = mayTakeTrial(await entitlementOf(reading, reading.viewerId));
  return { store, plans: Object.values(PLANS), trialDays: trialOpen ? TRIAL_DAYS : null };
}

export async function readEntitlement(reading: ReadingAs): Promise<Entitlement> {
  const held = await entitlementOf(reading, reading.viewerId);
  if (!held) return { active: false, source: null, endsAt: null };
  return { active: held.active, source: held.source, endsAt: held.endsAt.toISOString() };
}

/** A plan runs from now. Buying twice adds nothing, and no purchase shortens what is held. */
export async function purchase(work: WorkAs, store: Store, { planId, trial }: Purchase) {
  if (store === 'off') {
    throw new Refusal('refused', 'Premium is not sold on this server. Ask a curator for it.');
  }
  const { now, viewerId: memberId } = work;
  await lockMembers(work, [memberId]);
  const held = await entitlementOf(work, memberId);
  if (trial && !mayTakeTrial(held)) {
    throw new Refusal('refused', 'The free trial is not open to this account. Choose a plan.');
  }

  const endsAt = after(now, (trial ? TRIAL_DAYS : PLANS[planId].days) * DAY);
  if (!held || endsAt > held.endsAt) {
    const terms = trial ? { source: 'trial' as const, trialUsed: true } : { source: planId };
    await setEntitlement(work, { memberId, endsAt, ...terms });
  }
  return readEntitlement(work);
}
