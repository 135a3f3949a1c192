import type { FlashListRef } from '@shopify/flash-list';
import { isEqual, range, throttle } from 'es-toolkit';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { AppState } from 'react-native';

import { useOnScreen } from '@core/useOnScreen';
import { useLook } from '@theme/look';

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

/** An entry that has gone meanwhile gives way to the next older one. */
const indexOf = (list: List, { key }: Place) =>
  list.props.data?.findIndex(row =>
    'entry' in row ? row.entry.position <= Number(key) : row.key === key,
  ) ?? -1;

function align(list: List | null, place: Place) {
  const layout = list?.getLayout(indexOf(list, place));
  if (!list || !layout) return;
  // With smaller text, the row may now end before the place.
  const within = place.offset < layout.height ? place.offset : 0;
  list.scrollToOffset({ offset: Math.max(layout.y + within, 0), animated: false });
}

const appIsInFront = () => AppState.currentState !== 'background';

/** Follows the reader through the list: their place, what they have seen, and which end is near. */
export function useReadingPlace({ visit, rows, noteReading }: ConnectionUpdates) {
  const list = useRef<List>(null);
  /** The place that the list is on its way to. */
  const held = useRef<Place>(undefined);
  const [arrivals, setArrivals] = useState(0);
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
          if (!following || !list.current || held.current) return;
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
  }, [survey, arrivals]);

  useEffect(() => {
    const timer = setInterval(() => appIsInFront() && holdPlace(), RENEW_HOLD_MS);
    return () => clearInterval(timer);
  }, []);

  // Rows above a place get their true heights only as they are drawn, so it is held until they have.
  const goTo = useCallback(async (place: Place) => {
    const index = list.current ? indexOf(list.current, place) : -1;
    held.current = index > 0 ? place : undefined;
    await list.current?.scrollToIndex({ index, viewOffset: place.offset });
    if (held.current === place) {
      align(list.current, place);
      held.current = undefined;
    }
    setArrivals(count => count + 1);
  }, []);
  useLayoutEffect(() => {
    if (drawn && visit.landing) void goTo(visit.landing).then(() => setLanded(visit.id));
  }, [drawn, visit, goTo]);

  // A change of text size or width changes the height of every row at once.
  const look = useLook();
  const keepPlace = useEffectEvent(() => {
    const place = held.current ?? useBookmark.getState().place;
    if (drawn && place) void goTo(place);
  });
  useLayoutEffect(() => keepPlace(), [look]);

  return {
    list,
    goTo,
    /** Nothing is added while the list is on its way to a place, since that would move the place. */
    near: following && near.rows === rows ? near : NOWHERE_NEAR,
    listProps: {
      ref: list,
      onLoad: () => setDrawn(true),
      onCommitLayoutEffect() {
        if (held.current) align(list.current, held.current);
        survey();
      },
      onScrollBeginDrag: () => void (held.current = undefined),
      onScroll() {
        if (following && list.current && rowsInView(list.current).some(({ row }) => 'entry' in row))
          noteReading();
        survey();
      },
    },
  };
}
