import type { PropsWithChildren, ReactElement } from 'react';

import { LiveResultContext, ProjectContext, useOpenProjectStore } from './OpenProjectContext';
import { useDeferredWhileTyping } from './useDeferredWhileTyping';
import { useStoreWhileFocused } from './useStoreWhileFocused';

/**
 * Gives one screen the open project and its result. It subscribes to the store for the screen's
 * components, so that those render after a keystroke has painted rather than before.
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
