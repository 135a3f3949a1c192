import { randomBytes } from 'node:crypto';

import { and, eq, exists, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { notFound } from '../../platform/refusal';
import { members, photos } from '../../platform/tables/members';
import type { ReadingAs, WorkAs } from '../../platform/work';
import { visibleTo } from '../cards';
import { announceProfile, readOwnProfile } from '../ownProfile';

/** Writing the member's row first also makes two changes of photo take turns. */
async function setVersion(work: WorkAs, photoVersion: string | null) {
  await work.db.update(members).set({ photoVersion }).where(eq(members.id, work.viewerId));
  await announceProfile(work, work.viewerId);
  return readOwnProfile(work);
}

export async function storePhoto(work: WorkAs, image: Buffer) {
  const profile = await setVersion(work, randomBytes(9).toString('base64url'));
  await work.db
    .insert(photos)
    .values({ memberId: work.viewerId, image })
    .onConflictDoUpdate({ target: photos.memberId, set: { image } });
  return profile;
}

export async function removePhoto(work: WorkAs) {
  const profile = await setVersion(work, null);
  await work.db.delete(photos).where(eq(photos.memberId, work.viewerId));
  return profile;
}

/** Someone who cannot browse yet sees only their own photo. */
export async function readPhoto({ db, viewerId }: ReadingAs, memberId: string) {
  const viewer = alias(members, 'viewer');
  const mayBrowse = exists(
    db
      .select({ id: viewer.id })
      .from(viewer)
      .where(and(eq(viewer.id, viewerId), viewer.listed)),
  );
  const [photo] = await db
    .select({ image: photos.image, version: members.photoVersion })
    .from(photos)
    .innerJoin(members, eq(members.id, photos.memberId))
    .where(
      and(
        eq(members.id, memberId),
        or(eq(members.id, viewerId), and(visibleTo(viewerId), mayBrowse)),
      ),
    );
  if (!photo) throw notFound('photo');
  return photo;
}
