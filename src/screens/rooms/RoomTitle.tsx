import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import type { Room } from '../../domain/room';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { RoomActions } from './RoomActions';

interface RoomTitleProps {
  room: Room;
  onRename: () => void;
}

/** The room's name and actions in the split view, whose header belongs to the project. */
export function RoomTitle({ room, onRename }: RoomTitleProps): ReactElement {
  return (
    <Row style={styles.row}>
      <Touchable label={`Rename ${room.name}`} onPress={onRename} style={styles.nameButton}>
        <AppText variant="title" numberOfLines={1} style={styles.name}>
          {room.name}
        </AppText>
        <Icon name="pencil" size={16} color="secondaryText" />
      </Touchable>
      <RoomActions {...{ room, onRename }} hasShortcut />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, marginTop: -spacing.sm, marginBottom: -spacing.md, marginRight: -spacing.md },
  nameButton: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  name: { flexShrink: 1 },
});
