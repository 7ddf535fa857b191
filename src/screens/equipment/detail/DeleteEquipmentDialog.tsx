import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useAppStores } from '../../../store/AppContext';
import { useTaskRunner } from '../../../store/useTaskRunner';

interface DeleteEquipmentDialogProps {
  equipmentId: string;
  name: string;
  onDismiss: () => void;
}

export function DeleteEquipmentDialog({
  equipmentId,
  name,
  onDismiss,
}: DeleteEquipmentDialogProps): ReactElement {
  const { storage } = useAppStores();
  const runTask = useTaskRunner();

  function deleteUnit(): void {
    runTask('The unit could not be deleted.', () => storage.equipment.delete(equipmentId));
  }

  return (
    <ConfirmDialog
      title={`Delete ${name}?`}
      message="Its photos and maintenance log are deleted too. This can’t be undone."
      actions={[{ label: 'Delete', isDestructive: true, onPress: deleteUnit }]}
      onDismiss={onDismiss}
    />
  );
}
