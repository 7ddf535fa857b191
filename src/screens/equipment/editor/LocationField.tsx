import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { equipmentFieldLabels } from '../../../domain/equipment';
import type { EquipmentFormValues } from '../../../domain/equipmentForm';
import { FormTextField } from '../FormTextField';

const commonLocations = ['Basement', 'Attic', 'Garage', 'Side yard', 'Roof'];

export function LocationField(): ReactElement {
  const location = useWatch<EquipmentFormValues, 'location'>({ name: 'location' });
  return (
    <FormTextField
      name="location"
      label={equipmentFieldLabels.location}
      placeholder="Where the unit stands"
      suggestedTexts={location === '' ? commonLocations : []}
    />
  );
}
