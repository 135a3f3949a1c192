import { eq } from 'drizzle-orm';

import { members } from '../../platform/tables/members';
import type { WorkAs } from '../../platform/work';
import { announceProfile, readOwnProfile } from '../ownProfile';
import { availabilityEnd } from './domain';

export async function setAvailability(work: WorkAs, until: Date | null) {
  await work.db
    .update(members)
    .set({ availableUntil: availabilityEnd(until, work.now) })
    .where(eq(members.id, work.viewerId));
  await announceProfile(work, work.viewerId);
  return readOwnProfile(work);
}
