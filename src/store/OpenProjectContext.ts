import { useIsFocused } from '@react-navigation/native';
import { createContext, useSyncExternalStore } from 'react';

import type { Project } from '../domain/project';
import type {
  LiveResult,
  OpenProjectActions,
  OpenProjectState,
  OpenProjectStore,
} from './openProjectStore';
import { useDeferredWhileTyping } from './useDeferredWhileTyping';
import { useRequiredContext } from './useRequiredContext';

export const OpenProjectContext = createContext<OpenProjectStore | undefined>(undefined);

export function useOpenProjectStore(): OpenProjectStore {
  return useRequiredContext(OpenProjectContext, 'OpenProjectContext');
}

const ignoreChanges = () => (): void => undefined;

/**
 * `select` must return a primitive or an existing object, never a new one. A screen that another
 * covers does not render on each keystroke; it catches up when it regains focus.
 */
export function useOpenProjectAtOnce<T>(select: (state: OpenProjectState) => T): T {
  const store = useOpenProjectStore();
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? store.subscribe : ignoreChanges, () =>
    select(store.getState()),
  );
}

/** Like `useOpenProjectAtOnce`, but yields to the field and the totals while the user types. */
export function useOpenProject<T>(select: (state: OpenProjectState) => T): T {
  const isTyping = useOpenProjectAtOnce((state) => state.history.typingId !== undefined);
  return useDeferredWhileTyping(useOpenProjectAtOnce(select), isTyping);
}

export function useProject<T>(select: (project: Project) => T): T {
  return useOpenProject((state) => select(state.project));
}

export function useLiveResult(): LiveResult {
  return useOpenProject((state) => state.result);
}

export function useProjectActions(): OpenProjectActions {
  return useOpenProjectStore().getState().actions;
}
