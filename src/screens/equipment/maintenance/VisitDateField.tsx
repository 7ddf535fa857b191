import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { DateField } from '../../../components/fields/DateField';
import type { CalendarDate } from '../../../domain/calendarDate';
import { maintenanceFieldLabels, type MaintenanceEntry } from '../../../domain/equipment';
import { getNextDueAfterMove } from '../../../domain/maintenanceForm';
import { useToday } from '../../../store/useToday';

export function VisitDateField(): ReactElement {
  const { getValues, setValue } = useFormContext<MaintenanceEntry>();
  const { field } = useController<MaintenanceEntry, 'date'>({ name: 'date' });
  const today = useToday();

  function moveVisit(date: CalendarDate): void {
    const nextDue = getNextDueAfterMove(getValues(), date);
    field.onChange(date);
    setValue('nextDue', nextDue, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <DateField
      label={maintenanceFieldLabels.date}
      value={field.value}
      maximumDate={today}
      onChange={moveVisit}
    />
  );
}
