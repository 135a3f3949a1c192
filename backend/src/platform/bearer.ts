import { and, eq, gt, sql } from 'drizzle-orm';

import { type Db, statement } from './database/database';
import { Refusal } from './refusal';
import { sessions } from './tables/accounts';
import { curators } from './tables/curation';
import { members } from './tables/members';
import { digestOf } from './tokens';

const findSession = statement(db =>
  db
    .select({
      viewerId: sessions.memberId,
      sessionId: sessions.id,
      profileComplete: members.profileComplete,
      suspendedAt: members.suspendedAt,
    })
    .from(sessions)
    .innerJoin(members, eq(members.id, sessions.memberId))
    .where(
      and(
        eq(sessions.tokenDigest, sql.placeholder('digest')),
        gt(sessions.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare('find_session'),
);

export type Bearer = Awaited<ReturnType<typeof identify>>;

/** Who holds this sign-in token. */
export async function identify({ db, now }: { db: Db; now: Date }, token: unknown) {
  const [bearer] =
    typeof token === 'string'
      ? await findSession(db).execute({ digest: digestOf(token), now: now.toISOString() })
      : [];
  if (!bearer) throw new Refusal('signed_out', 'Sign in to continue.');
  return bearer;
}

export async function isCurator(db: Db, memberId: string): Promise<boolean> {
  return (await db.$count(curators, eq(curators.memberId, memberId))) > 0;
}
