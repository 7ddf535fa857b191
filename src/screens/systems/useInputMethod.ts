import { useState } from 'react';

/**
 * The method that a group of fields shows. `resolve` prefers the project's values, so the method
 * follows an undo; the last method stays in view while its fields are empty.
 */
export function useInputMethod<Method>(
  resolve: (lastMethod: Method | undefined) => Method | undefined,
): [Method | undefined, (method: Method) => void] {
  const [lastMethod, setLastMethod] = useState<Method>();
  const method = resolve(lastMethod);
  if (method !== lastMethod) setLastMethod(method);
  return [method, setLastMethod];
}
