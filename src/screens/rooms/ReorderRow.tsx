import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import type { Room } from '../../domain/room';
import { moveRoom } from '../../domain/roomEdits';
import { useProjectActions } from '../../store/OpenProjectContext';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { RoomThumbnail } from './RoomThumbnail';

interface ReorderRowProps {
  room: Room;
  isFirst: boolean;
  isLast: boolean;
}

export function ReorderRow({ room, isFirst, isLast }: ReorderRowProps): ReactElement {
  const { editProject } = useProjectActions();
  const { isLargeText } = useTheme();
  return (
    <Row gap="xs" style={styles.row}>
      {!isLargeText && <RoomThumbnail layout={room.layout} />}
      <AppText variant="rowTitle" numberOfLines={2} style={styles.name}>
        {room.name}
      </AppText>
      <IconButton
        icon="arrow-up"
        label={`Move ${room.name} up`}
        isDisabled={isFirst}
        onPress={() => editProject((project) => moveRoom(project, room.id, -1))}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${room.name} down`}
        isDisabled={isLast}
        onPress={() => editProject((project) => moveRoom(project, room.id, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
  name: { flex: 1, marginLeft: spacing.sm },
});
