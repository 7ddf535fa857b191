import type { ReactElement } from 'react';

import { DEFAULT_HEATING_SUPPLY_DELTA_F } from '../../calculation/totals';
import { Disclosure } from '../../components/Disclosure';
import { bindField } from '../../components/fields/editor';
import { quantityRules } from '../../domain/quantityRules';
import { suggestedInputs } from '../../domain/systemInputs';
import { useProjectEditor } from '../workspace/useProjectEditor';
import { getAirflowFigures } from './resultFigures';
import { ResultStrip } from './ResultStrip';
import { SuggestedNumberField } from './SuggestedNumberField';

const blowerPresets = [{ name: 'Typical blower', value: suggestedInputs.blowerHeatBtuh }];

const supplyDeltaPresets = [
  { name: 'Furnace', value: DEFAULT_HEATING_SUPPLY_DELTA_F },
  { name: 'Heat pump', value: suggestedInputs.heatPumpSupplyDeltaF },
];

export function BlowerFields(): ReactElement {
  const editor = useProjectEditor();
  const { blowerHeatBtuh, heatingSupplyDeltaF } = editor.value;
  return (
    <>
      <ResultStrip subject="System" selectFigures={getAirflowFigures} />
      <Disclosure
        subject="blower and airflow"
        isInitiallyOpen={blowerHeatBtuh !== undefined || heatingSupplyDeltaF !== undefined}
      >
        <SuggestedNumberField
          label="Blower heat"
          help="Only if the equipment’s published capacity does not already deduct it."
          isOptional
          defaultValue={0}
          rule={quantityRules.heatGain}
          presets={blowerPresets}
          {...bindField(editor, 'blowerHeatBtuh')}
        />
        <SuggestedNumberField
          label="Heating supply-air difference"
          help="How much warmer supply air is than the room. The cooling figure is in Settings."
          isOptional
          defaultValue={DEFAULT_HEATING_SUPPLY_DELTA_F}
          rule={quantityRules.heatingSupplyDelta}
          presets={supplyDeltaPresets}
          {...bindField(editor, 'heatingSupplyDeltaF')}
        />
      </Disclosure>
    </>
  );
}
