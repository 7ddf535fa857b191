import { useState, type ReactElement } from 'react';

import { formatCalendarDate, type CalendarDate } from '../../domain/calendarDate';
import type { DateDialogProps } from '../../services/DatePicker';
import { useServices } from '../../store/AppContext';
import { useToday } from '../../store/useToday';
import type { FieldLabelProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface DateFieldProps
  extends FieldLabelProps, Pick<DateDialogProps, 'minimumDate' | 'maximumDate'> {
  value: CalendarDate | undefined;
  placeholder?: string;
  onChange: (date: CalendarDate) => void;
}

/** A calendar date, picked in the system's date dialog. */
export function DateField({
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...pickerProps
}: DateFieldProps): ReactElement {
  const { DateDialog } = useServices().datePicker;
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const preferredDate = value ?? today;
  const isBeforeMinimum = minimumDate !== undefined && preferredDate < minimumDate;
  return (
    <>
      <PickerField
        {...pickerProps}
        text={value && formatCalendarDate(value)}
        icon="calendar-month-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateDialog
          title={pickerProps.label}
          initialDate={isBeforeMinimum ? minimumDate : preferredDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
