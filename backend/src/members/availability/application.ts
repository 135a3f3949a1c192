import { and, eq, lte, sql } from 'drizzle-orm';

import { members } from '../../platform/tables/members';
import type { Work, WorkAs } from '../../platform/work';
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

/** Keeps the index of available members short. */
export const forgetEndedAvailability = ({ db, now }: Work) =>
  db
    .update(members)
    .set({ availableUntil: null })
    .where(and(sql`${members.listed}`, lte(members.availableUntil, now)));
