import type { OwnProfile } from '@intro-network/contracts/members';
import { SIGNAL_KINDS, type SignalEdits, type SignalKind } from '@intro-network/contracts/signals';
import { eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import { entitlementOf } from '../entitlements/application';
import { isCurator } from '../platform/bearer';
import { onlyRow } from '../platform/database/database';
import { notFound } from '../platform/refusal';
import { accounts } from '../platform/tables/accounts';
import { members } from '../platform/tables/members';
import type { ReadingAs, Work, WorkAs } from '../platform/work';
import { connectionIdsOf } from '../relations/application';
import { cardColumns, toCard } from './cards';
import { applySignalEdits, isComplete, type Profile } from './domain';
import { searchVectorOf } from './searchIndex';

export async function createMember({ db, now }: Work): Promise<string> {
  const made = await db.insert(members).values({ createdAt: now }).returning({ id: members.id });
  return onlyRow(made).id;
}

export async function readOwnProfile(reading: ReadingAs): Promise<OwnProfile> {
  const { db, viewerId } = reading;
  const { profileComplete, suspendedAt } = members;
  const [row] = await db
    .select({ ...cardColumns(viewerId), profileComplete, suspendedAt, email: accounts.email })
    .from(members)
    .innerJoin(accounts, eq(accounts.memberId, members.id))
    .where(eq(members.id, viewerId));
  if (!row) throw notFound('account');

  const { id, name, headline, photoUrl, availableUntil } = toCard(reading, row);
  const entitlement = await entitlementOf(reading, viewerId);
  return {
    ...{ id, name, headline, photoUrl, availableUntil },
    email: row.email,
    signals: row.signals,
    profileComplete: row.profileComplete,
    suspended: row.suspendedAt !== null,
    isPremium: entitlement?.active ?? false,
    premiumExpiresAt: entitlement?.endsAt.toISOString() ?? null,
    isCurator: await isCurator(db, viewerId),
  };
}

/** Tells a member's own devices and their connections that the profile changed. */
export async function announceProfile(work: Work, memberId: string) {
  work.announce([memberId], { topic: 'me', id: memberId });
  work.announce(await connectionIdsOf(work, memberId), { topic: 'member', id: memberId });
}

type Revision = Partial<Profile> & { news?: SignalKind[] };

async function reviseProfile(work: WorkAs, revise: (profile: Profile) => Revision) {
  const { db, viewerId: memberId } = work;
  const [before] = await db
    .select({ name: members.name, headline: members.headline, signals: members.signals })
    .from(members)
    .where(eq(members.id, memberId))
    .for('no key update');
  if (!before) throw notFound('account');

  const { news = [], ...changes } = revise(before);
  const profile = { ...before, ...changes };
  if (!isEqual(profile, before)) {
    const profileComplete = isComplete(profile);
    await db
      .update(members)
      .set({ ...profile, search: searchVectorOf(profile), profileComplete })
      .where(eq(members.id, memberId));
    await announceProfile(work, memberId);

    const justCompleted = profileComplete && !isComplete(before);
    if (justCompleted) await work.emit('profileCompleted', { memberId });
    const kinds = justCompleted ? [...SIGNAL_KINDS] : news;
    if (profileComplete && kinds.length > 0)
      await work.emit('signalsPublished', { memberId, kinds });
  }
  return readOwnProfile(work);
}

export const editDetails = (work: WorkAs, details: { name?: string; headline?: string }) =>
  reviseProfile(work, () => details);

export const editSignals = (work: WorkAs, edits: SignalEdits) =>
  reviseProfile(work, profile => applySignalEdits(profile, edits, work.now));
