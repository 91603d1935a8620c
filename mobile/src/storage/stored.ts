import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../device/storage';

/** A store that writes itself to the phone. Its `setState` can be awaited for that write. */
export type Stored<State> = Mutate<StoreApi<State>, [['zustand/persist', State]]>;

/** A change to a state's shape raises its version here and adds a `migrate`. */
export async function openStored<State>(
  storage: KeyValueStorage,
  name: string,
  initial: State,
): Promise<Stored<State>> {
  const store = createStore<State>()(
    persist(() => initial, {
      name,
      version: 1,
      storage: createJSONStorage<State>(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
