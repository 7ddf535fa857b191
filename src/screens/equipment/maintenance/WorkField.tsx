import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '../../../components/Chip';
import { maintenanceFieldLabels, type MaintenanceEntry } from '../../../domain/equipment';
import { appendWorkItem, commonWorkItems } from '../../../domain/maintenanceForm';
import { FormTextField } from '../FormTextField';

export function WorkField(): ReactElement {
  const { field } = useController<MaintenanceEntry, 'work'>({ name: 'work' });
  const lines = field.value.split('\n');
  return (
    <FormTextField
      name="work"
      label={maintenanceFieldLabels.work}
      placeholder="Tap common work below, or describe it"
      multiline
      suggestions={commonWorkItems
        .filter((item) => !lines.includes(item))
        .map((item) => (
          <Chip
            key={item}
            label={item}
            onPress={() => field.onChange(appendWorkItem(field.value, item))}
          />
        ))}
    />
  );
}
