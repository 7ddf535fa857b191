import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';

import { toCalendarDate } from '../../domain/calendarDate';
import { createMaintenanceDraft } from '../../domain/maintenanceForm';
import { findRecord } from '../../domain/records';
import type { Storage } from '../../storage/openStorage';
import { FormLoader } from './FormLoader';
import { MaintenanceForm } from './maintenance/MaintenanceForm';

export function MaintenanceEntryScreen({
  route,
}: StaticScreenProps<{ equipmentId: string; entryId: string; isNew?: boolean }>): ReactElement {
  const { equipmentId, entryId, isNew = false } = route.params;
  const title = isNew ? 'New maintenance entry' : 'Maintenance entry';
  const loadEntry = useCallback(
    async ({ equipment }: Storage) => {
      const unit = await equipment.load(equipmentId);
      if (!unit) throw new RangeError(`No equipment is stored with id ${equipmentId}`);
      const storedEntry = findRecord(unit.maintenanceEntries, entryId);
      if (storedEntry) return { unit, entry: storedEntry };
      const draft = { id: entryId, technician: (await equipment.getLastTechnician()) ?? '' };
      const today = toCalendarDate(new Date());
      return { unit, entry: createMaintenanceDraft(draft, unit.maintenanceEntries, today) };
    },
    [equipmentId, entryId],
  );
  return (
    <FormLoader
      key={entryId}
      title={title}
      load={loadEntry}
      renderForm={(data) => <MaintenanceForm {...data} title={title} isNew={isNew} />}
    />
  );
}
