import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { IconButton } from '../../components/IconButton';
import { useStackNavigation } from '../../components/useStackNavigation';
import { findRecord } from '../../domain/records';
import type { Room } from '../../domain/room';
import { useUnitSystem } from '../../store/AppContext';
import { useProject } from '../../store/OpenProjectContext';
import { radii, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useLayout } from '../../theme/useLayout';
import { getUnitLabel } from '../../units/conversions';
import { formatNumber } from '../../units/formatQuantity';
import { roomFigures } from './roomFigures';
import { useHasTwoColumns } from './useHasTwoColumns';
import { useRoomsTable } from './useRoomsTable';

/** The room's loads and airflow, as the Rooms tab of Results shows them. */
export function RoomFooter({ room }: { room: Room }): ReactElement {
  const navigation = useStackNavigation();
  const { colors } = useTheme();
  const isRoomByRoom = useProject((project) => project.mode === 'room');
  const insets = useSafeAreaInsets();
  const unitSystem = useUnitSystem();
  const { gutter, isSplit } = useLayout();
  const isWide = useHasTwoColumns();
  const row = findRecord(useRoomsTable()?.rows ?? [], room.id);
  const margins = {
    marginLeft: isSplit ? spacing.lg : gutter,
    marginRight: gutter,
    marginBottom: Math.max(insets.bottom, spacing.md),
  };
  return (
    <Card style={[styles.footer, isWide && styles.wideFooter, margins]}>
      {isWide && (
        <AppText variant="heading" numberOfLines={1} style={styles.name}>
          {room.name}
        </AppText>
      )}
      {roomFigures.map(({ label, field, kind, color }) => {
        const number = row ? formatNumber(row[field], 0) : '–';
        const unit = getUnitLabel(kind, unitSystem);
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`Room ${label.toLowerCase()}: ${row ? `${number} ${unit}` : 'none yet'}`}
            style={isWide ? styles.inline : styles.stacked}
          >
            <AppText
              variant={isWide ? 'secondary' : 'caption'}
              weight="medium"
              color="secondaryText"
              maxScale={isWide ? 1.2 : 1}
            >
              {isWide ? label : `${label}, ${unit}`}
            </AppText>
            {isWide ? (
              <Figure {...{ number, unit, color }} />
            ) : (
              <AppText variant="title" color={color} maxScale={1.2} isTabular>
                {number}
              </AppText>
            )}
          </View>
        );
      })}
      {isRoomByRoom && !isSplit && (
        <IconButton
          icon="plus"
          label="Add room"
          color="onAction"
          onPress={() => navigation.replace('NewRoom', {})}
          style={[styles.addButton, { backgroundColor: colors.action }]}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginTop: spacing.sm,
    paddingHorizontal: 0,
    paddingVertical: 6,
  },
  wideFooter: {
    gap: spacing.xl,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  addButton: { marginRight: 6, borderRadius: radii.inset },
  name: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  stacked: { flex: 1, alignItems: 'center' },
});
