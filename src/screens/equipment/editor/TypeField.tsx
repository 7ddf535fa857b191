import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { createChoices } from '../../../components/choices';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import {
  equipmentFieldLabels,
  equipmentTypeLabels,
  equipmentTypes,
} from '../../../domain/equipment';
import type { EquipmentFormValues } from '../../../domain/equipmentForm';

const typeChoices = createChoices(equipmentTypes, equipmentTypeLabels);

export function TypeField(): ReactElement {
  const { field, fieldState } = useController<EquipmentFormValues, 'type'>({ name: 'type' });
  return (
    <ChoiceField
      label={equipmentFieldLabels.type}
      choices={typeChoices}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
