import type { ReactElement } from 'react';

import { Disclosure } from '../../components/Disclosure';
import { bindField } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { quantityRules } from '../../domain/quantityRules';
import { OccupancyFields } from '../projects/OccupancyFields';
import { useProjectEditor } from '../workspace/useProjectEditor';
import { ApplianceFields } from './ApplianceFields';
import { getInternalFigures } from './resultFigures';
import { ResultStrip } from './ResultStrip';

export function InternalGainFields(): ReactElement {
  const editor = useProjectEditor();
  return (
    <>
      <OccupancyFields editor={editor} />
      <ApplianceFields />
      <ResultStrip subject="Internal gains" selectFigures={getInternalFigures} />
      <Disclosure
        subject="appliances"
        isInitiallyOpen={editor.value.applianceLatentBtuh !== undefined}
      >
        <NumberField
          label="Moisture from appliances"
          help="Latent gain from many plants, an aquarium or heavy cooking."
          isOptional
          defaultValue={0}
          rule={quantityRules.heatGain}
          {...bindField(editor, 'applianceLatentBtuh')}
        />
      </Disclosure>
    </>
  );
}
