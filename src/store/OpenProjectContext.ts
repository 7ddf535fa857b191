import { createContext } from 'react';

import type { Project } from '../domain/project';
import type { LiveResult, OpenProjectActions, OpenProjectStore } from './openProjectStore';
import { useRequiredContext } from './useRequiredContext';

export const OpenProjectContext = createContext<OpenProjectStore | undefined>(undefined);
export const ProjectContext = createContext<Project | undefined>(undefined);
export const LiveResultContext = createContext<LiveResult | undefined>(undefined);

export function useOpenProjectStore(): OpenProjectStore {
  return useRequiredContext(OpenProjectContext, 'OpenProjectContext');
}

/** Reads the project as the enclosing `ProjectSnapshotProvider` shows it. */
export function useProject<T>(select: (project: Project) => T): T {
  return select(useRequiredContext(ProjectContext, 'ProjectContext'));
}

export function useLiveResult(): LiveResult {
  return useRequiredContext(LiveResultContext, 'LiveResultContext');
}

export function useProjectActions(): OpenProjectActions {
  return useOpenProjectStore().getState().actions;
}
