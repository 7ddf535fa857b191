import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { equipmentFieldLabels, type EquipmentType } from '../../../domain/equipment';
import type { EquipmentFormValues } from '../../../domain/equipmentForm';
import { FormTextField } from '../FormTextField';

const commonRefrigerants = ['R-410A', 'R-454B', 'R-32', 'R-22'];
const typesWithRefrigerant: readonly EquipmentType[] = ['heatPump', 'acCondenser', 'airHandler'];

export function RefrigerantField(): ReactElement {
  const { control } = useFormContext<EquipmentFormValues>();
  const [type, refrigerant] = useWatch({ control, name: ['type', 'refrigerant'] });
  return (
    <FormTextField
      name="refrigerant"
      label={equipmentFieldLabels.refrigerant}
      autoCapitalize="characters"
      suggestedTexts={!refrigerant && typesWithRefrigerant.includes(type) ? commonRefrigerants : []}
    />
  );
}
