import type { MemberCard } from '@intro-network/contracts/members';
import { type ReactNode, useCallback, useState } from 'react';

import { openTab } from '@core/routes';

import { useSearch } from '../forms/useSearch';
import { Button } from '../kit/Button';
import { Chip } from '../kit/Choices';
import { Row } from '../kit/Layout';
import { ListScreen } from '../kit/ListScreen';
import { Mark, Notice } from '../kit/Notice';
import type { TitleProps } from '../kit/Screen';
import { SearchField } from '../kit/SearchField';
import { NothingHere } from '../kit/States';
import { SignalList } from '../signals/SignalList';
import { MemberRow } from './MemberHeader';
import { type SharedSignal, useConnectionSearch } from './useConnectionSearch';

const WORDS = {
  search: 'Search your connections',
  sharesWords: 'Shares words with this signal',
  noMatch: 'None of your connections matches. Try other words.',
  noneShares: 'None of these connections shares a word with this signal.',
  showAll: 'Show everyone',
  nobody: 'You have no connection to choose here yet.',
  partial: 'You are offline, so this lists only the connections saved on this device.',
  findPeople: 'Open the Directory',
};

interface Props extends TitleProps {
  /** Above the search field, scrolling with the list. */
  header?: ReactNode;
  onPick: (member: MemberCard) => void;
  exceptId?: string;
  /** Offers to narrow the list to those whose signals share words with this one. */
  signal?: SharedSignal;
  /** Why a connection cannot be chosen, if they cannot. */
  barred?: (member: MemberCard) => string | undefined;
}

/** A whole screen for choosing one of my connections: alphabetical, with signals, and searchable. */
export function ConnectionPicker({ header, onPick, exceptId, signal, barred, ...title }: Props) {
  const [narrowing, setNarrowing] = useState(false);
  const { q, terms, field } = useSearch();
  const shared = narrowing ? signal : undefined;
  const { list, sharedTermsOf, partial } = useConnectionSearch(q, shared);

  const row = useCallback(
    ({ item }: { item: MemberCard }) => {
      const why = barred?.(item);
      const sharedTerms = sharedTermsOf(item);
      return (
        <MemberRow member={item} terms={terms} disabled={Boolean(why)} onPress={() => onPick(item)}>
          {why ? (
            <Mark icon="link-outline" tone="quiet" label={why} />
          ) : (
            <SignalList signals={item.signals} compact ageless terms={[...terms, ...sharedTerms]} />
          )}
        </MemberRow>
      );
    },
    [barred, onPick, terms, sharedTermsOf],
  );

  function empty() {
    if (shared) {
      return (
        <NothingHere icon="search-outline" message={WORDS.noneShares}>
          <Button kind="secondary" label={WORDS.showAll} onPress={() => setNarrowing(false)} />
        </NothingHere>
      );
    }
    return q ? (
      <NothingHere icon="search-outline" message={WORDS.noMatch} />
    ) : (
      <NothingHere icon="people-outline" message={WORDS.nobody}>
        <Button kind="secondary" label={WORDS.findPeople} onPress={() => openTab('Directory')} />
      </NothingHere>
    );
  }

  return (
    <ListScreen
      {...title}
      list={{ ...list, items: list.items?.filter(({ id }) => id !== exceptId) }}
      keyExtractor={({ id }) => id}
      renderItem={row}
      empty={empty()}
      header={
        <>
          {header}
          <SearchField label={WORDS.search} {...field} />
          {signal && (
            <Row>
              <Chip
                label={WORDS.sharesWords}
                chosen={narrowing}
                onPress={() => setNarrowing(!narrowing)}
              />
            </Row>
          )}
          {partial && <Notice message={WORDS.partial} />}
        </>
      }
    />
  );
}
