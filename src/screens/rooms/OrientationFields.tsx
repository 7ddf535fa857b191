import type { ReactElement } from 'react';

import { CompassField } from '../../components/fields/CompassField';
import { bindField, type Editor } from '../../components/fields/editor';
import { SwitchField } from '../../components/fields/SwitchField';
import { orientationLabels } from '../../domain/orientation';
import type { Surface } from '../../domain/room';

export function OrientationFields({ editor }: { editor: Editor<Partial<Surface>> }): ReactElement {
  const { value, onChange, error } = bindField(editor, 'orientation');
  return (
    <>
      {value !== 'horizontal' && <CompassField label="Faces" {...{ value, onChange, error }} />}
      <SwitchField
        label={orientationLabels.horizontal}
        help="A ceiling, a floor or a flat roof."
        value={value === 'horizontal'}
        onChange={(isHorizontal) => onChange(isHorizontal ? 'horizontal' : 'N')}
      />
    </>
  );
}
