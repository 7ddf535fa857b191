import type { ReactElement } from 'react';

import { setEnvelopeFamily, setSlabFFactor } from '../../catalog/customTypes';
import { refreshCltdGroup } from '../../catalog/typeFactories';
import { createChoices } from '../../components/choices';
import { bindUpdate, type Editor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { SelectField } from '../../components/fields/SelectField';
import { envelopeFamilyLabels } from '../../domain/envelopeLabels';
import {
  familiesByCategory,
  isBasementWallFamily,
  type EnvelopeFamily,
  type EnvelopeTypeDraft,
} from '../../domain/envelopeType';
import { quantityRules } from '../../domain/quantityRules';

function getUFactorHelp(family: EnvelopeFamily | undefined): string {
  if (family === 'basementFloor') return 'For the floor and the soil under it together.';
  if (isBasementWallFamily(family)) return 'For the wall alone. Soil is added from its depth.';
  return 'For the whole assembly, framing included. You can also type an R-value.';
}

export function CustomEnvelopeFields({
  editor,
}: {
  editor: Editor<EnvelopeTypeDraft>;
}): ReactElement {
  const { category, family } = editor.value;
  const families: readonly EnvelopeFamily[] = familiesByCategory[category];
  return (
    <>
      {families.length > 1 && (
        <SelectField
          label="Family"
          help={
            category === 'floor'
              ? 'What is below the floor.'
              : 'Heavier walls pass less of the afternoon sun, so this sets the cooling load.'
          }
          choices={createChoices(families, envelopeFamilyLabels)}
          {...bindUpdate(editor, 'family', setEnvelopeFamily)}
        />
      )}
      {family === 'slab' ? (
        <NumberField
          key="fFactor"
          label="F-factor"
          help="Heat lost along each unit of exposed slab edge."
          rule={quantityRules.fFactor}
          {...bindUpdate(editor, 'fFactor', setSlabFFactor)}
          error={editor.errors?.uFactor && `Enter ${quantityRules.fFactor.noun}`}
        />
      ) : (
        <NumberField
          key="uFactor"
          label="U-factor"
          help={getUFactorHelp(family)}
          rule={quantityRules.uFactor}
          {...bindUpdate(editor, 'uFactor', (type, uFactor: number) =>
            refreshCltdGroup({ ...type, uFactor }),
          )}
        />
      )}
    </>
  );
}
