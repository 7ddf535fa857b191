import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import { AccessNotice } from '../../../components/AccessNotice';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Column';
import { Grid } from '../../../components/Grid';
import { equipmentFieldLabels } from '../../../domain/equipment';
import type { EquipmentFormValues } from '../../../domain/equipmentForm';
import { FormTextField } from '../FormTextField';
import { NameplateScanner } from '../scanner/NameplateScanner';
import { useScanner } from '../scanner/useScanner';
import { DuplicateSerialNotice } from './DuplicateSerialNotice';
import { MakeField } from './MakeField';

/** Make, model and serial number, typed or scanned. */
export function IdentityFields({ equipmentId }: { equipmentId: string }): ReactElement {
  const { setValue } = useFormContext<EquipmentFormValues>();
  const scanner = useScanner();
  return (
    <Column gap="lg">
      <Button label="Scan barcode" icon="barcode-scan" variant="navy" onPress={scanner.open} />
      {scanner.problem && (
        <AccessNotice problem={scanner.problem} message="Type the model and serial number below." />
      )}
      <Grid minItemWidth={200} gap="lg">
        <MakeField />
        <FormTextField
          name="model"
          label={equipmentFieldLabels.model}
          autoCapitalize="characters"
        />
      </Grid>
      <FormTextField
        name="serial"
        label={equipmentFieldLabels.serial}
        autoCapitalize="characters"
      />
      <DuplicateSerialNotice equipmentId={equipmentId} />
      {scanner.isOpen && (
        <NameplateScanner
          state={scanner}
          onAssign={(name, code) =>
            setValue(name, code, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </Column>
  );
}
