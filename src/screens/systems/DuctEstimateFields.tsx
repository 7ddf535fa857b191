import type { ReactElement } from 'react';

import { createChoices } from '../../components/choices';
import { bindField, type Editor } from '../../components/fields/editor';
import { SelectField } from '../../components/fields/SelectField';
import { Grid } from '../../components/Grid';
import {
  ductLayoutLabels,
  ductLocationParts,
  ductSealingLabels,
  getDuctLocation,
  listDuctLayouts,
} from '../../domain/ductLabels';
import { quantityRules } from '../../domain/quantityRules';
import { ductSealings, type Ducts } from '../../domain/systemInputs';
import { SuggestedNumberField } from './SuggestedNumberField';

const insulationPresets = [{ value: 4 }, { value: 6 }, { value: 8 }];

/** What the estimate needs once the ducts have a space. */
export function DuctEstimateFields({ editor }: { editor: Editor<Ducts> }): ReactElement {
  const { space, layout } = ductLocationParts[editor.value.location];
  const layouts = listDuctLayouts(space);
  return (
    <>
      <Grid minItemWidth={185}>
        {layouts.length > 0 && (
          <SelectField
            label="Duct layout"
            choices={createChoices(layouts, ductLayoutLabels)}
            value={layout}
            onChange={(next) =>
              editor.edit((ducts) => ({ ...ducts, location: getDuctLocation(space, next) }))
            }
          />
        )}
        <SelectField
          label="Duct sealing"
          choices={createChoices(ductSealings, ductSealingLabels)}
          {...bindField(editor, 'sealing')}
        />
      </Grid>
      <SuggestedNumberField
        label="Duct insulation"
        help="The R-value printed on the duct’s jacket."
        rule={quantityRules.ductRValue}
        presets={insulationPresets}
        {...bindField(editor, 'rValue')}
      />
    </>
  );
}
