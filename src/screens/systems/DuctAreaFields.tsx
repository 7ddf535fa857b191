import type { ReactElement } from 'react';

import { bindField, type Editor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { Grid } from '../../components/Grid';
import { quantityRules } from '../../domain/quantityRules';
import type { Ducts } from '../../domain/systemInputs';

const MISSING_AREA_MESSAGE = 'Enter this too. One area alone is not used.';

export function DuctAreaFields({ editor }: { editor: Editor<Ducts> }): ReactElement {
  const hasSupplyArea = editor.value.supplyAreaFt2 !== undefined;
  const hasReturnArea = editor.value.returnAreaFt2 !== undefined;
  return (
    <>
      <Grid>
        <NumberField
          label="Floor area served"
          help="By this one duct system."
          placeholder="All"
          isOptional
          rule={quantityRules.area}
          {...bindField(editor, 'servedFloorAreaFt2')}
        />
        <NumberField
          label="Share in that space"
          help={
            hasSupplyArea && hasReturnArea
              ? 'Not used with measured areas.'
              : '0.5 if half the ducts run indoors.'
          }
          isOptional
          defaultValue={1}
          rule={quantityRules.fraction}
          {...bindField(editor, 'exposedFraction')}
        />
      </Grid>
      <Grid>
        <NumberField
          label="Supply duct area"
          help="Measured, in that space."
          placeholder="Typical"
          isOptional
          rule={quantityRules.areaOrZero}
          {...bindField(editor, 'supplyAreaFt2')}
          error={hasReturnArea && !hasSupplyArea ? MISSING_AREA_MESSAGE : undefined}
        />
        <NumberField
          label="Return duct area"
          help="0 if the return is indoors."
          placeholder="Typical"
          isOptional
          rule={quantityRules.areaOrZero}
          {...bindField(editor, 'returnAreaFt2')}
          error={hasSupplyArea && !hasReturnArea ? MISSING_AREA_MESSAGE : undefined}
        />
      </Grid>
    </>
  );
}
