import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Sheet } from '../../components/Sheet';
import { useStackNavigation } from '../../components/useStackNavigation';
import { useAddEquipment } from './equipmentNavigation';
import { EquipmentList } from './list/EquipmentList';
import { useEquipmentSummaries } from './list/useEquipmentSummaries';

interface LinkedEquipmentSheetProps {
  projectId: string;
  onDismiss: () => void;
}

/** A project's equipment. Opening or adding a unit dismisses the sheet. */
export function LinkedEquipmentSheet({
  projectId,
  onDismiss,
}: LinkedEquipmentSheetProps): ReactElement {
  const navigation = useStackNavigation();
  const addEquipment = useAddEquipment();
  const units = useEquipmentSummaries({ projectId });
  return (
    <Sheet
      title="Linked equipment"
      onDismiss={onDismiss}
      fillsHeight
      footer={
        <Button
          label="Add equipment"
          icon="plus"
          variant="primary"
          onPress={() => {
            onDismiss();
            addEquipment({ projectId });
          }}
        />
      }
    >
      <EquipmentList
        units={units}
        emptyState={
          <EmptyState
            drawing="equipment"
            title="No linked equipment"
            message="Record the units installed at this job, with their nameplates and service history."
          />
        }
        onOpen={(equipmentId) => {
          onDismiss();
          navigation.navigate('EquipmentDetail', { equipmentId });
        }}
      />
    </Sheet>
  );
}
