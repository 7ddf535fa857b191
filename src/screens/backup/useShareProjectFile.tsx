import { useState, type ReactNode } from 'react';

import { ProjectFileSheet } from './ProjectFileSheet';
import type { NamedProject } from './useArchiveExport';

interface ProjectFileSharing {
  shareProjectFile: (project: NamedProject) => void;
  /** Render this in the screen. */
  sheet: ReactNode;
}

export function useShareProjectFile(): ProjectFileSharing {
  const [project, setProject] = useState<NamedProject>();
  return {
    shareProjectFile: setProject,
    sheet: project && (
      <ProjectFileSheet
        key={project.id}
        project={project}
        onDismiss={() => setProject(undefined)}
      />
    ),
  };
}
