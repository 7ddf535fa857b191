import type { ReactElement } from 'react';

import { Disclosure } from '../../components/Disclosure';
import type { Editor } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { quantityRules } from '../../domain/quantityRules';
import type { Surface } from '../../domain/room';
import { updateSurface } from '../../domain/roomEdits';
import { getSideLengthFt, type RoomSide } from '../../domain/roomLayout';
import { useProjectActions } from '../../store/OpenProjectContext';
import { setExposedLength } from '../../templates/layoutEdits';
import type { DrawnRoom } from '../../templates/layoutSurfaces';
import { DepthField } from './DepthField';
import { useRoomEditor } from './useRoomEditor';

interface SideFieldsProps {
  room: DrawnRoom;
  side: RoomSide;
  surface: Surface;
}

/** How much of a side is exposed, and how deep it stands in the ground. */
export function SideFields({ room, side, surface }: SideFieldsProps): ReactElement {
  const { editProject, revertTyping } = useProjectActions();
  const roomEditor = useRoomEditor(room);
  const { exposure, exposedLengthFt } = room.layout.sides[side];
  const sideLengthFt = getSideLengthFt(room.layout, side);
  const path = { roomId: room.id, surfaceId: surface.id };
  const surfaceEditor: Editor<Partial<Surface>> = {
    value: surface,
    edit: (update, typingId) =>
      editProject(
        (project) =>
          updateSurface(project, path, (current) => ({ ...current, ...update(current) })),
        typingId,
      ),
    revert: revertTyping,
  };
  return (
    <>
      {exposure === 'belowGrade' && <DepthField editor={surfaceEditor} />}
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
            roomEditor.edit((current) => setExposedLength(current, side, lengthFt), typingId)
          }
          onRevert={revertTyping}
        />
      </Disclosure>
    </>
  );
}
