import type { ReactElement } from 'react';

import { bindField, type Editor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { TextField } from '../../components/fields/TextField';
import { Grid } from '../../components/Grid';
import { quantityRules } from '../../domain/quantityRules';
import type { RoomDraft } from '../../templates/newRoom';
import { MIN_DIMENSION_FIELD_WIDTH } from './DrawnRoomFields';
import { RoomNameChips } from './RoomNameChips';

interface NewRoomFieldsProps {
  editor: Editor<RoomDraft>;
  isByArea: boolean;
  /** The name that came from a chip. */
  pickedName: string | undefined;
  hasNameField: boolean;
  onPickName: (name: string) => void;
}

/** Picking a name moves on to the first measurement. */
export function NewRoomFields({
  editor,
  isByArea,
  pickedName,
  hasNameField,
  onPickName,
}: NewRoomFieldsProps): ReactElement {
  // A field takes the focus when it mounts, and its key remounts it after each pick.
  const autoFocus = pickedName !== undefined;
  return (
    <>
      {hasNameField && (
        <TextField
          label="Room name"
          placeholder="Pick or type a name"
          suggestions={!editor.value.name && <RoomNameChips onPick={onPickName} />}
          {...bindField(editor, 'name')}
        />
      )}
      <Grid minItemWidth={MIN_DIMENSION_FIELD_WIDTH} gap="sm">
        {isByArea ? (
          <NumberField
            key={`area:${pickedName}`}
            label="Floor area"
            autoFocus={autoFocus}
            rule={quantityRules.area}
            {...bindField(editor, 'floorAreaFt2')}
          />
        ) : (
          <NumberField
            key={`length:${pickedName}`}
            label="Length"
            autoFocus={autoFocus}
            rule={quantityRules.length}
            {...bindField(editor, 'lengthFt')}
          />
        )}
        {!isByArea && (
          <NumberField
            label="Width"
            rule={quantityRules.length}
            {...bindField(editor, 'widthFt')}
          />
        )}
        <NumberField
          label="Ceiling height"
          rule={quantityRules.height}
          {...bindField(editor, 'ceilingHeightFt')}
        />
      </Grid>
    </>
  );
}
