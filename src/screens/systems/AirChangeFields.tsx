import type { ReactElement } from 'react';

import { bindField, type Editor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { SwitchField } from '../../components/fields/SwitchField';
import { Grid } from '../../components/Grid';
import type { Project } from '../../domain/project';
import { quantityRules } from '../../domain/quantityRules';
import type { LeakageMethod } from '../../domain/systemEdits';

export interface LeakageMethodFieldsProps {
  editor: Editor<Project>;
  method: LeakageMethod;
  onMethodChange: (method: LeakageMethod) => void;
}

const fieldOptions = {
  rule: quantityRules.airChanges,
  placeholder: 'Not entered',
  isOptional: true,
} as const;

export function AirChangeFields({
  editor,
  method,
  onMethodChange,
}: LeakageMethodFieldsProps): ReactElement {
  const isSeasonal = method === 'seasonalAch';
  return (
    <>
      {isSeasonal ? (
        <Grid>
          <NumberField
            label="Winter air changes"
            {...fieldOptions}
            {...bindField(editor, 'heatingAch')}
          />
          <NumberField
            label="Summer air changes"
            {...fieldOptions}
            {...bindField(editor, 'coolingAch')}
          />
        </Grid>
      ) : (
        <NumberField
          label="Air changes per hour"
          help="Natural leakage, often 0.2 to 1. Not a blower-door reading."
          {...fieldOptions}
          {...bindField(editor, 'infiltrationAch')}
        />
      )}
      <SwitchField
        label="Winter and summer differ"
        help="Wind and cold make a house leak more in winter."
        value={isSeasonal}
        onChange={(differs) => onMethodChange(differs ? 'seasonalAch' : 'ach')}
      />
    </>
  );
}
