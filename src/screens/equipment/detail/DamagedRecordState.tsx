import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { DeleteEquipmentDialog } from './DeleteEquipmentDialog';

export function DamagedRecordState({ equipmentId }: { equipmentId: string }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <EmptyState
      drawing="warning"
      title="This record is damaged"
      message="Your other equipment is safe. Restore this unit from a backup, or delete it."
    >
      <Button
        label="Delete unit"
        icon="trash-can-outline"
        variant="destructiveOutline"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteEquipmentDialog
          equipmentId={equipmentId}
          name="this unit"
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </EmptyState>
  );
}
