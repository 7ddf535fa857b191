import { useState, type ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';

import { ActionSheet } from '../../../components/ActionSheet';
import { createChoices } from '../../../components/choices';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import {
  equipmentFieldLabels,
  equipmentTypeLabels,
  equipmentTypes,
} from '../../../domain/equipment';
import type { EquipmentFormValues } from '../../../domain/equipmentForm';
import { equipmentTypeIcons } from '../list/equipmentTypeIcons';

const typeChoices = createChoices(equipmentTypes, equipmentTypeLabels);

/** Save without a type asks for it in a sheet, because the chips may be scrolled out of view. */
export function TypeField(): ReactElement {
  const { field, fieldState } = useController<EquipmentFormValues, 'type'>({ name: 'type' });
  const { submitCount } = useFormState();
  const [dismissedSubmitCount, setDismissedSubmitCount] = useState(0);
  return (
    <>
      <ChoiceField
        label={equipmentFieldLabels.type}
        choices={typeChoices}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      {fieldState.invalid && submitCount > dismissedSubmitCount && (
        <ActionSheet
          title="What type of unit is it?"
          actions={typeChoices.map(({ label, value }) => ({
            label,
            icon: equipmentTypeIcons[value],
            onPress: () => field.onChange(value),
          }))}
          onDismiss={() => setDismissedSubmitCount(submitCount)}
        />
      )}
    </>
  );
}
