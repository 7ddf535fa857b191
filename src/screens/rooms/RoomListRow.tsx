import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Column } from '../../components/Column';
import { Icon } from '../../components/Icon';
import { preventLineBreaks } from '../../components/preventLineBreaks';
import { Row } from '../../components/Row';
import { Touchable } from '../../components/Touchable';
import { useStackNavigation } from '../../components/useStackNavigation';
import { countOpenings, type Room } from '../../domain/room';
import type { RoomRow } from '../../reports/roomsTable';
import { useUnitSystem } from '../../store/AppContext';
import { spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useLayout } from '../../theme/useLayout';
import { getUnitLabel } from '../../units/conversions';
import { formatCount } from '../../units/formatCount';
import { formatQuantity } from '../../units/formatQuantity';
import type { UnitSystem } from '../../units/quantityKinds';
import { describeLoads, LoadPair } from './LoadPair';
import { RoomFigureCells } from './RoomFigureCells';
import { RoomThumbnail } from './RoomThumbnail';

interface RoomListRowProps {
  room: Room;
  loads: RoomRow | undefined;
}

/** A line can break between the parts, but not between a number and its noun. */
function describeRoom(room: Room, unitSystem: UnitSystem): string {
  const openingCount = countOpenings(room.surfaces.flatMap((surface) => surface.openings));
  return [
    formatQuantity(room.floorAreaFt2, 'area', unitSystem),
    room.surfaces.length > 0 ? formatCount(room.surfaces.length, 'surface') : 'no surfaces',
    ...(openingCount > 0 ? [formatCount(openingCount, 'opening')] : []),
  ]
    .map(preventLineBreaks)
    .join(' · ');
}

export function RoomListRow({ room, loads }: RoomListRowProps): ReactElement {
  const navigation = useStackNavigation();
  const unitSystem = useUnitSystem();
  const { isTablet } = useLayout();
  const { isLargeText } = useTheme();
  const description = describeRoom(room, unitSystem);
  const spokenLoads = loads
    ? `, ${describeLoads(loads, getUnitLabel('heatFlow', unitSystem))}`
    : '';
  const title = (
    <AppText variant="rowTitle" numberOfLines={2} style={styles.title}>
      {room.name}
    </AppText>
  );
  return (
    <Touchable
      label={`${room.name}, ${description}${spokenLoads}`}
      onPress={() => navigation.push('Room', { roomId: room.id })}
      style={styles.row}
    >
      {(isTablet || !isLargeText) && <RoomThumbnail layout={room.layout} />}
      <Column fills>
        {room.surfaces.some((surface) => surface.isAssumed) ? (
          <Row wraps style={styles.titleRow}>
            {title}
            <Badge label="Assumed" tone="warning" />
          </Row>
        ) : (
          title
        )}
        <AppText variant="secondary" maxScale={1.5}>
          {description}
        </AppText>
      </Column>
      {loads && (isTablet ? <RoomFigureCells loads={loads} /> : <LoadPair loads={loads} />)}
      {isTablet && <Icon name="chevron-right" color="secondaryText" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  titleRow: { rowGap: 0 },
  title: { flexShrink: 1 },
});
