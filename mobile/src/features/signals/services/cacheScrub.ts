import { PAGE_SIZE } from '@intro-network/contracts/limits';
import { cardsApi } from '@intro-network/contracts/members';
import { type Query, replaceEqualDeep } from '@tanstack/react-query';
import { chunk, noop, throttle } from 'es-toolkit';
import { AppState } from 'react-native';

import { queryClient } from '@core/api/cache';
import { callApi } from '@core/api/http';
import { onLive } from '@core/api/live';

import { type CurrentCards, ownersIn, withCurrentSignals } from './cachedSignals';

const GATHER_MS = 200;

const cachedQueries = () => queryClient.getQueryCache().getAll();

/** Rewrites a query's data, and leaves it as old and as due for a refresh as it was. */
function scrub(query: Query, cards: CurrentCards): boolean {
  const { data, dataUpdatedAt, isInvalidated, status, error } = query.state;
  const onScreen = query.getObserversCount() > 0;
  const current = replaceEqualDeep(data, withCurrentSignals(data, cards, onScreen));
  if (current === data) return false;
  query.setData(current, { manual: true, updatedAt: dataUpdatedAt });
  query.setState({ isInvalidated, status, error });
  return true;
}

/**
 * Keeps other members' signals in the cache to what the server shows now, on screen or not. It
 * checks one member when told of a change, and everyone when changes may have been missed. Returns
 * the function that stops it.
 */
export function keepCachedSignalsCurrent(viewerId: string) {
  const due = new Set<string>();
  const stopped = new AbortController();
  let turn = Promise.resolve();

  async function checkBatch(ids: string[]) {
    const input = { query: { ids: ids.join(',') } };
    const { items } = await callApi(cardsApi.current, input, { signal: stopped.signal });
    const cards = new Map(ids.map(id => [id, items.find(card => card.id === id)]));
    for (const query of cachedQueries()) {
      // A list that is fetching its next page will put its earlier pages back as they were.
      if (scrub(query, cards) && query.state.fetchStatus === 'fetching') {
        query.promise?.then(() => check(ids), noop);
      }
    }
  }

  async function checkDue() {
    const ids = [...cachedOwners()].filter(id => due.has(id));
    due.clear();
    for (const batch of chunk(ids, PAGE_SIZE.max)) {
      // Those that could not be checked go with the next check.
      await checkBatch(batch).catch(() => batch.forEach(id => due.add(id)));
    }
  }

  // Checks take turns, so that an older answer never lands on a newer one.
  const checkSoon = throttle(() => void (turn = turn.then(checkDue)), GATHER_MS, {
    signal: stopped.signal,
  });

  function cachedOwners() {
    const owners = ownersIn(cachedQueries().map(({ state }) => state.data));
    owners.delete(viewerId);
    return owners;
  }

  function check(ids: Iterable<string>) {
    for (const id of ids) due.add(id);
    checkSoon();
  }

  const appWatch = AppState.addEventListener('change', state => {
    if (state === 'active') check(cachedOwners());
  });
  const stops = [
    onLive('connected', () => check(cachedOwners())),
    onLive('changed', ({ topic, id }) => {
      if (topic === 'member' || topic === 'connection') check([id]);
    }),
    () => appWatch.remove(),
    () => stopped.abort(),
  ];
  return () => stops.forEach(stop => stop());
}
