import { useSyncExternalStore } from 'react';

/** One value that both components and plain functions can reach. */
export function createStore<Value>(initial: Value) {
  let value = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set: (next: Value) => {
      value = next;
      for (const listener of listeners) listener();
    },
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export const useStore = <Value>(store: ReturnType<typeof createStore<Value>>) =>
  useSyncExternalStore(store.subscribe, store.get);
