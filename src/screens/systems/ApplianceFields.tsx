import type { ReactElement } from 'react';

import { Column } from '../../components/Column';
import { bindField } from '../../components/fields/editor';
import { quantityRules } from '../../domain/quantityRules';
import { suggestedInputs } from '../../domain/systemInputs';
import { AssumedInputRow } from './AssumedInputRow';
import { SuggestedNumberField } from './SuggestedNumberField';
import { useAssumableEditor } from './useAssumableEditor';

const presets = [
  { name: 'Typical', value: suggestedInputs.applianceBtuh },
  { name: 'With a freezer', value: suggestedInputs.applianceWithFreezerBtuh },
];

/** The appliance allowance of the open project. */
export function ApplianceFields(): ReactElement {
  const editor = useAssumableEditor('appliances');
  return (
    <Column gap="lg">
      <SuggestedNumberField
        label="Appliances"
        help="Heat from the kitchen, laundry and electronics. A second fridge counts as a freezer."
        placeholder="Not entered"
        isOptional
        rule={quantityRules.heatGain}
        presets={presets}
        {...bindField(editor, 'applianceBtuh')}
      />
      <AssumedInputRow input="appliances" subject="appliances" />
    </Column>
  );
}
