import type { StoreApi } from 'zustand/vanilla';

/** Resolves as soon as the store's state passes the test. */
export function until<State>(store: StoreApi<State>, isReached: (state: State) => boolean): Promise<void> {
  return new Promise((resolve) => {
    const check = (state: State): void => {
      if (!isReached(state)) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = store.subscribe(check);
    check(store.getState());
  });
}
