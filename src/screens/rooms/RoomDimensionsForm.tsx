import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { bindField } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { useDraftEditor } from '../../components/fields/useDraftEditor';
import { Grid } from '../../components/Grid';
import { quantityRules } from '../../domain/quantityRules';
import { roomDimensionsSchema, type RoomDimensions } from '../../templates/newRoom';

interface RoomDimensionsFormProps {
  onSubmit: (dimensions: RoomDimensions) => void;
}

export function RoomDimensionsForm({ onSubmit }: RoomDimensionsFormProps): ReactElement {
  const editor = useDraftEditor(roomDimensionsSchema, (): Partial<RoomDimensions> => ({}));

  function submit(): void {
    const dimensions = editor.submit();
    if (dimensions) onSubmit(dimensions);
  }

  return (
    <>
      <Grid>
        <NumberField
          label="Length"
          autoFocus
          rule={quantityRules.length}
          {...bindField(editor, 'lengthFt')}
        />
        <NumberField label="Width" rule={quantityRules.length} {...bindField(editor, 'widthFt')} />
      </Grid>
      <Button label="Draw" variant="primary" onPress={submit} />
    </>
  );
}
