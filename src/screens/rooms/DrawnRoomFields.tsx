import type { ReactElement, ReactNode } from 'react';

import { bindUpdate } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { Grid } from '../../components/Grid';
import { quantityRules } from '../../domain/quantityRules';
import type { RoomSide } from '../../domain/roomLayout';
import {
  getDefaultExposure,
  setCeilingHeight,
  setLayoutGeometry,
} from '../../templates/layoutEdits';
import type { DrawnRoom } from '../../templates/layoutSurfaces';
import { AboveBelowFields } from './AboveBelowFields';
import { RoomDiagram } from './RoomDiagram';
import { useBoundaryChange } from './useBoundaryChange';
import { useRoomEditor } from './useRoomEditor';

export const MIN_DIMENSION_FIELD_WIDTH = 96;

interface DrawnRoomFieldsProps {
  room: DrawnRoom;
  selectedSide: RoomSide | undefined;
  onSelectSide: (side: RoomSide) => void;
  /** Stands directly under the diagram. */
  sideCard?: ReactNode;
}

export function DrawnRoomFields({
  room,
  selectedSide,
  onSelectSide,
  sideCard,
}: DrawnRoomFieldsProps): ReactElement {
  const editor = useRoomEditor(room);
  const { requestChange, dialog } = useBoundaryChange(room);
  const { layout, ceilingHeightFt, surfaces } = room;

  function pressSide(side: RoomSide): void {
    if (layout.sides[side].exposure === 'inside') {
      requestChange({ part: side, exposure: getDefaultExposure(layout) });
    }
    onSelectSide(side);
  }

  return (
    <>
      <Grid minItemWidth={MIN_DIMENSION_FIELD_WIDTH} gap="sm">
        <NumberField
          label="Length"
          rule={quantityRules.length}
          value={layout.lengthFt}
          onChange={(lengthFt, typingId) =>
            editor.edit((current) => setLayoutGeometry(current, { lengthFt }), typingId)
          }
          onRevert={editor.revert}
        />
        <NumberField
          label="Width"
          rule={quantityRules.length}
          value={layout.widthFt}
          onChange={(widthFt, typingId) =>
            editor.edit((current) => setLayoutGeometry(current, { widthFt }), typingId)
          }
          onRevert={editor.revert}
        />
        <NumberField
          label="Ceiling height"
          rule={quantityRules.height}
          {...bindUpdate(editor, 'ceilingHeightFt', setCeilingHeight)}
        />
      </Grid>
      <RoomDiagram
        {...{ layout, ceilingHeightFt, surfaces, selectedSide }}
        onPressSide={pressSide}
        onTurn={(topOrientation) =>
          editor.edit((current) => setLayoutGeometry(current, { topOrientation }))
        }
      />
      {sideCard}
      <AboveBelowFields
        above={layout.above}
        below={layout.below}
        onChangeAbove={(space) => requestChange({ part: 'above', space })}
        onChangeBelow={(space) => requestChange({ part: 'below', space })}
      />
      {dialog}
    </>
  );
}
