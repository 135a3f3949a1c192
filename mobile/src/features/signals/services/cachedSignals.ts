import type { MemberCard } from '@intro-network/contracts/members';
import { SIGNAL_KINDS, type SignalSet } from '@intro-network/contracts/signals';
import { isPlainObject, mapValues, pick } from 'es-toolkit';

/** A member's card names its member by `id`, and a feed row by `author`. */
interface Holder {
  id: string;
  author?: { id: string };
  signals: SignalSet;
}

/** What the server says now of each member asked about. A hidden member has no card. */
export type CurrentCards = ReadonlyMap<string, MemberCard | undefined>;

const AUTHOR_DETAILS = ['name', 'headline', 'photoUrl', 'availableUntil'] as const;

const ownerOf = ({ id, author }: Holder) => author?.id ?? id;

/** A copy of any reply, with everything in it that holds signals replaced. */
function replaceHolders(data: unknown, replace: (holder: Holder) => Holder): unknown {
  if (Array.isArray(data)) return data.map(item => replaceHolders(item, replace));
  if (!isPlainObject(data)) return data;
  const copy: unknown = mapValues(data, value => replaceHolders(value, replace));
  return typeof data.id === 'string' && isPlainObject(data.signals)
    ? replace(copy as Holder)
    : copy;
}

/** Everyone whose signals stand anywhere in this data. */
export function ownersIn(data: unknown): Set<string> {
  const owners = new Set<string>();
  replaceHolders(data, holder => {
    owners.add(ownerOf(holder));
    return holder;
  });
  return owners;
}

/** A feed row never gains a signal. While it is being read, it keeps wording that has been replaced. */
function rowSignals(cached: SignalSet, card: MemberCard | undefined, onScreen: boolean) {
  const kept: SignalSet = {};
  for (const kind of SIGNAL_KINDS) {
    const [then, now] = [cached[kind], card?.connected ? card.signals[kind] : undefined];
    if (!then || !now) continue;
    if (then.updatedAt === now.updatedAt) kept[kind] = now;
    else if (onScreen) kept[kind] = then;
  }
  return kept;
}

/** The same data, holding only what the viewer may see now. */
export function withCurrentSignals(data: unknown, cards: CurrentCards, onScreen: boolean) {
  return replaceHolders(data, holder => {
    const { author, signals } = holder;
    if (!cards.has(ownerOf(holder))) return holder;
    const card = cards.get(ownerOf(holder));
    if (!author) return { ...holder, signals: card?.signals ?? {} };
    return {
      ...holder,
      author: { ...author, ...(card && pick(card, AUTHOR_DETAILS)) },
      signals: rowSignals(signals, card, onScreen),
    };
  });
}
