import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { bindField } from '../../components/fields/editor';
import { TextField } from '../../components/fields/TextField';
import { useIsTyping } from '../../components/keypad/useIsTyping';
import { ScrollPage } from '../../components/ScrollPage';
import type { Room } from '../../domain/room';
import { isRoomSide, type RoomSide } from '../../domain/roomLayout';
import { useProject } from '../../store/OpenProjectContext';
import { isDrawnRoom } from '../../templates/layoutSurfaces';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { WorkspacePage } from '../workspace/WorkspacePage';
import { AreaRoomFields } from './AreaRoomFields';
import { ColumnPair } from './ColumnPair';
import { DrawnRoomFields } from './DrawnRoomFields';
import { NextRoomSection } from './NextRoomSection';
import { RoomActions } from './RoomActions';
import { RoomDetails } from './RoomDetails';
import { RoomFooter } from './RoomFooter';
import { RoomTitle } from './RoomTitle';
import { SelectedSurfaceCard } from './SelectedSurfaceCard';
import { SurfaceList } from './SurfaceList';
import { findSelectedSurface, type SurfaceSelection } from './surfaceSelection';
import { useHasTwoColumns } from './useHasTwoColumns';
import { useRoomEditor } from './useRoomEditor';

interface RoomEditorProps {
  room: Room;
  initialSide: RoomSide | undefined;
}

export function RoomEditor({ room, initialSide }: RoomEditorProps): ReactElement {
  const { isSplit } = useLayout();
  const hasTwoColumns = useHasTwoColumns();
  const isTyping = useIsTyping();
  const editor = useRoomEditor(room);
  const isRoomByRoom = useProject((project) => project.mode === 'room');
  const [renameCount, setRenameCount] = useState(0);
  const [sideTapCount, setSideTapCount] = useState(0);
  const [selection, setSelection] = useState<SurfaceSelection | undefined>(
    initialSide && { key: initialSide, isFromDiagram: true },
  );
  const selectedSurface = findSelectedSurface(room, selection);
  const selectedPart = selectedSurface?.layoutPart;
  const isCardUnderDiagram = !hasTwoColumns && selection?.isFromDiagram === true;
  const startRenaming = (): void => setRenameCount(renameCount + 1);

  function selectSide(side: RoomSide): void {
    setSelection({ key: side, isFromDiagram: true });
    setSideTapCount(sideTapCount + 1);
  }

  const roomFields = (
    <>
      {isSplit && <RoomTitle room={room} onRename={startRenaming} />}
      {(renameCount > 0 || (!room.layout && !isSplit)) && (
        // The key remounts the field, so that each Rename focuses it.
        <TextField
          key={renameCount}
          label="Room name"
          autoFocus={renameCount > 0}
          {...bindField(editor, 'name')}
        />
      )}
      {isDrawnRoom(room) ? (
        <DrawnRoomFields
          room={room}
          selectedSide={isRoomSide(selectedPart) ? selectedPart : undefined}
          onSelectSide={selectSide}
          sideCard={
            isCardUnderDiagram &&
            selectedSurface && (
              <SelectedSurfaceCard key={selectedSurface.id} room={room} surface={selectedSurface} />
            )
          }
        />
      ) : (
        <AreaRoomFields room={room} />
      )}
      <RoomDetails room={room} hasSpareHeight={hasTwoColumns && !isRoomByRoom && !room.layout} />
    </>
  );
  const surfaceList = (
    <SurfaceList
      room={room}
      expandedSurface={isCardUnderDiagram ? undefined : selectedSurface}
      onSelect={setSelection}
    />
  );
  const nextRoomSection = isRoomByRoom && (
    <>
      {hasTwoColumns && <Divider />}
      <NextRoomSection />
    </>
  );
  // Only the split view's diagram fills the left column.
  const isLeftColumnFull = isSplit && isDrawnRoom(room);

  return (
    <WorkspacePage
      title={room.name}
      hasSplitHeading={false}
      actions={<RoomActions room={room} onRename={startRenaming} />}
    >
      {hasTwoColumns ? (
        <ColumnPair
          left={
            <>
              {roomFields}
              {!isLeftColumnFull && nextRoomSection}
            </>
          }
          rightKey={sideTapCount}
          right={
            <>
              {surfaceList}
              {isLeftColumnFull && nextRoomSection}
            </>
          }
        />
      ) : (
        <ScrollPage isForm contentStyle={styles.content}>
          {roomFields}
          <Card style={styles.surfaces}>{surfaceList}</Card>
          {nextRoomSection}
        </ScrollPage>
      )}
      {(hasTwoColumns || !isTyping) && <RoomFooter room={room} />}
    </WorkspacePage>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.lg },
  surfaces: { paddingVertical: spacing.md },
});
