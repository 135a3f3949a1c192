import { indexTerms, queryTerms } from '@intro-network/contracts/search';
import { SIGNAL_KINDS, type SignalSet, visibleSignals } from '@intro-network/contracts/signals';

/** A tsvector's four weights mark where a word stands. Nothing is ranked by them. */
const PLACE = { details: 'A', workingOn: 'B', needNow: 'C', openTo: 'D' } as const;

interface Searchable {
  name: string;
  headline: string;
  signals: SignalSet;
}

/** Terms hold only letters, digits and emoji, so quoting them needs no escapes. */
function vectorOf({ name, headline, signals }: Searchable, close: boolean): string {
  const visible = visibleSignals(signals, close);
  const texts = [
    [PLACE.details, `${name} ${headline}`],
    ...SIGNAL_KINDS.map(kind => [PLACE[kind], visible[kind]?.text ?? ''] as const),
  ] as const;
  return texts
    .flatMap(([place, text], at) => indexTerms(text).map(term => `'${term}':${at + 1}${place}`))
    .join(' ');
}

export const searchColumns = (member: Searchable) => ({
  searchForMembers: vectorOf(member, false),
  searchForConnections: vectorOf(member, true),
});

/** The tsquery for a search, to be cast with `::tsquery`. An empty one matches nobody. */
export function searchQuery(query: string, place?: keyof typeof PLACE): string {
  return queryTerms(query)
    .map(term => `'${term}':*${place ? PLACE[place] : ''}`)
    .join(' & ');
}

/** The tsquery for any of these whole index terms, in any signal. */
export function anySignalTerm(terms: string[]): string {
  const places = SIGNAL_KINDS.map(kind => PLACE[kind]).join('');
  return terms.map(term => `'${term}':${places}`).join(' | ');
}
