import type { PropsWithChildren, ReactElement } from 'react';

import { LiveResultContext, ProjectContext, useOpenProjectStore } from './OpenProjectContext';
import { useDeferredWhileTyping } from './useDeferredWhileTyping';
import { useStoreWhileFocused } from './useStoreWhileFocused';

/**
 * Gives one screen the open project and its result. As the screen's only subscriber to the store,
 * it is all that renders, besides the focused field, before a keystroke paints.
 */
export function ProjectSnapshotProvider({ children }: PropsWithChildren): ReactElement {
  const state = useStoreWhileFocused(useOpenProjectStore(), (current) => current);
  const { project, result } = useDeferredWhileTyping(state);
  return (
    <ProjectContext value={project}>
      <LiveResultContext value={result}>{children}</LiveResultContext>
    </ProjectContext>
  );
}
