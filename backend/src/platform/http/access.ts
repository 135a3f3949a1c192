import type { Access } from '@intro-network/contracts/endpoint';

import { type Bearer, isCurator } from '../bearer';
import { Refusal } from '../refusal';
import type { Reading } from '../work';

export type PremiumCheck = (reading: Reading, memberId: string) => Promise<boolean>;

/** Refuses a signed-in caller who lacks what an endpoint asks for. */
export async function requireAccess(
  reading: Reading,
  bearer: Bearer,
  access: Access,
  isPremium: PremiumCheck,
) {
  if (access === 'account') return;
  if (bearer.suspendedAt) {
    throw new Refusal('suspended', 'Your account is suspended. Contact the community’s curators.');
  }
  if (access === 'curator') {
    if (await isCurator(reading.db, bearer.viewerId)) return;
    throw new Refusal('refused', 'Only curators can do this.');
  }
  if (!bearer.profileComplete) {
    throw new Refusal('profile_incomplete', 'Finish your profile first.');
  }
  if (access === 'premium' && !(await isPremium(reading, bearer.viewerId))) {
    throw new Refusal('premium_required', 'This is part of Premium.');
  }
}
