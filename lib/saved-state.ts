/** State that survives a restart. */
import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from './device/types';

interface SavedStoreOptions<State> {
  name: string;
  /** It is emptied when its account leaves the phone. */
  personal: boolean;
  /** Guards what is read back. What fails it is left out, and the store starts empty. */
  schema: z.ZodType<State>;
  /** Raise it, with a `migrate`, when what a release saved would no longer pass the schema. */
  version: number;
  migrate?: (saved: unknown, savedVersion: number) => unknown;
}

const stores: {
  personal: boolean;
  load: (storage: KeyValueStorage) => Promise<void>;
  reset: () => void;
}[] = [];

export function createSavedStore<State extends object>(
  { name, personal, schema, version, migrate = (saved) => saved }: SavedStoreOptions<State>,
  initial: NoInfer<State>,
): UseBoundStore<StoreApi<State>> {
  const unsaved = { getItem: () => null, setItem: () => undefined, removeItem: () => undefined };
  const store = create<State>()(
    persist<State, [], [], unknown>(() => initial, {
      name,
      version,
      migrate,
      merge: (saved, current) => schema.safeParse(saved).data ?? current,
      storage: unsaved,
      skipHydration: true,
    }),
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
