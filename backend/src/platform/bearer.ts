import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';

import { type Db, statement } from './database/database';
import { parameter } from './database/parameter';
import { Refusal } from './refusal';
import { sessions } from './tables/accounts';
import { curators } from './tables/curation';
import { members } from './tables/members';
import { digestOf } from './tokens';

const findSessions = statement(db =>
  db
    .select({
      digest: sessions.tokenDigest,
      expiresAt: sessions.expiresAt,
      viewerId: sessions.memberId,
      sessionId: sessions.id,
      profileComplete: members.profileComplete,
      suspendedAt: members.suspendedAt,
    })
    .from(sessions)
    .innerJoin(members, eq(members.id, sessions.memberId))
    .where(sql`${sessions.tokenDigest} = any(${parameter('digests', 'text[]')})`)
    .prepare('find_sessions'),
);

/**
 * Requests that arrive together share one query. Nothing is remembered between them, so a sign-out
 * or suspension holds from the next request on, on every instance.
 */
const sessionsIn = statement(
  db =>
    new DataLoader(
      async (digests: readonly string[]) => {
        const found = await findSessions(db).execute({ digests });
        return digests.map(digest => found.find(session => session.digest === digest));
      },
      { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
    ),
);

export type Bearer = Awaited<ReturnType<typeof identify>>;

/** Who holds this sign-in token. */
export async function identify({ db, now }: { db: Db; now: Date }, token: unknown) {
  const session = typeof token === 'string' && (await sessionsIn(db).load(digestOf(token)));
  if (!session || session.expiresAt <= now) throw new Refusal('signed_out', 'Sign in to continue.');
  const { viewerId, sessionId, profileComplete, suspendedAt } = session;
  return { viewerId, sessionId, profileComplete, suspendedAt };
}

export async function isCurator(db: Db, memberId: string): Promise<boolean> {
  return (await db.$count(curators, eq(curators.memberId, memberId))) > 0;
}
