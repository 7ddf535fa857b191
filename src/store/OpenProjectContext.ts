import { createContext } from 'react';

import type { Project } from '../domain/project';
import type {
  LiveResult,
  OpenProjectActions,
  OpenProjectState,
  OpenProjectStore,
} from './openProjectStore';
import { useDeferredWhileTyping } from './useDeferredWhileTyping';
import { useRequiredContext } from './useRequiredContext';
import { useStoreWhileFocused } from './useStoreWhileFocused';

export const OpenProjectContext = createContext<OpenProjectStore | undefined>(undefined);

export function useOpenProjectStore(): OpenProjectStore {
  return useRequiredContext(OpenProjectContext, 'OpenProjectContext');
}

/** `select` must return a primitive or an existing object, never a new one. */
export function useOpenProject<T>(select: (state: OpenProjectState) => T): T {
  return useDeferredWhileTyping(useStoreWhileFocused(useOpenProjectStore(), select));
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
