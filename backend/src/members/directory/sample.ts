import { sql } from 'drizzle-orm';
import sortedIndex from 'es-toolkit/compat/sortedIndex';

import { members } from '../../platform/tables/members';
import type { Reading } from '../../platform/work';
import { openTerms } from '../searchIndex';

const SAMPLED_MEMBERS = 1000;
/** Scattered matches leave a longest gap of about this many usual ones. */
const GAP_ALLOWANCE = 4;
const LAST_UNIT = '\uffff';

/** The terms of some members, to judge how a search is best run. Its answers never depend on it. */
export interface Sample {
  size: number;
  /** Sorted. */
  terms: string[];
  /** Who has each term: one bit for each sampled member, in alphabetical order. */
  holders: bigint[];
}

export const NO_SAMPLE: Sample = { size: 0, terms: [], holders: [] };

/** Ids are random, so the lowest are a fair sample. */
export async function takeSample({ db }: Reading): Promise<Sample> {
  const chosen = db
    .select({
      name: members.name,
      terms: sql<string[]>`tsvector_to_array(${openTerms})`.as('terms'),
    })
    .from(members)
    .where(sql`${members.listed}`)
    .orderBy(members.id)
    .limit(SAMPLED_MEMBERS)
    .as('chosen');
  const rows = await db.select({ terms: chosen.terms }).from(chosen).orderBy(chosen.name);

  const held = new Map<string, bigint>();
  for (const [place, row] of rows.entries()) {
    for (const term of row.terms) held.set(term, (held.get(term) ?? 0n) | (1n << BigInt(place)));
  }
  const terms = [...held.keys()].sort();
  return { size: rows.length, terms, holders: terms.map(term => held.get(term) ?? 0n) };
}

/** Who has a term that begins in any of these ways. */
const holdersOf = ({ terms, holders }: Sample, starts: string[]) =>
  starts
    .flatMap(start =>
      holders.slice(sortedIndex(terms, start), sortedIndex(terms, start + LAST_UNIT)),
    )
    .reduce((some, more) => some | more, 0n);

/**
 * Whether reading members alphabetically would fill a page sooner than fetching every match. It
 * would for "founder". It would not for a rare word, nor for "Maria", whose matches stand together.
 */
export function isWidespread(sample: Sample, sought: string[][]): boolean {
  const [first = 0n, ...others] = sought.map(starts => holdersOf(sample, starts));
  const matching = others.reduce((some, also) => some & also, first);
  const gaps = matching.toString(2).padStart(sample.size, '0').split('1');
  const matches = gaps.length - 1;
  return gaps.every(gap => gap.length < GAP_ALLOWANCE * matches);
}
