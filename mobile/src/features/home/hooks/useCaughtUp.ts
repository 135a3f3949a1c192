import { feedApi } from '@intro-network/contracts/feed';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { callApi } from '@core/api/http';
import { readOptions } from '@core/api/reads';

import { useBookmark } from '../stores/bookmark';

const SETTLE_MS = 500;

/** Unlike a screen's read, this one goes on while another screen is in front. */
const useProgress = () => useQuery(readOptions(feedApi.progress, { query: {} }));

export function useHasUnseen(): boolean {
  const { data } = useProgress();
  const seenHere = useBookmark(({ seen }) => seen);
  return data !== undefined && data.newest > Math.max(data.seen, seenHere);
}

/**
 * Tells the server how far this device has read. It stays out of the write queue, since nobody
 * should be warned about it: a failed call is made again after the next successful read.
 */
export function CaughtUpKeeper() {
  const { data, dataUpdatedAt } = useProgress();
  const seen = useBookmark(bookmark => bookmark.seen);
  const ahead = data !== undefined && Math.min(seen, data.newest) > data.seen;
  useEffect(() => {
    if (!ahead) return;
    const tell = () => void callApi(feedApi.markSeen, { body: { seen } }).catch(() => undefined);
    const timer = setTimeout(tell, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [ahead, seen, dataUpdatedAt]);
  return null;
}
