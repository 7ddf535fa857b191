import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LoadResult } from '../../calculation/calculateLoads';
import { createRoomBars } from '../../charts/roomBars';
import { AppText } from '../../components/AppText';
import { Bar } from '../../components/charts/Bar';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { figureColumns } from '../../reports/figureColumns';
import { createRoomsTable } from '../../reports/roomsTable';
import { useUnitSystem } from '../../store/AppContext';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { formatNumber } from '../../units/formatQuantity';
import { useIsWide } from './useContentWidth';

const MAX_BAR_COUNT = 12;
const VALUE_WIDTH = 54;

const series = [
  { load: 'heating', color: 'heatingGraphic' },
  { load: 'sensible', color: 'coolingGraphic' },
] as const;

interface RoomBarsCardProps {
  loads: LoadResult;
  onShowAllRooms: () => void;
}

/** The largest rooms. A wide page has a column for each load; a narrow one stacks the two bars. */
export function RoomBarsCard({ loads, onShowAllRooms }: RoomBarsCardProps): ReactElement {
  const isWide = useIsWide();
  const valueStyle = { minWidth: VALUE_WIDTH * useTheme().fontScale };
  const { rows, totals, airflowUnit } = createRoomsTable(loads, useUnitSystem());
  const bars = createRoomBars(rows, MAX_BAR_COUNT);
  const nameStyle = isWide && styles.name;
  const seriesStyle = isWide && styles.series;
  return (
    <RowGroup>
      <Row aria-hidden wraps={!isWide} gap="xl" style={styles.header}>
        <AppText variant="heading" style={nameStyle || styles.narrowTitle}>
          Room
        </AppText>
        {series.map(({ load }) => (
          <AppText key={load} variant="label" color={figureColumns[load].color} style={seriesStyle}>
            {`${figureColumns[load].label}, ${totals.unit}`}
          </AppText>
        ))}
        {isWide && (
          <AppText variant="label" color="secondaryText" align="right" style={valueStyle}>
            {airflowUnit}
          </AppText>
        )}
      </Row>
      {bars.map(({ room, fractions }) => {
        const heating = `${formatNumber(room.heating, 0)} ${totals.unit}`;
        const sensible = `${formatNumber(room.sensible, 0)} ${totals.unit}`;
        const airflow = formatNumber(room.coolingAirflow, 0);
        return (
          <View
            key={room.id}
            accessible
            role="group"
            aria-label={`${room.name}: heating ${heating}, sensible cooling ${sensible}, cooling airflow ${airflow} ${airflowUnit}`}
            style={[styles.row, isWide && styles.wideRow]}
          >
            <AppText variant="bodySmall" weight="bold" numberOfLines={2} style={nameStyle}>
              {room.name}
            </AppText>
            {series.map(({ load, color }) => (
              <Row key={load} style={seriesStyle}>
                <Bar fraction={fractions[load]} color={color} />
                <AppText
                  variant="bodySmall"
                  weight="bold"
                  align="right"
                  isTabular
                  style={valueStyle}
                >
                  {formatNumber(room[load], 0)}
                </AppText>
              </Row>
            ))}
            {isWide && (
              <AppText variant="bodySmall" weight="bold" align="right" isTabular style={valueStyle}>
                {airflow}
              </AppText>
            )}
          </View>
        );
      })}
      {rows.length > bars.length && (
        <ListRow
          title={`See all ${rows.length} rooms`}
          subtitle={`These are the ${bars.length} largest loads.`}
          onPress={onShowAllRooms}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { rowGap: spacing.xs, paddingVertical: spacing.md },
  narrowTitle: { width: '100%' },
  row: { paddingVertical: 10 },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  name: { flex: 1 },
  series: { flex: 1.9 },
});
