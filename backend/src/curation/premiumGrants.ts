import { PREMIUM_GRANT_MAX_DAYS } from '@intro-network/contracts/curation';

import { entitlementOf } from '../entitlements/application';
import { setEntitlement } from '../entitlements/granting';
import { after, DAY } from '../platform/clock';
import { fieldRefusal } from '../platform/refusal';
import type { WorkAs } from '../platform/work';
import { logCuratorAction } from './log';
import { holdMember } from './standing';

export async function grantPremium(work: WorkAs, memberId: string, days: number) {
  await holdMember(work, memberId);
  const current = await entitlementOf(work, memberId);
  const endsAt = after(current?.active ? current.endsAt : work.now, days * DAY);
  if (endsAt > after(work.now, PREMIUM_GRANT_MAX_DAYS * DAY)) {
    const message = 'Premium cannot run more than ten years ahead. Grant fewer days.';
    throw fieldRefusal('invalid', 'days', message);
  }
  await setEntitlement(work, { memberId, source: 'granted', endsAt });
  await logCuratorAction(work, 'premium.granted', { memberId });
  return {};
}

export async function endPremium(work: WorkAs, memberId: string) {
  await holdMember(work, memberId);
  const current = await entitlementOf(work, memberId);
  if (!current?.active) return {};
  await setEntitlement(work, { memberId, source: current.source, endsAt: work.now });
  await logCuratorAction(work, 'premium.ended', { memberId });
  return {};
}
