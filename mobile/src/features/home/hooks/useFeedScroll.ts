import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import { refresh } from '@core/api/cache';
import { onLive } from '@core/api/live';
import { showFailure } from '@shared/kit/toasts';

import { visitAtLine } from '../services/visits';
import type { ConnectionUpdates } from './useConnectionUpdates';
import { useReadingPlace } from './useReadingPlace';

const TOP = { key: 'top', offset: 0 };
const HEADING = { key: 'heading', offset: 0 };
/** With fewer new entries than this, the caught-up line is a short scroll away. */
const WORTH_A_JUMP = 3;

/** Everything that moves the list or extends it. */
export function useFeedScroll(feed: ConnectionUpdates) {
  const { rows, paging } = feed;
  const { marks } = feed.visit;
  const { list, goTo, near, listProps } = useReadingPlace(feed);
  const [pulling, setPulling] = useState(false);

  const extend = useEffectEvent((afterFailure: boolean) => {
    if (paging.isFetching) return;
    if (near.end && paging.hasNextPage && (afterFailure || !paging.isFetchNextPageError)) {
      void paging.fetchNextPage();
    } else if (
      near.start &&
      paging.hasPreviousPage &&
      (afterFailure || !paging.isFetchPreviousPageError)
    ) {
      void paging.fetchPreviousPage();
    }
  });
  useEffect(() => extend(false), [near, paging.isFetching]);
  useEffect(() => onLive('connected', () => extend(true)), []);

  const topScroller = useRef<{ scrollToTop: () => void }>(null);
  useLayoutEffect(() => {
    topScroller.current = {
      scrollToTop: () => (paging.hasPreviousPage ? feed.open(marks.kind, TOP) : void goTo(TOP)),
    };
  });
  useScrollToTop(topScroller);

  function jumpToLine() {
    const line = { key: 'line', offset: -(list.current?.getWindowSize().height ?? 0) / 2 };
    return rows.some(({ key }) => key === line.key)
      ? goTo(line)
      : feed.replace(visitAtLine(marks), line);
  }
  const unseen = rows.filter(row => 'entry' in row && row.entry.position > marks.line).length;

  function pull() {
    setPulling(true);
    void Promise.all([feed.showNew(paging.hasPreviousPage ? TOP : undefined), refresh('all')])
      .catch(showFailure)
      .finally(() => setPulling(false));
  }

  return {
    listProps: { ...listProps, refreshing: pulling, onRefresh: pull },
    showNew: () => feed.showNew(HEADING),
    jumpToLine: marks.line > 0 && unseen >= WORTH_A_JUMP ? jumpToLine : undefined,
    stuckAtStart: near.start && paging.isFetchPreviousPageError && !paging.isFetching,
  };
}
