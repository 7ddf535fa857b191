import type { ReactElement } from 'react';

import type { Room, Surface } from '../../domain/room';
import {
  confirmDepth,
  hasAssumedDepth,
  isBelowGrade,
  setFloorDepth,
  setWallDepth,
} from '../../templates/basementDepth';
import { DepthField } from './DepthField';
import { useRoomEditor } from './useRoomEditor';

interface GeneratedDepthFieldProps {
  room: Room;
  surface: Surface;
}

/** The depth of a generated wall or floor. It edits the room, whose assumed depth is shared. */
export function GeneratedDepthField({ room, surface }: GeneratedDepthFieldProps): ReactElement {
  const editor = useRoomEditor(room);
  const isFloor = surface.layoutPart === 'below';
  const setDepth = (current: Room, depthFt: number | undefined): Room =>
    isFloor ? setFloorDepth(current, depthFt) : setWallDepth(current, surface.id, depthFt);
  return (
    <DepthField
      part={isFloor ? 'floor' : 'wall'}
      isNeeded={isBelowGrade(room, surface)}
      value={isFloor ? room.floorDepthBelowGradeFt : surface.depthBelowGradeFt}
      onChange={(depthFt, typingId) =>
        editor.edit((current) => setDepth(current, depthFt), typingId)
      }
      onRevert={editor.revert}
      onConfirm={hasAssumedDepth(surface) ? () => editor.edit(confirmDepth) : undefined}
    />
  );
}
