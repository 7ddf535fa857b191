import type { ReactElement } from 'react';

import { bindField, type Editor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { quantityRules } from '../../domain/quantityRules';
import type { Surface } from '../../domain/room';

export function DepthField({ editor }: { editor: Editor<Partial<Surface>> }): ReactElement {
  return (
    <NumberField
      label="Depth below grade"
      help="From the ground outside down to the floor. Also sets the room’s floor depth."
      isOptional
      rule={quantityRules.distance}
      {...bindField(editor, 'depthBelowGradeFt')}
    />
  );
}
