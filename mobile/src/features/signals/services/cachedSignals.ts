import type { MemberCard } from '@intro-network/contracts/members';
import { SIGNAL_KINDS, type SignalSet } from '@intro-network/contracts/signals';
import { isPlainObject, mapValues } from 'es-toolkit';

/** A member's card names its member by `id`, and a feed row by `author`. */
interface Holder {
  id: string;
  author?: { id: string };
  signals: SignalSet;
}

/** What the server says now of each member asked about. A hidden member has no card. */
export type CurrentCards = ReadonlyMap<string, MemberCard | undefined>;

const ownerOf = ({ id, author }: Holder) => author?.id ?? id;

/** A copy of any reply, with new signals wherever it holds some. */
function replaceSignals(data: unknown, replace: (holder: Holder) => SignalSet): unknown {
  if (Array.isArray(data)) return data.map(item => replaceSignals(item, replace));
  if (!isPlainObject(data)) return data;
  const holdsSignals = typeof data.id === 'string' && isPlainObject(data.signals);
  return mapValues(data, (value, key) =>
    holdsSignals && key === 'signals' ? replace(data as Holder) : replaceSignals(value, replace),
  );
}

/** Everyone whose signals stand anywhere in this data. */
export function ownersIn(data: unknown): Set<string> {
  const owners = new Set<string>();
  replaceSignals(data, holder => {
    owners.add(ownerOf(holder));
    return holder.signals;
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
  return replaceSignals(data, holder => {
    const owner = ownerOf(holder);
    if (!cards.has(owner)) return holder.signals;
    const card = cards.get(owner);
    return holder.author ? rowSignals(holder.signals, card, onScreen) : (card?.signals ?? {});
  });
}
