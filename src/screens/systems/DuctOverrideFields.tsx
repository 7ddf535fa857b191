import type { ReactElement } from 'react';

import { bindField, type Editor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { Grid } from '../../components/Grid';
import type { Project } from '../../domain/project';
import { quantityRules } from '../../domain/quantityRules';

const fieldOptions = { placeholder: 'As above', isOptional: true } as const;

/** Figures that each replace one result of the percentage or the estimate. */
export function DuctOverrideFields({ editor }: { editor: Editor<Project> }): ReactElement {
  return (
    <Grid>
      <NumberField
        label="Heating duct loss"
        help="0 if the ducts only cool."
        rule={quantityRules.ductLoss}
        {...fieldOptions}
        {...bindField(editor, 'ductHeatingPct')}
      />
      <NumberField
        label="Cooling duct gain"
        help="Of the sensible load."
        rule={quantityRules.ductLoss}
        {...fieldOptions}
        {...bindField(editor, 'ductSensiblePct')}
      />
      <NumberField
        label="Latent duct gain"
        help="Moisture drawn in by return leaks."
        rule={quantityRules.heatGain}
        {...fieldOptions}
        {...bindField(editor, 'ductLatentBtuh')}
      />
    </Grid>
  );
}
