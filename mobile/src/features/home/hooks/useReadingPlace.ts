import type { FlashListRef } from '@shopify/flash-list';
import { isEqual, range, throttle } from 'es-toolkit';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useOnScreen } from '@core/useOnScreen';

import type { HomeRow } from '../services/rows';
import { holdPlace, noteSeen, type Place, useBookmark } from '../stores/bookmark';
import type { ConnectionUpdates } from './useConnectionUpdates';

const SURVEY_MS = 200;
const RENEW_HOLD_MS = 60_000;
/** How many rows from either end of what is loaded the next page is asked for. */
const ROWS_AHEAD = 8;
/** How much of an entry must have come on screen for it to count as seen. */
const SEEN_HEIGHT = 96;

const NOWHERE_NEAR = { start: false, end: false };

type List = FlashListRef<HomeRow>;

/** The rows on screen, each with how far past its top the screen begins. */
function rowsInView(list: List) {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const scrolled = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  return range(Math.max(startIndex, 0), endIndex + 1).flatMap(index => {
    const [row, layout] = [list.props.data?.[index], list.getLayout(index)];
    return row && layout ? [{ index, row, offset: scrolled - layout.y }] : [];
  });
}

const appIsInFront = () => AppState.currentState !== 'background';

/** Follows the reader through the list: their place, what they have seen, and which end is near. */
export function useReadingPlace({ visit, rows, noteReading }: ConnectionUpdates) {
  const list = useRef<List>(null);
  const onScreen = useOnScreen();
  const [drawn, setDrawn] = useState(false);
  const [near, setNear] = useState({ ...NOWHERE_NEAR, rows });
  const [landed, setLanded] = useState<string>();
  const landing = visit.landing !== undefined && landed !== visit.id;
  const following = drawn && onScreen && !landing;
  const filtered = visit.marks.kind !== undefined;

  const survey = useMemo(
    () =>
      throttle(
        () => {
          if (!following || !list.current) return;
          const inView = rowsInView(list.current);
          const [first, last] = [inView[0], inView.at(-1)];
          if (!first || !last) return;
          const [start, end] = [first.index < ROWS_AHEAD, last.index >= rows.length - ROWS_AHEAD];
          setNear(was =>
            was.start === start && was.end === end && was.rows === rows
              ? was
              : { start, end, rows },
          );

          const entry = inView.find(({ row }) => row.type === 'entry');
          const place =
            entry && first.row.type !== 'top' ? { key: entry.row.key, offset: entry.offset } : null;
          if (!isEqual(place, useBookmark.getState().place)) holdPlace(place);

          const showing =
            entry && entry.offset + list.current.getWindowSize().height >= SEEN_HEIGHT;
          if (showing && 'entry' in entry.row && !filtered && appIsInFront())
            noteSeen(entry.row.entry.position);
        },
        SURVEY_MS,
        { edges: ['trailing'] },
      ),
    [following, filtered, rows],
  );
  useEffect(() => {
    survey();
    return () => survey.cancel();
  }, [survey]);

  useEffect(() => {
    const timer = setInterval(() => appIsInFront() && holdPlace(), RENEW_HOLD_MS);
    return () => clearInterval(timer);
  }, []);

  useLayoutEffect(() => {
    if (drawn && visit.landing)
      void scrollTo(list.current, visit.landing).then(() => setLanded(visit.id));
  }, [drawn, visit]);

  return {
    list,
    /** Nothing is added while the list is on its way to a place, since that would move the place. */
    near: following && near.rows === rows ? near : NOWHERE_NEAR,
    listProps: {
      ref: list,
      onLoad: () => setDrawn(true),
      onCommitLayoutEffect: survey,
      onScroll() {
        if (following && list.current && rowsInView(list.current).some(({ row }) => 'entry' in row))
          noteReading();
        survey();
      },
    },
  };
}

export async function scrollTo(list: List | null, { key, offset }: Place) {
  const index = list?.props.data?.findIndex(row => row.key === key) ?? -1;
  await list?.scrollToIndex({ index, viewOffset: offset });
}
