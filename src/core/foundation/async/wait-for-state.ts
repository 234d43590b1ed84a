import type { StoreApi } from 'zustand/vanilla';

export function waitForState<State>(store: StoreApi<State>, isExpected: (state: State) => boolean): Promise<void> {
  if (isExpected(store.getState())) {
    return Promise.resolve();
  }
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe((state) => {
      if (isExpected(state)) {
        unsubscribe();
        resolve();
      }
    });
  });
}
