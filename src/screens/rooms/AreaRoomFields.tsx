import { useState, type ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { bindField } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { Grid } from '../../components/Grid';
import { Row } from '../../components/Row';
import { quantityRules } from '../../domain/quantityRules';
import type { Room } from '../../domain/room';
import { useServices } from '../../store/AppContext';
import { useProjectActions } from '../../store/OpenProjectContext';
import { drawRoom } from '../../templates/newRoom';
import { DrawRoomSheet } from './DrawRoomSheet';
import { useRoomEditor } from './useRoomEditor';

/** The size of a room that has no diagram. */
export function AreaRoomFields({ room }: { room: Room }): ReactElement {
  const { createId } = useServices();
  const { editProject } = useProjectActions();
  const editor = useRoomEditor(room);
  const [isDrawing, setIsDrawing] = useState(false);
  return (
    <>
      <Grid gap="sm">
        <NumberField
          label="Floor area"
          rule={quantityRules.area}
          {...bindField(editor, 'floorAreaFt2')}
        />
        <NumberField
          label="Ceiling height"
          rule={quantityRules.height}
          {...bindField(editor, 'ceilingHeightFt')}
        />
      </Grid>
      <Row>
        <Chip
          label="Draw from length and width"
          icon="floor-plan"
          onPress={() => setIsDrawing(true)}
        />
      </Row>
      {isDrawing && (
        <DrawRoomSheet
          onDraw={(dimensions) => {
            setIsDrawing(false);
            editProject((project) => drawRoom(project, room, dimensions, createId));
          }}
          onDismiss={() => setIsDrawing(false)}
        />
      )}
    </>
  );
}
