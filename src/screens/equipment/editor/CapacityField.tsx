import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { equipmentFieldLabels } from '../../../domain/equipment';
import type { EquipmentFormValues } from '../../../domain/equipmentForm';
import { findNominalCapacityBtuh, formatNominalCapacity } from '../../../domain/modelNumber';
import { parseNameplateCapacityBtuh } from '../../../domain/nameplateCapacity';
import { FormTextField } from '../FormTextField';

/** Offers the nominal size that the model number encodes, until the field holds that size. */
export function CapacityField(): ReactElement {
  const { control } = useFormContext<EquipmentFormValues>();
  const [model, capacity] = useWatch({ control, name: ['model', 'capacity'] });
  const nominalBtuh = findNominalCapacityBtuh(model);
  const hasSuggestion =
    nominalBtuh !== undefined && nominalBtuh !== parseNameplateCapacityBtuh(capacity);
  return (
    <FormTextField
      name="capacity"
      label={equipmentFieldLabels.capacity}
      placeholder="As on the nameplate"
      autoCapitalize="none"
      help={hasSuggestion ? 'The model number suggests:' : undefined}
      suggestedTexts={hasSuggestion ? [formatNominalCapacity(nominalBtuh)] : []}
    />
  );
}
