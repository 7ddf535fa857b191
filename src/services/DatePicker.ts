import type { ComponentType } from 'react';

/** Every date is a calendar date as `YYYY-MM-DD` text. */
export interface DateDialogProps {
  /** The label of the field, such as "Install date". */
  title: string;
  initialDate: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}

export interface DatePicker {
  /** Opens the system's calendar when mounted. Unmount it in `onConfirm` and in `onCancel`. */
  DateDialog: ComponentType<DateDialogProps>;
}
