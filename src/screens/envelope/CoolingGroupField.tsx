import type { ReactElement } from 'react';

import { listCltdGroups, overrideCltdGroup } from '../../catalog/customTypes';
import { createChoices } from '../../components/choices';
import type { Editor } from '../../components/fields/editor';
import { SelectField } from '../../components/fields/SelectField';
import { cltdGroupLabels } from '../../domain/cltdGroupLabels';
import type { EnvelopeTypeDraft } from '../../domain/envelopeType';

export function CoolingGroupField({ editor }: { editor: Editor<EnvelopeTypeDraft> }): ReactElement {
  const type = editor.value;
  const automaticGroup = overrideCltdGroup(type, undefined).cltdGroup;
  const automaticChoice = {
    value: undefined,
    label: automaticGroup ? `Automatic: ${cltdGroupLabels[automaticGroup]}` : 'Automatic',
  };
  return (
    <SelectField
      label="Cooling group"
      help="How much summer heat gets through. Change it only to match another calculation."
      choices={[automaticChoice, ...createChoices(listCltdGroups(type.category), cltdGroupLabels)]}
      value={type.isCltdGroupOverridden ? type.cltdGroup : undefined}
      onChange={(group) => editor.edit((current) => overrideCltdGroup(current, group))}
    />
  );
}
