import type { ReactElement } from 'react';

import { ChoiceField } from '../../components/fields/ChoiceField';
import { bindField } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { quantityRules } from '../../domain/quantityRules';
import { useUnitSystem } from '../../store/AppContext';
import type { LeakageMethodFieldsProps } from './AirChangeFields';

export function BlowerDoorFields({
  editor,
  method,
  onMethodChange,
}: LeakageMethodFieldsProps): ReactElement {
  const airflowLabel = useUnitSystem() === 'IP' ? 'CFM50' : 'L/s at 50 Pa';
  const isAirflow = method === 'cfm50';
  const field = isAirflow ? 'blowerDoorCfm50' : 'blowerDoorAch50';
  return (
    <>
      <ChoiceField
        label="Result given in"
        choices={[
          { value: 'cfm50', label: airflowLabel },
          { value: 'ach50', label: 'ACH50' },
        ]}
        value={method}
        onChange={onMethodChange}
      />
      <NumberField
        key={field}
        label="Blower-door result"
        help={`${isAirflow ? 'Fan airflow' : 'Air changes per hour'} with the house at 50 Pa.`}
        placeholder="Not entered"
        isOptional
        rule={quantityRules[field]}
        {...bindField(editor, field)}
      />
    </>
  );
}
