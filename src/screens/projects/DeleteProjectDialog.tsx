import { useCallback, type ComponentProps, type ReactElement } from 'react';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import type { Storage } from '../../storage/openStorage';
import type { LinkedEquipmentAction } from '../../storage/projects/projectRepository';
import type { ProjectSummary } from '../../storage/projects/projectSummaries';
import { useAppStores } from '../../store/AppContext';
import { useStorageQuery } from '../../store/useStorageQuery';
import { useTaskRunner } from '../../store/useTaskRunner';
import { formatCount } from '../../units/formatCount';

const CONSEQUENCE = 'Its rooms, types and results are deleted. This can’t be undone.';

type DeleteAction = NonNullable<ComponentProps<typeof ConfirmDialog>['actions']>[number];

interface DeleteProjectDialogProps {
  summary: ProjectSummary;
  onDismiss: () => void;
}

export function DeleteProjectDialog({
  summary: { id, name },
  onDismiss,
}: DeleteProjectDialogProps): ReactElement | null {
  const { projectSaver } = useAppStores();
  const runTask = useTaskRunner();
  const unitCount = useStorageQuery(
    'equipment',
    useCallback((storage: Storage) => storage.equipment.count({ projectId: id }), [id]),
  );

  function createAction(label: string, linkedEquipment: LinkedEquipmentAction): DeleteAction {
    return {
      label,
      isDestructive: true,
      onPress: () =>
        runTask('The project could not be deleted.', () =>
          projectSaver.delete(id, linkedEquipment),
        ),
    };
  }

  if (unitCount.status === 'loading') return null;
  const title = `Delete “${name}”?`;
  // When the count cannot be read, any linked equipment is kept.
  if (!unitCount.data) {
    const actions = [createAction('Delete', 'unlink')];
    return <ConfirmDialog {...{ title, actions, onDismiss }} message={CONSEQUENCE} />;
  }
  return (
    <ConfirmDialog
      {...{ title, onDismiss }}
      message={`${CONSEQUENCE}\n\nIt has ${formatCount(unitCount.data, 'linked unit')} of equipment, which you can unlink and keep, or delete with all photos and service entries.`}
      actions={[
        createAction('Delete project and equipment', 'delete'),
        createAction('Delete project, unlink equipment', 'unlink'),
      ]}
    />
  );
}
