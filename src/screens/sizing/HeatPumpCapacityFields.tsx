import type { ReactElement } from 'react';

import { findHeatPumpCurve, ratingTemperaturesF } from '../../calculation/sizing/heatPumpBalance';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { bindField, bindUpdate, type Editor } from '../../components/fields/editor';
import { Grid } from '../../components/Grid';
import { Section } from '../../components/Section';
import { setCapacity47 } from '../../domain/sizingEdits';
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
  const estimatedCurve = findHeatPumpCurve({ ...editor.value, capacity17Btuh: undefined });
  const formatLabel = (outdoorF: number): string =>
    `Heating at ${formatQuantity(outdoorF, 'temperature', unitSystem)}`;
  return (
    <Section title="Heat pump heating capacity">
      <Card>
        <AppText variant="bodySmall" color="secondaryText">
          Use the maker’s maximum output at each temperature. A colder figure is cleared if the
          first drops below it.
        </AppText>
        <Grid>
          <CapacityField
            label={formatLabel(ratingTemperaturesF.mild)}
            {...bindUpdate(editor, 'capacity47Btuh', setCapacity47)}
          />
          <CapacityField
            label={formatLabel(ratingTemperaturesF.cold)}
            help="Estimated if empty"
            defaultValue={estimatedCurve && Math.round(estimatedCurve.capacity17Btuh)}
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
