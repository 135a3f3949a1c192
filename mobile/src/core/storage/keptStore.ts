import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { immer } from 'zustand/middleware/immer';

import { watchOtherTabs } from './otherTabs';

const stores = new Map<string, { load: () => unknown; wipe?: () => void }>();

/** The stores whose last change could not be written, as when the device is full. */
export const useUnsaved = create<Record<string, boolean>>(() => ({}));

function noting(name: string, storage: StateStorage): StateStorage {
  const note = (failed: boolean) => {
    if (failed !== (useUnsaved.getState()[name] ?? false)) useUnsaved.setState({ [name]: failed });
  };
  return {
    ...storage,
    setItem: (key, value) =>
      Promise.resolve(storage.setItem(key, value)).then(
        () => note(false),
        () => note(true),
      ),
  };
}

/** A zustand store, with Immer, that is kept on the device under its own key and never ages out. */
export function deviceStore<State extends object>(
  name: string,
  initial: State,
  storage: StateStorage = AsyncStorage,
) {
  const store = create<State>()(
    persist(
      immer(() => initial),
      { name, storage: createJSONStorage(() => noting(name, storage)), skipHydration: true },
    ),
  );
  stores.set(name, { load: store.persist.rehydrate });
  return store;
}

/** A device store that belongs to the signed-in account, and is wiped with it. */
export function accountStore<State extends object>(name: string, initial: State) {
  const store = deviceStore(name, initial);
  stores.set(name, {
    load: store.persist.rehydrate,
    wipe: () => store.setState(() => initial as never, true),
  });
  return store;
}

/** Reads every store. The app draws nothing before this, so each is ready from the first frame. */
export async function loadStores() {
  watchOtherTabs(key => stores.get(key)?.load());
  await Promise.all([...stores.values()].map(({ load }) => load()));
}

export function wipeAccountStores() {
  for (const { wipe } of stores.values()) wipe?.();
}
