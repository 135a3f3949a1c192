import { type IntroSection, introsApi, type SectionItem } from '@intro-network/contracts/intros';
import { omit, orderBy, uniqBy } from 'es-toolkit';
import { useState } from 'react';

import { usePages } from '@core/api/reads';
import { useOnScreen } from '@core/useOnScreen';

import { acceptItem } from '../services/answers';
import { asConnected } from '../services/items';

const PAGE = { awaiting: 3, others: 5 };

function useSectionPages(section: IntroSection) {
  const limit = section === 'awaiting' ? PAGE.awaiting : PAGE.others;
  return usePages(introsApi.list, { query: { section, limit } });
}

export const useAnythingAwaiting = () => Boolean(useSectionPages('awaiting').items?.length);

/**
 * A section's items, and the way to accept one. An item that connects me leaves the server's list,
 * but keeps its place here until I leave the screen, so that its Message button is at hand.
 */
export function useSection(section: IntroSection) {
  const list = useSectionPages(section);
  const [held, setHeld] = useState<Record<string, SectionItem>>({});
  if (!useOnScreen() && Object.keys(held).length > 0) setHeld({});

  async function accept(item: SectionItem) {
    const hold = (shown: SectionItem) => setHeld(all => ({ ...all, [item.id]: shown }));
    let connected = false;
    hold(item);
    try {
      connected = await acceptItem(item);
    } finally {
      if (connected) hold(asConnected(item));
      else setHeld(all => omit(all, [item.id]));
    }
  }

  const items =
    list.items &&
    orderBy(
      uniqBy([...Object.values(held), ...list.items], ({ id }) => id),
      ['at', 'id'],
      ['desc', 'desc'],
    );
  return { ...list, items, accept };
}
