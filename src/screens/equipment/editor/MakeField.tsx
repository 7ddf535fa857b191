import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { equipmentFieldLabels } from '../../../domain/equipment';
import type { EquipmentFormValues } from '../../../domain/equipmentForm';
import { suggestMakes } from '../../../domain/equipmentMakes';
import { FormTextField } from '../FormTextField';

export function MakeField(): ReactElement {
  const make = useWatch<EquipmentFormValues, 'make'>({ name: 'make' });
  return (
    <FormTextField
      name="make"
      label={equipmentFieldLabels.make}
      autoCapitalize="words"
      suggestedTexts={suggestMakes(make)}
    />
  );
}
