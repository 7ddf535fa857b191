import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '../../../components/Chip';
import { maintenanceFieldLabels, type MaintenanceEntry } from '../../../domain/equipment';
import { appendWorkItem, commonWorkItems } from '../../../domain/maintenanceForm';
import { FormTextField } from '../FormTextField';

interface WorkFieldProps {
  /** Called after a chip has added its item to the text. */
  onAddItem: (item: string) => void;
}

export function WorkField({ onAddItem }: WorkFieldProps): ReactElement {
  const { field } = useController<MaintenanceEntry, 'work'>({ name: 'work' });
  const lines = field.value.split('\n');

  function addItem(item: string): void {
    field.onChange(appendWorkItem(field.value, item));
    onAddItem(item);
  }

  return (
    <FormTextField
      name="work"
      label={maintenanceFieldLabels.work}
      placeholder="Tap common work below, or describe it"
      multiline
      suggestions={commonWorkItems
        .filter((item) => !lines.includes(item))
        .map((item) => (
          <Chip key={item} label={item} onPress={() => addItem(item)} />
        ))}
    />
  );
}
