import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { IconButton } from '../../../components/IconButton';
import { equipmentFieldLabels } from '../../../domain/equipment';
import type { EquipmentFormValues } from '../../../domain/equipmentForm';
import { formatInstallDate, parseInstallDate } from '../../../domain/installDate';
import { useServices } from '../../../store/AppContext';
import { useToday } from '../../../store/useToday';
import { FormTextField } from '../FormTextField';

/** A typed year or date, with the system's calendar as an alternative. */
export function InstallDateField(): ReactElement {
  const { DateDialog } = useServices().datePicker;
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { field, fieldState } = useController<EquipmentFormValues, 'installDate'>({
    name: 'installDate',
  });
  const parsed = parseInstallDate(field.value, today);
  const installDate = (parsed.isValid && parsed.installDate) || today;
  return (
    <>
      <FormTextField
        name="installDate"
        label={equipmentFieldLabels.installDate}
        placeholder="Year or full date"
        suggestedTexts={fieldState.invalid && !parsed.isValid ? parsed.suggestions : []}
        action={
          <IconButton
            icon="calendar-month-outline"
            label="Pick the install date"
            color="secondaryText"
            onPress={() => setIsCalendarOpen(true)}
          />
        }
      />
      {isCalendarOpen && (
        <DateDialog
          title={equipmentFieldLabels.installDate}
          initialDate={installDate.includes('-') ? installDate : `${installDate}-01-01`}
          onConfirm={(date) => {
            setIsCalendarOpen(false);
            field.onChange(formatInstallDate(date));
          }}
          onCancel={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
}
