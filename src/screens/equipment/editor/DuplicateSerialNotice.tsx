import { useCallback, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { Chip } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { useStackNavigation } from '../../../components/useStackNavigation';
import { formatEquipmentName, joinDetails } from '../../../domain/equipment';
import type { EquipmentFormValues } from '../../../domain/equipmentForm';
import type { Storage } from '../../../storage/openStorage';
import { useStorageQuery } from '../../../store/useStorageQuery';

/** Warns without blocking Save, because two makers can issue the same serial number. */
export function DuplicateSerialNotice({
  equipmentId,
}: {
  equipmentId: string;
}): ReactElement | null {
  const navigation = useStackNavigation();
  const serial = useWatch<EquipmentFormValues, 'serial'>({ name: 'serial' });
  const { data: duplicate } = useStorageQuery(
    'equipment',
    useCallback(
      ({ equipment }: Storage) => equipment.findBySerial(serial, equipmentId),
      [serial, equipmentId],
    ),
  );
  if (!duplicate) return null;
  return (
    <Notice
      tone="warning"
      title="This serial number is already recorded"
      message={joinDetails([formatEquipmentName(duplicate), duplicate.site, duplicate.location])}
    >
      <Chip
        label="Open that unit"
        onPress={() => navigation.navigate('EquipmentDetail', { equipmentId: duplicate.id })}
      />
    </Notice>
  );
}
