import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { Disclosure } from '../../components/Disclosure';
import { bindField, type Editor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { Grid } from '../../components/Grid';
import { quantityRules } from '../../domain/quantityRules';
import type { Opening } from '../../domain/room';

const parts = [
  {
    name: 'Curb',
    areaField: 'curbAreaFt2',
    uFactorField: 'curbUFactor',
    help: 'The sides of the frame above the roof, for one skylight.',
  },
  {
    name: 'Shaft',
    areaField: 'shaftAreaFt2',
    uFactorField: 'shaftUFactor',
    help: 'The walls of the light well in the attic, for one skylight.',
  },
] as const;

/** The curb and the shaft of one skylight. */
export function LightWellFields({ editor }: { editor: Editor<Partial<Opening>> }): ReactElement {
  const { curbAreaFt2, curbUFactor, shaftAreaFt2, shaftUFactor } = editor.value;
  const hasDetail = [curbAreaFt2, curbUFactor, shaftAreaFt2, shaftUFactor].some(Boolean);
  return (
    <Card>
      <Disclosure subject="skylight curb and shaft" isInitiallyOpen={hasDetail}>
        {parts.map(({ name, areaField, uFactorField, help }) => (
          <Grid key={name}>
            <NumberField
              label={`${name} area`}
              help={help}
              isOptional
              rule={quantityRules.areaOrZero}
              {...bindField(editor, areaField)}
            />
            <NumberField
              label={`${name} U-factor`}
              help="It counts only with both figures."
              isOptional
              rule={quantityRules.uFactorOrZero}
              {...bindField(editor, uFactorField)}
            />
          </Grid>
        ))}
      </Disclosure>
    </Card>
  );
}
