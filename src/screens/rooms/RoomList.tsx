import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { ICON_SIZE } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { findRecord } from '../../domain/records';
import { getTotalFloorAreaFt2, type Room } from '../../domain/room';
import { useUnitSystem } from '../../store/AppContext';
import { BORDER_WIDTH, radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';
import { useLayout } from '../../theme/useLayout';
import { formatCount } from '../../units/formatCount';
import { formatQuantity } from '../../units/formatQuantity';
import { LoadLegend } from './LoadLegend';
import { ReorderRow } from './ReorderRow';
import { RoomFigureCells } from './RoomFigureCells';
import { RoomListRow } from './RoomListRow';
import { useRoomsTable } from './useRoomsTable';

interface RoomListProps {
  rooms: readonly Room[];
  isBlock: boolean;
  isReordering: boolean;
}

export function RoomList({ rooms, isBlock, isReordering }: RoomListProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const unitSystem = useUnitSystem();
  const { gutter, isTablet } = useLayout();
  const table = useRoomsTable();
  const totalArea = formatQuantity(getTotalFloorAreaFt2(rooms), 'area', unitSystem);

  function renderRoom({ item: room, index }: { item: Room; index: number }): ReactElement {
    const isFirst = index === 0;
    const isLast = index === rooms.length - 1;
    return (
      <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
        {!isFirst && <Divider />}
        {isReordering ? (
          <ReorderRow {...{ room, isFirst, isLast }} />
        ) : (
          <RoomListRow room={room} loads={table && findRecord(table.rows, room.id)} />
        )}
      </View>
    );
  }

  const legend = isTablet ? (
    <Row aria-hidden gap="md" style={styles.columnHeadings}>
      <RoomFigureCells />
    </Row>
  ) : (
    <LoadLegend />
  );
  const header = (
    <Column gap="md" style={styles.header}>
      {isBlock && rooms.length > 1 && (
        <Notice
          tone="info"
          message={`This project is calculated as one block, so these ${rooms.length} rooms are added together. To add a room, switch to room by room in Setup.`}
        />
      )}
      <Row wraps justify="space-between">
        <AppText
          variant="label"
          color="title"
          weight="bold"
          maxScale={1.5}
        >{`${formatCount(rooms.length, 'room')} · ${totalArea}`}</AppText>
        {table && !isReordering && legend}
      </Row>
    </Column>
  );
  // FlashList measures its first rows in several passes, which delays opening a project.
  return (
    <FlatList
      data={rooms}
      keyExtractor={(room) => room.id}
      renderItem={renderRoom}
      initialNumToRender={9}
      maxToRenderPerBatch={3}
      windowSize={5}
      ListHeaderComponent={header}
      contentContainerStyle={{
        paddingHorizontal: gutter,
        paddingBottom: insets.bottom + spacing.md,
      }}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { paddingVertical: spacing.md },
  // Aligns with the figures of a row, which end before its padding and chevron.
  columnHeadings: { paddingRight: BORDER_WIDTH + spacing.lg + ICON_SIZE + spacing.md },
  cell: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  firstCell: {
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastCell: {
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
