import { useDeferredValue } from 'react';

import { useAppStores } from './AppContext';
import { useStoreWhileFocused } from './useStoreWhileFocused';

/**
 * A field shows its own text at once. Whatever else depends on the typed value then renders after
 * that paint, in slices that the next keystroke can interrupt. Leaving the field ends the delay.
 */
export function useDeferredWhileTyping<T>(value: T): T {
  const isTyping = useStoreWhileFocused(useAppStores().typingStore, (state) => state.isTyping);
  const deferredValue = useDeferredValue(value);
  return isTyping ? deferredValue : value;
}
