import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/Sheet';
import { useShowToast } from '../../store/AppContext';
import { ExportStatus } from './ExportStatus';
import { HandOverButtons, type HandOverMethod } from './HandOverButtons';
import { useArchiveExport, type NamedProject } from './useArchiveExport';

interface ProjectFileSheetProps {
  project: NamedProject;
  onDismiss: () => void;
}

export function ProjectFileSheet({ project, onDismiss }: ProjectFileSheetProps): ReactElement {
  const showToast = useShowToast();
  const task = useArchiveExport(project);

  function handleHandOver(method: HandOverMethod): void {
    if (method === 'save') showToast({ message: 'Project file saved' });
    onDismiss();
  }

  const footer = task.status === 'done' && (
    <HandOverButtons
      title={project.name}
      getFile={() => task.value.file}
      onHandOver={handleHandOver}
    />
  );
  return (
    <Sheet title="Share project file" subtitle={project.name} onDismiss={onDismiss} footer={footer}>
      <ExportStatus task={task} />
      <AppText variant="secondary">
        On the other device, choose Open file on the Projects tab.
      </AppText>
    </Sheet>
  );
}
