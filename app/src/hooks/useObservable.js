import { useSyncExternalStore } from 'react';

/** Renders again when `select(state)` changes; `select` must not create a new object. */
export function useObservable(observable, select = (state) => state) {
  return useSyncExternalStore(observable.subscribe, () => select(observable.getState()));
}
