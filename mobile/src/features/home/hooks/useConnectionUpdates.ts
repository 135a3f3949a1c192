import { feedApi, type FeedEntry } from '@intro-network/contracts/feed';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useRead } from '@core/api/reads';

import { mute, useMutedIds } from '../services/mutes';
import { homeRows } from '../services/rows';
import { freshVisit } from '../services/visits';
import type { Place } from '../stores/bookmark';
import { useVisit } from './useVisit';
import { useVisitPages } from './useVisitPages';

/** The feed: its rows, whether more is waiting, and what the reader can ask of it. */
export function useConnectionUpdates() {
  const visits = useVisit();
  const { marks } = visits.visit;
  const paging = useVisitPages(visits.visit);
  const progress = useRead(feedApi.progress, { query: { kind: marks.kind } });
  const muted = useMutedIds();
  const [undoable, setUndoable] = useState<string[]>([]);

  const { hasPreviousPage, hasNextPage } = paging;
  const pages = paging.data?.pages;
  const rows = useMemo(
    () =>
      homeRows({
        entries: pages?.flatMap(({ items }) => items) ?? [],
        line: marks.line,
        reach: { top: !hasPreviousPage, end: !hasNextPage },
        muted,
        undoable,
      }),
    [pages, marks.line, hasPreviousPage, hasNextPage, muted, undoable],
  );

  const now = progress.data;
  const arrived = (now?.newest ?? 0) > marks.head;
  const connected = (now?.lastConnectedAt ?? '') > (marks.lastConnectedAt ?? '');
  const unmuted = pages?.some(({ leftOut }) => leftOut.some(id => !muted.has(id))) ?? false;
  const outdated = arrived || connected || unmuted;
  const bare = !hasNextPage && !rows.some(row => 'entry' in row);

  // With no rows there is nothing to hold still, so what is new need not wait.
  const fillsItself = bare && now !== undefined && (outdated || visits.fault !== undefined);
  const fill = useEffectEvent(() => fillsItself && visits.renew());
  useEffect(() => void fill(), [progress.dataUpdatedAt, bare, unmuted]);

  return {
    ...visits,
    paging,
    rows,
    bare,
    anyMuted: muted.size > 0,
    waiting: outdated && !bare,
    async showNew(landing?: Place) {
      await visits.replace(freshVisit(marks.kind), landing);
      setUndoable([]);
      void progress.refetch();
    },
    muteFrom: ({ id, author }: FeedEntry) => {
      setUndoable([...undoable, id]);
      mute(author);
    },
  };
}

export type ConnectionUpdates = ReturnType<typeof useConnectionUpdates>;
