import type { ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { confirmSurface, type SurfacePath } from '../../domain/roomEdits';
import { useProjectActions } from '../../store/OpenProjectContext';

export function AssumedSurfaceNotice({ path }: { path: SurfacePath }): ReactElement {
  const { editProject } = useProjectActions();
  return (
    <Notice tone="warning" message="This size is estimated, not measured.">
      <Chip
        label="Confirm"
        spokenLabel="Confirm this surface"
        icon="check"
        onPress={() => editProject((project) => confirmSurface(project, path))}
      />
    </Notice>
  );
}
