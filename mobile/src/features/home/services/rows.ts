import type { FeedEntry } from '@intro-network/contracts/feed';
import type { SignalKind } from '@intro-network/contracts/signals';

export type HomeRow = { key: string } & (
  | { type: 'top' | 'heading' | 'line' | 'foot' }
  | { type: 'day'; at: string }
  | { type: 'entry' | 'muted'; entry: FeedEntry }
);

/** In the order of the filters, which is also the order in which signals ask for an answer. */
export const KINDS_BY_URGENCY = ['needNow', 'workingOn', 'openTo'] as const;

export const kindsIn = ({ signals }: FeedEntry): SignalKind[] =>
  KINDS_BY_URGENCY.filter(kind => signals[kind]);

interface Contents {
  entries: FeedEntry[];
  /** The position of the caught-up line. At 0 nothing has been seen, and there is no line. */
  line: number;
  /** Whether the entries reach the top of the feed, and its end. */
  reach: { top: boolean; end: boolean };
  muted: ReadonlySet<string>;
  /** The entries from which someone was muted. Each offers to undo it. */
  undoable: readonly string[];
}

const single = (type: 'top' | 'heading' | 'line' | 'foot'): HomeRow => ({ key: type, type });

/** Home as one list. Until the top has been read, it begins with an entry, which holds it still. */
export function homeRows({ entries, line, reach, muted, undoable }: Contents): HomeRow[] {
  const shown = entries.filter(
    entry =>
      kindsIn(entry).length > 0 && (!muted.has(entry.author.id) || undoable.includes(entry.id)),
  );
  const rows = reach.top ? [single('top'), single('heading')] : [];
  let above = { day: '', isNew: true };

  for (const entry of shown) {
    const day = new Date(entry.at).toDateString();
    const isNew = entry.position > line;
    if (rows.length > 0) {
      if (above.isNew && !isNew) rows.push(single('line'));
      if (day !== above.day) rows.push({ key: `day ${entry.id}`, type: 'day', at: entry.at });
    }
    rows.push({
      key: String(entry.position),
      type: muted.has(entry.author.id) ? 'muted' : 'entry',
      entry,
    });
    above = { day, isNew };
  }
  if (reach.end && line > 0 && above.isNew && shown.length > 0) rows.push(single('line'));
  return [...rows, single('foot')];
}
