import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { Chip } from '../../../components/Chip';
import { Column } from '../../../components/Column';
import { DateField } from '../../../components/fields/DateField';
import { Row } from '../../../components/Row';
import {
  addCalendarDays,
  addCalendarMonths,
  formatCalendarDate,
  type CalendarDate,
} from '../../../domain/calendarDate';
import { maintenanceFieldLabels, type MaintenanceEntry } from '../../../domain/equipment';
import { serviceIntervals } from '../../../domain/maintenanceForm';

interface NextDueFieldProps {
  /** The unit's due date that saving this entry replaces. */
  replacedDueDate: CalendarDate | undefined;
}

export function NextDueField({ replacedDueDate }: NextDueFieldProps): ReactElement {
  const { control, setValue } = useFormContext<MaintenanceEntry>();
  const [date, nextDue] = useWatch({ control, name: ['date', 'nextDue'] });
  const { errors } = useFormState({ control, name: 'nextDue' });

  function setNextDue(dueDate: CalendarDate | undefined): void {
    setValue('nextDue', dueDate, { shouldDirty: true, shouldValidate: true });
  }

  const choices = [
    ...serviceIntervals.map(({ label, monthCount }) => ({
      label,
      dueDate: addCalendarMonths(date, monthCount),
    })),
    { label: 'None', dueDate: undefined },
  ];
  return (
    <Column gap="sm">
      <DateField
        label={maintenanceFieldLabels.nextDue}
        placeholder="Not scheduled"
        value={nextDue}
        help={
          replacedDueDate && !nextDue
            ? `Saving without a date ends the reminder for ${formatCalendarDate(replacedDueDate)}.`
            : undefined
        }
        error={errors.nextDue?.message}
        minimumDate={addCalendarDays(date, 1)}
        onChange={setNextDue}
      />
      <Row wraps role="radiogroup" aria-label="Service interval">
        {choices.map(({ label, dueDate }) => (
          <Chip
            key={label}
            label={label}
            isSelected={dueDate === nextDue}
            onPress={() => setNextDue(dueDate)}
          />
        ))}
      </Row>
    </Column>
  );
}
