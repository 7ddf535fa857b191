import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

const ignoreChanges = () => (): void => undefined;

/**
 * `select` must return a primitive or an existing object, never a new one. A screen that another
 * covers does not render on each keystroke; it catches up when it regains focus.
 */
export function useStoreWhileFocused<State, T>(
  store: StoreApi<State>,
  select: (state: State) => T,
): T {
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? store.subscribe : ignoreChanges, () =>
    select(store.getState()),
  );
}
