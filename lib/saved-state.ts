/** State that survives a restart. A change to a store's shape needs a new `version` and a `migrate`. */
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from './device/types';

const stores: {
  personal: boolean;
  load: (storage: KeyValueStorage) => Promise<void>;
  reset: () => void;
}[] = [];

/** A `personal` store is emptied when its account leaves the phone. */
export function createSavedStore<State extends object>(
  { name, personal }: { name: string; personal: boolean },
  initial: State,
): UseBoundStore<StoreApi<State>> {
  const unsaved = { getItem: () => null, setItem: () => undefined, removeItem: () => undefined };
  const store = create<State>()(
    persist(() => initial, { name, version: 1, storage: unsaved, skipHydration: true }),
  );
  stores.push({
    personal,
    reset: () => void store.setState(initial, true),
    async load(storage) {
      store.persist.setOptions({ storage: createJSONStorage(() => storage) });
      await store.persist.rehydrate();
    },
  });
  return store;
}

export async function loadSavedState(storage: KeyValueStorage): Promise<void> {
  await Promise.all(stores.map((store) => store.load(storage)));
}

export function erasePersonalState(): void {
  for (const store of stores) if (store.personal) store.reset();
}
