import { useDeferredValue } from 'react';

/**
 * A field shows its own text at once. Whatever else depends on the typed value then renders after
 * that paint, in slices that the next keystroke can interrupt.
 */
export function useDeferredWhileTyping<T>(value: T, isTyping: boolean): T {
  const deferredValue = useDeferredValue(value);
  return isTyping ? deferredValue : value;
}
