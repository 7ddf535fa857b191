import { useState, type ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { bindField } from '../../components/fields/editor';
import { NumberField } from '../../components/fields/NumberField';
import { Grid } from '../../components/Grid';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { useStackNavigation } from '../../components/useStackNavigation';
import { quantityRules } from '../../domain/quantityRules';
import type { Room } from '../../domain/room';
import { useServices } from '../../store/AppContext';
import { useProject, useProjectActions } from '../../store/OpenProjectContext';
import { drawRoom } from '../../templates/newRoom';
import { findEstimatedFloorAreaFt2 } from '../../templates/quickEstimate';
import { DrawRoomSheet } from './DrawRoomSheet';
import { useRoomEditor } from './useRoomEditor';

/** The size of a room that has no diagram. */
export function AreaRoomFields({ room }: { room: Room }): ReactElement {
  const { createId } = useServices();
  const { editProject } = useProjectActions();
  const navigation = useStackNavigation();
  const isEstimated = useProject((project) => findEstimatedFloorAreaFt2(project) !== undefined);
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
      {isEstimated && (
        <Notice
          tone="info"
          message="The surfaces are a quick estimate. A floor area typed here does not resize them."
        >
          <Chip
            label="Estimate again"
            icon="refresh"
            onPress={() => navigation.push('TypicalHouse')}
          />
        </Notice>
      )}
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
