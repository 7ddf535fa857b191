import { parseCalendarDate } from '../domain/calendarDate';
import type { DateDialogProps } from '../services/DatePicker';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export function parsePickerDates(props: DateDialogProps): PickerDates {
  return {
    value: parseCalendarDate(props.initialDate),
    minimumDate: props.minimumDate ? parseCalendarDate(props.minimumDate) : undefined,
    maximumDate: props.maximumDate ? parseCalendarDate(props.maximumDate) : undefined,
  };
}
