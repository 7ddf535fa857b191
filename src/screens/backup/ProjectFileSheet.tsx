import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Sheet } from '../../components/Sheet';
import { useShowToast } from '../../store/AppContext';
import type { Destination } from '../export/useFileDelivery';
import { ArchiveExportStatus } from './ArchiveExportStatus';
import { DeliveryButtons } from './DeliveryButtons';
import { useArchiveExport, type NamedProject } from './useArchiveExport';

interface ProjectFileSheetProps {
  project: NamedProject;
  onDismiss: () => void;
}

export function ProjectFileSheet({ project, onDismiss }: ProjectFileSheetProps): ReactElement {
  const showToast = useShowToast();
  const task = useArchiveExport(project);

  function handleDelivery(destination: Destination): void {
    if (destination === 'save') showToast({ message: 'Project file saved' });
    onDismiss();
  }

  const footer = task.status === 'done' && (
    <DeliveryButtons
      title={project.name}
      getFile={() => task.value.file}
      onDelivered={handleDelivery}
    />
  );
  return (
    <Sheet title="Share project file" onDismiss={onDismiss} footer={footer}>
      <ArchiveExportStatus task={task} />
      <AppText variant="secondary">
        On the other device, choose Open file on the Projects tab.
      </AppText>
    </Sheet>
  );
}
