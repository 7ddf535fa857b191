import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { toCalendarDate } from '../domain/calendarDate';
import type { DateDialogProps } from '../services/DatePicker';
import { parsePickerDates } from './parsePickerDates';

/**
 * Uses the imperative API, because the library's component reopens the dialog, and so resets the
 * selection, whenever a callback prop changes identity.
 */
export function AndroidDateDialog(props: DateDialogProps): null {
  const confirmDate = useEffectEvent((date: Date) => props.onConfirm(toCalendarDate(date)));
  const cancelDialog = useEffectEvent(() => props.onCancel());
  const getPickerDates = useEffectEvent(() => parsePickerDates(props));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      ...getPickerDates(),
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
