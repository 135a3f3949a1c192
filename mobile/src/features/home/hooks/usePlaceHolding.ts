import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';

import type { HomeRow } from '../services/rows';
import type { Place } from '../stores/bookmark';

export type HomeList = FlashListRef<HomeRow>;

/** An entry that has gone meanwhile gives way to the next older one. */
const indexOf = (list: HomeList | null, { key }: Place) =>
  list?.props.data?.findIndex(row =>
    'entry' in row ? row.entry.position <= Number(key) : row.key === key,
  ) ?? -1;

function align(list: HomeList | null, place: Place) {
  const layout = list?.getLayout(indexOf(list, place));
  if (!list || !layout) return;
  // With smaller text, the row may now end before the place.
  const within = place.offset < layout.height ? place.offset : 0;
  list.scrollToOffset({ offset: Math.max(layout.y + within, 0), animated: false });
}

/**
 * Takes the list to a place. Rows get their true heights only as they are drawn, so the place is
 * held until the list has settled, or the reader takes over.
 */
export function usePlaceHolding() {
  const list = useRef<HomeList>(null);
  const held = useRef<Place>(undefined);
  const [settlings, setSettlings] = useState(0);
  const release = () => void (held.current = undefined);

  const goTo = useCallback(async (to: Place) => {
    const place = { ...to };
    held.current = place;
    await list.current?.scrollToIndex({
      index: indexOf(list.current, place),
      viewOffset: place.offset,
    });
    if (held.current === place) {
      align(list.current, place);
      held.current = undefined;
    }
    setSettlings(count => count + 1);
  }, []);

  return {
    list,
    held,
    goTo,
    /** Rises each time the list has settled. */
    settlings,
    realign: () => held.current && align(list.current, held.current),
    takeOverProps: { onScrollBeginDrag: release, onTouchMove: release, onWheel: release },
  };
}
