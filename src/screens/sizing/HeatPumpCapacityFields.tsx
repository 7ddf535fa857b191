import type { ReactElement } from 'react';

import {
  estimateCapacity17Btuh,
  ratingTemperaturesF,
} from '../../calculation/sizing/heatPumpBalance';
import { Card } from '../../components/Card';
import { bindField, type Editor } from '../../components/fields/editor';
import { Grid } from '../../components/Grid';
import { Section } from '../../components/Section';
import type { EquipmentOption } from '../../domain/sizingPlan';
import { useUnitSystem } from '../../store/AppContext';
import { formatQuantity } from '../../units/formatQuantity';
import { CapacityField } from './CapacityField';

export function HeatPumpCapacityFields({
  editor,
}: {
  editor: Editor<Partial<EquipmentOption>>;
}): ReactElement {
  const unitSystem = useUnitSystem();
  const { capacity47Btuh, compressor } = editor.value;
  const formatLabel = (outdoorF: number): string =>
    `Heating at ${formatQuantity(outdoorF, 'temperature', unitSystem)}`;
  return (
    <Section title="Heat pump heating capacity">
      <Card>
        <Grid>
          <CapacityField
            label={formatLabel(ratingTemperaturesF.mild)}
            {...bindField(editor, 'capacity47Btuh')}
          />
          <CapacityField
            label={formatLabel(ratingTemperaturesF.cold)}
            help="A typical figure if empty"
            defaultValue={
              capacity47Btuh && Math.round(estimateCapacity17Btuh(capacity47Btuh, compressor))
            }
            {...bindField(editor, 'capacity17Btuh')}
          />
          <CapacityField
            label={formatLabel(ratingTemperaturesF.severe)}
            help="Optional"
            {...bindField(editor, 'capacity5Btuh')}
          />
        </Grid>
      </Card>
    </Section>
  );
}
