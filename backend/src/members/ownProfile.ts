import type { OwnProfile } from '@intro-network/contracts/members';
import { SIGNAL_KINDS, type SignalEdits, type SignalKind } from '@intro-network/contracts/signals';
import { eq, isNotNull, sql } from 'drizzle-orm';
import { isEqual, omit, pick } from 'es-toolkit';

import { entitledAt } from '../entitlements/application';
import { onlyRow, statement } from '../platform/database/database';
import { parameter } from '../platform/database/parameter';
import { notFound } from '../platform/refusal';
import { accounts } from '../platform/tables/accounts';
import { curators } from '../platform/tables/curation';
import { members } from '../platform/tables/members';
import type { ReadingAs, Work, WorkAs } from '../platform/work';
import { connectionIdsOf } from '../relations/application';
import { CONNECTION_COLUMNS, toHeading } from './cards';
import { applySignalEdits, isComplete, type Profile } from './domain';
import { searchVectorOf } from './searchIndex';

export async function createMember({ db, now }: Work): Promise<string> {
  const made = await db.insert(members).values({ createdAt: now }).returning({ id: members.id });
  return onlyRow(made).id;
}

const findOwnProfile = statement(db =>
  db
    .select({
      ...CONNECTION_COLUMNS,
      email: accounts.email,
      profileComplete: members.profileComplete,
      suspendedAt: members.suspendedAt,
      isPremium: sql<boolean>`(${entitledAt(parameter('now', 'timestamptz'))}) is true`,
      premiumUntil: members.premiumUntil,
      isCurator: isNotNull(curators.memberId).mapWith(Boolean),
    })
    .from(members)
    .innerJoin(accounts, eq(accounts.memberId, members.id))
    .leftJoin(curators, eq(curators.memberId, members.id))
    .where(eq(members.id, parameter('viewerId', 'uuid')))
    .prepare('find_own_profile'),
);

export async function readOwnProfile({ db, now, viewerId }: ReadingAs): Promise<OwnProfile> {
  const [row] = await findOwnProfile(db).execute({ viewerId, now: now.toISOString() });
  if (!row) throw notFound('account');
  return {
    ...omit(toHeading(now, row), ['connected']),
    ...pick(row, ['email', 'signals', 'profileComplete', 'isPremium', 'isCurator']),
    suspended: row.suspendedAt !== null,
    premiumExpiresAt: row.premiumUntil?.toISOString() ?? null,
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
