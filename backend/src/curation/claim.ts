import { lte } from 'drizzle-orm';

import { after, DAY } from '../platform/clock';
import { Refusal } from '../platform/refusal';
import { curatorClaims, curators } from '../platform/tables/curation';
import { digestOf, randomToken } from '../platform/tokens';
import type { Work, WorkAs } from '../platform/work';
import { appoint } from './curators';
import { logCuratorAction } from './log';

const CLAIM_LIFE = 7 * DAY;

/** A link that makes the first curator, or undefined when there is one already. */
export async function issueClaimLink({ db, now }: Work, origin: string) {
  if ((await db.$count(curators)) > 0) return undefined;
  const code = randomToken();
  await db.delete(curatorClaims).where(lte(curatorClaims.expiresAt, now));
  await db
    .insert(curatorClaims)
    .values({ codeDigest: digestOf(code), expiresAt: after(now, CLAIM_LIFE) });
  return `${origin}/admin/claim?code=${code}`;
}

/**
 * Takes every code that any instance has printed. A rival claim waits on those rows and then finds
 * none, and a refusal puts them back.
 */
export async function claimCuration(work: WorkAs, code: string) {
  const { db, now, viewerId } = work;
  const claims = await db.delete(curatorClaims).returning();
  const valid = claims.some(claim => claim.codeDigest === digestOf(code) && claim.expiresAt > now);
  if (!valid || (await db.$count(curators)) > 0) {
    throw new Refusal(
      'refused',
      'This link has expired or has been used. Ask a curator to add you, or restart the server for a new link if there is none.',
    );
  }
  await appoint(work, viewerId);
  await logCuratorAction(work, 'curator.claimed', {});
  return {};
}
