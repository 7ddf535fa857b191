import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CalculatedProject } from '../../calculation/calculateProject';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { WHOLE_HOUSE_ROOM_NAME } from '../../domain/roomNames';
import type { FigureColumn } from '../../reports/figureColumns';
import { createRoomsTable, type RoomRow } from '../../reports/roomsTable';
import { useUnitSystem } from '../../store/AppContext';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';
import { formatCount } from '../../units/formatCount';
import { formatQuantity } from '../../units/formatQuantity';
import { FigureHeader } from './FigureHeader';
import { FigureRow } from './FigureRow';
import { LineItemSheet, type FigureExplanation } from './LineItemSheet';
import { createHouseExplanation, createRoomExplanation } from './roomExplanations';
import { useIsWide } from './useContentWidth';

const houseColumns = ['heating', 'sensible', 'latent', 'heatingAirflow', 'coolingAirflow'] as const;
const roomColumns: readonly FigureColumn[] = [...houseColumns, 'glassPeak'];

const ROOM_MODE_NOTE =
  'Tap any figure to see its arithmetic. Size a duct for the larger of a room’s two airflows. Glass peak is the room’s own, for zoned systems, and is not part of any total.';
const BLOCK_MODE_NOTE =
  'This project is calculated as one block. Choose room by room in Setup to see each room’s load and airflow.';

export function RoomsTab({ result }: { result: CalculatedProject }): ReactElement {
  const unitSystem = useUnitSystem();
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const isStacked = !useIsWide();
  const [explanation, setExplanation] = useState<FigureExplanation>();
  const { rows, totals } = createRoomsTable(result.loads, unitSystem);
  const isBlock = result.project.mode === 'block';
  const columns = isBlock ? houseColumns : roomColumns;
  const formatArea = (areaFt2: number): string => formatQuantity(areaFt2, 'area', unitSystem);

  function renderRoom({ item: row }: { item: RoomRow }): ReactElement {
    return (
      <FigureRow
        {...{ columns, isStacked }}
        name={row.name}
        detail={formatArea(row.floorAreaFt2)}
        values={row}
        onPressFigure={(column) =>
          setExplanation(createRoomExplanation(result, row, column, unitSystem))
        }
      />
    );
  }

  const totalRow = (
    <FigureRow<FigureColumn>
      {...{ columns, isStacked }}
      name={WHOLE_HOUSE_ROOM_NAME}
      detail={`${formatCount(rows.length, 'room')} · ${formatArea(totals.floorAreaFt2)}`}
      values={totals}
      variant="total"
      onPressFigure={(column) => {
        if (column === 'glassPeak') return;
        setExplanation(createHouseExplanation(result, totals, column, unitSystem));
      }}
    />
  );
  const note = (
    <AppText variant="secondary" style={styles.note}>
      {isBlock ? BLOCK_MODE_NOTE : ROOM_MODE_NOTE}
    </AppText>
  );
  const marginBottom = Math.max(insets.bottom, spacing.md);
  return (
    <Card style={[styles.table, { marginHorizontal: gutter, marginBottom }]}>
      {!isStacked && <FigureHeader title="Room" columns={columns} />}
      <FlashList
        data={isBlock ? [] : rows}
        keyExtractor={(row) => row.id}
        renderItem={renderRoom}
        ListHeaderComponent={isStacked || isBlock ? totalRow : undefined}
        ListFooterComponent={note}
        showsVerticalScrollIndicator={false}
      />
      {!isStacked && !isBlock && totalRow}
      {explanation && (
        <LineItemSheet explanation={explanation} onDismiss={() => setExplanation(undefined)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, gap: 0, marginTop: spacing.md, paddingVertical: 0 },
  note: { paddingVertical: spacing.md },
});
