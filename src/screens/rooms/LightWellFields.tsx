import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Disclosure } from '../../components/Disclosure';
import { bindField, type Editor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { Grid } from '../../components/Grid';
import { quantityRules } from '../../domain/quantityRules';
import type { Opening } from '../../domain/room';

/** The curb and the shaft of one skylight. */
export function LightWellFields({ editor }: { editor: Editor<Partial<Opening>> }): ReactElement {
  const { curbAreaFt2, curbUFactor, shaftAreaFt2, shaftUFactor } = editor.value;
  const hasDetail = [curbAreaFt2, curbUFactor, shaftAreaFt2, shaftUFactor].some(Boolean);
  return (
    <Card>
      <Disclosure subject="skylight curb and shaft" isInitiallyOpen={hasDetail}>
        <Grid>
          <NumberField
            label="Curb area"
            help="The sides of the frame above the roof, for one skylight."
            isOptional
            rule={quantityRules.areaOrZero}
            {...bindField(editor, 'curbAreaFt2')}
          />
          <NumberField
            label="Curb U-factor"
            help="The curb counts only with both figures."
            isOptional
            rule={quantityRules.uFactorOrZero}
            {...bindField(editor, 'curbUFactor')}
          />
        </Grid>
        <Grid>
          <NumberField
            label="Shaft area"
            help="The walls of the light well in the attic, for one skylight."
            isOptional
            rule={quantityRules.areaOrZero}
            {...bindField(editor, 'shaftAreaFt2')}
          />
          <NumberField
            label="Shaft U-factor"
            help="The shaft counts only with both figures."
            isOptional
            rule={quantityRules.uFactorOrZero}
            {...bindField(editor, 'shaftUFactor')}
          />
        </Grid>
      </Disclosure>
    </Card>
  );
}
