import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist } from 'zustand/middleware';

/** A store in `localStorage`, which the dev page and the phone's iframe both read and write. */
export function createSharedStore<State>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create(persist(() => initialState, { name }));
  window.addEventListener('storage', (event) => {
    if (event.key === name) void store.persist.rehydrate();
  });
  return store;
}
