import { indexTerms, queryTerms } from '@intro-network/contracts/search';
import {
  SIGNAL_KINDS,
  type SignalKind,
  type SignalSet,
  visibleSignals,
} from '@intro-network/contracts/signals';
import { sql } from 'drizzle-orm';

import { members } from '../platform/tables/members';

/** Each stored term begins with a letter for where it stands. `details` is the name and headline. */
const MARKS = { details: 'd', workingOn: 'w', needNow: 'n', openTo: 'o' } as const;
type Place = keyof typeof MARKS;
const EVERYWHERE = Object.keys(MARKS) as Place[];

interface Searchable {
  name: string;
  headline: string;
  signals: SignalSet;
}

/**
 * Weight A marks the terms that every member may see; nothing is ranked by it. Terms hold only
 * letters, digits and emoji, so quoting them needs no escapes.
 */
export function searchVectorOf({ name, headline, signals }: Searchable): string {
  const open = visibleSignals(signals, false);
  const lexemes = (place: Place, text: string, weight: 'A' | 'B') =>
    indexTerms(text).map(term => `'${MARKS[place]}${term}':1${weight}`);
  return [
    ...lexemes('details', `${name} ${headline}`, 'A'),
    ...SIGNAL_KINDS.flatMap(kind =>
      lexemes(kind, signals[kind]?.text ?? '', open[kind] ? 'A' : 'B'),
    ),
  ].join(' ');
}

/** The part of a member's vector that a stranger may search. */
export const openTerms = sql`ts_filter(${members.search}, '{a}')`;

const marked = (term: string, places: readonly Place[]) => places.map(place => MARKS[place] + term);

/** For each word of a search, the beginnings of the stored terms that would match it. */
export const soughtStarts = (query: string, place?: Place): string[][] =>
  queryTerms(query).map(term => marked(term, place ? [place] : EVERYWHERE));

/** An empty one matches nobody. */
export const tsqueryOf = (sought: string[][]) =>
  sought.map(starts => `(${starts.map(start => `'${start}':*`).join(' | ')})`).join(' & ');

const holds = (tsquery: string) => sql`${members.search} @@ ${tsquery}::tsquery`;
const matches = (query: string, place?: Place) => holds(tsqueryOf(soughtStarts(query, place)));

/** Looks in the name and headline alone, which have no audience. */
export const matchesDetails = (query: string) => matches(query, 'details');

/** Looks in Connections-only signals too, so it is for the viewer's own connections. */
export const matchesAsConnection = (query: string, kind?: SignalKind) => matches(query, kind);

/** The same, for any of these whole terms in any signal. */
export const holdsSignalTerm = (terms: string[]) =>
  holds(terms.flatMap(term => marked(term, SIGNAL_KINDS).map(each => `'${each}'`)).join(' | '));
