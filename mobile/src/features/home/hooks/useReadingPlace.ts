import { isEqual, range, throttle } from 'es-toolkit';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { LISTS_HOLD_STILL } from '@core/device/listAnchoring';
import { useOnScreen } from '@core/useOnScreen';
import { useLook } from '@theme/look';

import { holdPlace, noteSeen, type Place, useBookmark } from '../stores/bookmark';
import type { ConnectionUpdates } from './useConnectionUpdates';
import { type HomeList, usePlaceHolding } from './usePlaceHolding';

const SURVEY_MS = 200;
const RENEW_HOLD_MS = 60_000;
/** How many rows from either end of what is loaded the next page is asked for. */
const ROWS_AHEAD = 8;
/** How much of an entry must have come on screen for it to count as seen. */
const SEEN_HEIGHT = 96;
const NOWHERE_NEAR = { start: false, end: false };

/** What is on screen: the first entry, whether it shows enough to be read, and which end is near. */
function viewOf(list: HomeList) {
  const rows = list.props.data ?? [];
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const [entry] = range(Math.max(startIndex, 0), endIndex + 1).flatMap(index => {
    const [row, layout] = [rows[index], list.getLayout(index)];
    if (row?.type !== 'entry' || !layout) return [];
    return { ...row, offset: list.getAbsoluteLastScrollOffset() - layout.y };
  });
  const inFeed = entry && rows[startIndex]?.type !== 'top';
  const showing = entry && entry.offset + list.getWindowSize().height >= SEEN_HEIGHT;
  return {
    place: inFeed ? { key: entry.key, offset: entry.offset } : null,
    reading: showing ? entry.entry.position : undefined,
    start: startIndex < ROWS_AHEAD,
    end: endIndex >= rows.length - ROWS_AHEAD,
  };
}

const appIsInFront = () => AppState.currentState !== 'background';

/** A filter hides entries, so what is read under one says nothing of the rest. */
function countAsSeen(position: number | undefined, filtered: boolean) {
  if (position && !filtered && appIsInFront()) noteSeen(position);
}

/** Follows the reader through the list, and puts them back when its rows shift. */
export function useReadingPlace({ visit, rows, paging, noteReading }: ConnectionUpdates) {
  const { list, held, goTo, settlings, realign, takeOverProps } = usePlaceHolding();
  const place = useRef<Place | null>(visit.landing ?? null);
  const [drawn, setDrawn] = useState(false);
  const [near, setNear] = useState({ ...NOWHERE_NEAR, rows });
  const following = useOnScreen() && drawn;
  const filtered = visit.marks.kind !== undefined;

  const survey = useMemo(() => {
    function look() {
      if (!following || !list.current || held.current) return;
      const { start, end, ...view } = viewOf(list.current);
      setNear(was =>
        was.start === start && was.end === end && was.rows === rows ? was : { start, end, rows },
      );
      place.current = view.place;
      if (!isEqual(view.place, useBookmark.getState().place)) holdPlace(view.place);
      countAsSeen(view.reading, filtered);
    }
    return throttle(look, SURVEY_MS, { edges: ['trailing'] });
  }, [following, filtered, rows, list, held]);
  useEffect(() => {
    survey();
    return () => survey.cancel();
  }, [survey, settlings]);

  useEffect(() => {
    const timer = setInterval(() => appIsInFront() && holdPlace(), RENEW_HOLD_MS);
    return () => clearInterval(timer);
  }, []);

  useLayoutEffect(() => {
    if (drawn && visit.landing) void goTo(visit.landing);
  }, [drawn, visit, goTo]);

  const putBack = useEffectEvent(() => {
    const last = held.current ?? place.current;
    if (drawn && last) void goTo(last);
  });
  // A change of text size or width changes the height of every row at once.
  const theme = useLook();
  useLayoutEffect(() => putBack(), [theme]);
  const pageAbove = paging.data?.pageParams[0];
  useLayoutEffect(() => {
    if (pageAbove && !LISTS_HOLD_STILL) putBack();
  }, [pageAbove]);

  return {
    list,
    goTo,
    near: following && near.rows === rows ? near : NOWHERE_NEAR,
    listProps: {
      ...takeOverProps,
      ref: list,
      onLoad: () => setDrawn(true),
      onCommitLayoutEffect() {
        realign();
        survey();
      },
      onScroll() {
        if (!following || !list.current || held.current) return;
        const view = viewOf(list.current);
        place.current = view.place;
        if (view.reading) noteReading();
        // An entry can cross the screen between two surveys.
        countAsSeen(view.reading, filtered);
        survey();
      },
    },
  };
}
