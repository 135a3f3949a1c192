import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Loaded } from './Loaded';

interface Props<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  empty: string;
  /** One line for each item, in place of a card. */
  compact?: boolean;
  children: (item: Item) => ReactNode;
}

export function PagedList<Item extends { id: string }>(props: Props<Item>) {
  const { query, empty, compact, children } = props;
  return (
    <Loaded query={query}>
      {items => (
        <>
          {items.length === 0 ? (
            <p className="empty">{empty}</p>
          ) : (
            <ul className={compact ? 'lines' : 'stack'} aria-busy={query.isPlaceholderData}>
              {items.map(item => (
                <li key={item.id} className={compact ? 'row apart' : 'card stack close'}>
                  {children(item)}
                </li>
              ))}
            </ul>
          )}
          {query.hasNextPage && (
            <button type="button" onClick={() => void query.fetchNextPage()}>
              Show more
            </button>
          )}
        </>
      )}
    </Loaded>
  );
}
