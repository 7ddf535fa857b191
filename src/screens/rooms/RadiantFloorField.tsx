import type { ReactElement } from 'react';

import { bindField, type Editor } from '../../components/fields/editor';
import { SwitchField } from '../../components/fields/SwitchField';
import type { Surface } from '../../domain/room';

export function RadiantFloorField({ editor }: { editor: Editor<Partial<Surface>> }): ReactElement {
  return (
    <SwitchField
      label="Radiant floor"
      help="Heated by pipes or cables, so it loses more heat."
      {...bindField(editor, 'isRadiantFloor')}
    />
  );
}
