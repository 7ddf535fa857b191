import type { ComponentProps, ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '../../components/Chip';
import { TextField } from '../../components/fields/TextField';
import type { EquipmentFormValues } from '../../domain/equipmentForm';
import type { MaintenanceEntry } from '../../domain/equipment';

type TextValues = Omit<EquipmentFormValues & MaintenanceEntry, 'photoFileNames'>;

interface FormTextFieldProps extends Omit<
  ComponentProps<typeof TextField>,
  'value' | 'onChange' | 'error'
> {
  name: keyof TextValues;
  /** Chips that replace the text with their label. */
  suggestedTexts?: readonly string[];
}

/** A `TextField` bound to a value of the enclosing `FormPage`. */
export function FormTextField({
  name,
  suggestedTexts = [],
  suggestions,
  ...fieldProps
}: FormTextFieldProps): ReactElement {
  const { field, fieldState } = useController<TextValues>({ name });
  const chips = suggestedTexts.map((text) => (
    <Chip
      key={text}
      label={text}
      spokenLabel={`Use ${text}`}
      onPress={() => field.onChange(text)}
    />
  ));
  return (
    <TextField
      {...fieldProps}
      value={field.value}
      error={fieldState.error?.message}
      suggestions={chips.length > 0 ? chips : suggestions}
      onChange={(text) => void field.onChange(text)}
    />
  );
}
