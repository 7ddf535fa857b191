import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Drawing } from '../../components/Drawing';
import type { Editor } from '../../components/fields/editor';
import type { RoomSide } from '../../domain/roomLayout';
import { createLayout, type RoomDraft } from '../../templates/newRoom';
import { MIN_DIAGRAM_HEIGHT, RoomDiagram } from './RoomDiagram';

interface NewRoomPreviewProps {
  editor: Editor<RoomDraft>;
  isByArea: boolean;
  onPressSide: (side: RoomSide) => void;
}

/** The diagram of the draft once it has a length and a width, and a hint until then. */
export function NewRoomPreview({
  editor,
  isByArea,
  onPressSide,
}: NewRoomPreviewProps): ReactElement {
  const { lengthFt, widthFt, ceilingHeightFt } = editor.value;
  if (isByArea || lengthFt === undefined || widthFt === undefined) {
    return (
      <Column gap="sm" style={styles.hint}>
        <Drawing name="room" />
        <AppText variant="bodySmall" color="secondaryText" align="center">
          {isByArea
            ? 'Save, then add the walls, ceiling and floor one by one.'
            : 'Type the length and width to draw the room.'}
        </AppText>
      </Column>
    );
  }
  return (
    <RoomDiagram
      layout={createLayout({ ...editor.value, lengthFt, widthFt })}
      ceilingHeightFt={ceilingHeightFt}
      onPressSide={onPressSide}
      onTurn={(topOrientation) => editor.edit((draft) => ({ ...draft, topOrientation }))}
    />
  );
}

const styles = StyleSheet.create({
  hint: {
    flexGrow: 1,
    minHeight: MIN_DIAGRAM_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
