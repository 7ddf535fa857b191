import type { ReactElement } from 'react';

import { Disclosure } from '../../components/Disclosure';
import { NumberField } from '../../components/fields/NumberField';
import { quantityRules } from '../../domain/quantityRules';
import { getSideLengthFt, type RoomSide } from '../../domain/roomLayout';
import { setExposedLength } from '../../templates/layoutEdits';
import type { DrawnRoom } from '../../templates/layoutSurfaces';
import { useRoomEditor } from './useRoomEditor';

interface ExposedLengthFieldProps {
  room: DrawnRoom;
  side: RoomSide;
}

export function ExposedLengthField({ room, side }: ExposedLengthFieldProps): ReactElement {
  const editor = useRoomEditor(room);
  const { exposedLengthFt } = room.layout.sides[side];
  const sideLengthFt = getSideLengthFt(room.layout, side);
  return (
    <Disclosure
      title="Partly exposed"
      subject="this wall"
      isInitiallyOpen={exposedLengthFt !== undefined}
    >
      <NumberField
        label="Exposed length"
        help="The rest of the side is an inside wall. Leave empty for the whole side."
        isOptional
        rule={{ ...quantityRules.length, max: sideLengthFt }}
        value={exposedLengthFt && Math.min(exposedLengthFt, sideLengthFt)}
        defaultValue={sideLengthFt}
        onChange={(lengthFt, typingId) =>
          editor.edit((current) => setExposedLength(current, side, lengthFt), typingId)
        }
        onRevert={editor.revert}
      />
    </Disclosure>
  );
}
