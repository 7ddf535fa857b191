import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useAppStores } from '../../../store/AppContext';
import { useTaskRunner } from '../../../store/useTaskRunner';

interface DeleteEquipmentButtonProps {
  equipmentId: string;
  name: string;
}

export function DeleteEquipmentButton({
  equipmentId,
  name,
}: DeleteEquipmentButtonProps): ReactElement {
  const { storage } = useAppStores();
  const runTask = useTaskRunner();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteUnit(): void {
    runTask('The unit could not be deleted.', () => storage.equipment.delete(equipmentId));
  }

  return (
    <>
      <Button
        label="Delete unit"
        icon="trash-can-outline"
        variant="destructiveOutline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete ${name}?`}
          message="Its photos and maintenance log are deleted too. This cannot be undone."
          actions={[{ label: 'Delete', isDestructive: true, onPress: deleteUnit }]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
