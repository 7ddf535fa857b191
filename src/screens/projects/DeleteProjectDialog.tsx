import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createChoices } from '../../components/choices';
import { Column } from '../../components/Column';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ChoiceField } from '../../components/fields/ChoiceField';
import type { Storage } from '../../storage/openStorage';
import type { LinkedEquipmentAction } from '../../storage/projects/projectRepository';
import type { ProjectSummary } from '../../storage/projects/projectSummaries';
import { useAppStores } from '../../store/AppContext';
import { useStorageQuery } from '../../store/useStorageQuery';
import { useTaskRunner } from '../../store/useTaskRunner';
import { spacing } from '../../theme/metrics';
import { formatCount } from '../../units/formatCount';

const equipmentChoices = createChoices<LinkedEquipmentAction>(['unlink', 'delete'], {
  unlink: { label: 'Unlink', help: 'It stays on the Equipment tab.' },
  delete: { label: 'Delete too', help: 'Its photos and log go with it.' },
});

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
  // The default also applies when the count cannot be read, so that no equipment is lost unasked.
  const [equipmentAction, setEquipmentAction] = useState<LinkedEquipmentAction>('unlink');
  const unitCount = useStorageQuery(
    'equipment',
    useCallback((storage: Storage) => storage.equipment.count({ projectId: id }), [id]),
  );

  function deleteProject(): void {
    runTask('The project could not be deleted.', () => projectSaver.delete(id, equipmentAction));
  }

  if (unitCount.status === 'loading') return null;
  return (
    <ConfirmDialog
      title={`Delete “${name}”?`}
      message="Its rooms, types and results are deleted. This can’t be undone."
      actions={[{ label: 'Delete', isDestructive: true, onPress: deleteProject }]}
      onDismiss={onDismiss}
    >
      {unitCount.data ? (
        <Column style={styles.equipment}>
          <ChoiceField
            label={`${formatCount(unitCount.data, 'linked unit')} of equipment`}
            choices={equipmentChoices}
            value={equipmentAction}
            onChange={setEquipmentAction}
          />
        </Column>
      ) : null}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({ equipment: { marginTop: spacing.sm } });
