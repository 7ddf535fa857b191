import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { DateDialogProps } from '../services/DatePicker';

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

/** `parseISO` gives local midnight. `new Date(text)` gives UTC midnight, which can be a day off. */
export function parsePickerDates(props: DateDialogProps): PickerDates {
  return {
    value: parseISO(props.initialDate),
    minimumDate: props.minimumDate ? parseISO(props.minimumDate) : undefined,
    maximumDate: props.maximumDate ? parseISO(props.maximumDate) : undefined,
  };
}

export function formatPickerDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}
