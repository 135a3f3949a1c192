import { curatorActions } from '../platform/tables/curation';
import type { WorkAs } from '../platform/work';

/** Logs what a curator did, such as `event.approved`, and to which member or record. */
export async function logCuratorAction(
  { db, now, viewerId }: WorkAs,
  action: string,
  about: { memberId?: string; recordId?: string },
) {
  await db.insert(curatorActions).values({ curatorId: viewerId, action, ...about, at: now });
}
