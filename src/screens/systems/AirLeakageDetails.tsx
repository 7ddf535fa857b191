import type { ReactElement } from 'react';

import { DEFAULT_SHIELDING_CLASS } from '../../calculation/infiltration';
import { Disclosure } from '../../components/Disclosure';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { bindField } from '../../components/fields/editor';
import { StepperField } from '../../components/fields/StepperField';
import { SwitchField } from '../../components/fields/SwitchField';
import { shieldingClasses, shieldingLabels } from '../../domain/airLeakageLabels';
import { quantityRules } from '../../domain/quantityRules';
import type { LeakageMethod } from '../../domain/systemEdits';
import { useProjectEditor } from '../workspace/useProjectEditor';

const shieldingChoices = shieldingClasses.map((value) => ({ value, ...shieldingLabels[value] }));

export function AirLeakageDetails({ method }: { method?: LeakageMethod }): ReactElement {
  const editor = useProjectEditor();
  const { isAttached, shieldingClass, fireplaceCount } = editor.value;
  return (
    <Disclosure
      subject="air leakage"
      isInitiallyOpen={Boolean(isAttached || shieldingClass || fireplaceCount)}
    >
      {method === 'tightness' && (
        <SwitchField
          label="Townhouse or apartment"
          help="It shares walls with its neighbors."
          {...bindField(editor, 'isAttached')}
        />
      )}
      {(method === 'cfm50' || method === 'ach50') && (
        <ChoiceField<number>
          label="Wind shielding"
          choices={shieldingChoices}
          {...bindField(editor, 'shieldingClass')}
          value={shieldingClass ?? DEFAULT_SHIELDING_CLASS}
        />
      )}
      <StepperField
        label="Fireplaces"
        help="Each open flue adds to winter leakage."
        isOptional
        defaultValue={0}
        rule={quantityRules.fireplaces}
        {...bindField(editor, 'fireplaceCount')}
      />
    </Disclosure>
  );
}
