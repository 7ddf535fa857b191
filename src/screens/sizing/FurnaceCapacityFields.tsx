import type { ReactElement } from 'react';

import { findHeatingOutputBtuh } from '../../calculation/sizing/evaluateOption';
import { Card } from '../../components/Card';
import { bindField, bindUpdate, type Editor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { Grid } from '../../components/Grid';
import { Section } from '../../components/Section';
import { quantityRules } from '../../domain/quantityRules';
import { unitKindLabels } from '../../domain/sizingLabels';
import type { EquipmentOption, HeatingKind } from '../../domain/sizingPlan';
import { CapacityField } from './CapacityField';

interface FurnaceCapacityFieldsProps {
  editor: Editor<Partial<EquipmentOption>>;
  kind: HeatingKind;
}

/** Input and output each clear the other, so the fields never show two different outputs. */
export function FurnaceCapacityFields({ editor, kind }: FurnaceCapacityFieldsProps): ReactElement {
  return (
    <Section title={`${unitKindLabels[kind]} capacity`}>
      <Card>
        <Grid>
          <CapacityField
            label="Input"
            {...bindUpdate(editor, 'heatingInputBtuh', (option, heatingInputBtuh?: number) => ({
              ...option,
              heatingInputBtuh,
              heatingOutputBtuh: undefined,
            }))}
          />
          <NumberField
            label="Efficiency"
            isOptional
            rule={quantityRules.efficiency}
            {...bindField(editor, 'efficiencyPct')}
          />
          <CapacityField
            label="Output"
            help="In place of the other two"
            defaultValue={findHeatingOutputBtuh(editor.value)}
            {...bindUpdate(editor, 'heatingOutputBtuh', (option, heatingOutputBtuh?: number) => ({
              ...option,
              heatingOutputBtuh,
              heatingInputBtuh: undefined,
            }))}
          />
        </Grid>
      </Card>
    </Section>
  );
}
