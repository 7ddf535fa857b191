import { FlashList } from '@shopify/flash-list';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CalculatedProject } from '../../calculation/calculateProject';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { ScrollPage } from '../../components/ScrollPage';
import { useStackNavigation } from '../../components/useStackNavigation';
import { loadKinds } from '../../domain/loadComponents';
import { WHOLE_HOUSE_ROOM_NAME } from '../../domain/roomNames';
import { loadColumns, type FigureColumn } from '../../reports/figureColumns';
import { createRoomsTable, type RoomRow } from '../../reports/roomsTable';
import { useUnitSystem } from '../../store/AppContext';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useLayout } from '../../theme/useLayout';
import { formatCount } from '../../units/formatCount';
import { formatQuantity } from '../../units/formatQuantity';
import { FigureHeader } from './FigureHeader';
import { FigureRow } from './FigureRow';
import { LineItemSheet, type FigureExplanation } from './LineItemSheet';
import { createHouseExplanation, createRoomExplanation } from './roomExplanations';
import { useIsWide } from './useContentWidth';

const airflowColumns = ['heatingAirflow', 'coolingAirflow'] as const;
const houseColumns: readonly FigureColumn[] = [...loadColumns, ...airflowColumns];
const roomColumns: readonly FigureColumn[] = [...loadKinds, ...airflowColumns, 'glassPeak'];

/** A table that fits the window ends at its total row. A longer one pins that row and scrolls. */
const ROW_HEIGHT = 51;
/** The screen header, totals panel, tabs, table header and total row. */
const NON_ROW_HEIGHT = 360;

const TABLE_NOTE =
  'Tap a figure for its arithmetic. Size a duct for the larger airflow. Glass peak is for zoned systems, and is in no total.';

export function RoomsTab({ result }: { result: CalculatedProject }): ReactElement {
  const navigation = useStackNavigation();
  const unitSystem = useUnitSystem();
  const { gutter } = useLayout();
  const { height } = useWindowDimensions();
  const { fontScale } = useTheme();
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
  const header = !isStacked && <FigureHeader title="Room" columns={columns} />;
  const sheet = explanation && (
    <LineItemSheet explanation={explanation} onDismiss={() => setExplanation(undefined)} />
  );

  const note = (
    <AppText variant="secondary" align="center" style={styles.note}>
      {TABLE_NOTE}
    </AppText>
  );

  if (isBlock) {
    return (
      <ScrollPage>
        <Card style={styles.table}>
          {header}
          {totalRow}
        </Card>
        <Notice
          tone="neutral"
          title="The rooms are summed"
          message="To see each room’s load and airflow, choose Room by room in Setup."
        >
          <Chip label="Go to Setup" onPress={() => navigation.navigate('Setup')} />
        </Notice>
        {sheet}
      </ScrollPage>
    );
  }

  if (!isStacked && rows.length * ROW_HEIGHT * fontScale + NON_ROW_HEIGHT <= height) {
    return (
      <ScrollPage contentStyle={styles.shortPage}>
        <Card style={styles.table}>
          {header}
          {rows.map((item) => (
            <Fragment key={item.id}>{renderRoom({ item })}</Fragment>
          ))}
          {totalRow}
        </Card>
        {note}
        {sheet}
      </ScrollPage>
    );
  }

  const marginBottom = Math.max(insets.bottom, spacing.md);
  return (
    <Card style={[styles.table, styles.fullHeight, { marginHorizontal: gutter, marginBottom }]}>
      {header}
      <FlashList
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={renderRoom}
        ListHeaderComponent={isStacked ? totalRow : undefined}
        ListFooterComponent={note}
        showsVerticalScrollIndicator={false}
      />
      {!isStacked && totalRow}
      {sheet}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingVertical: 0 },
  shortPage: { gap: 0 },
  fullHeight: { flex: 1, marginTop: spacing.md },
  note: { paddingVertical: spacing.md },
});
