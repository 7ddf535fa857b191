import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { formatCalendarMonth, type CalendarDate } from '../../../domain/calendarDate';
import {
  formatEquipmentCaption,
  formatEquipmentName,
  joinDetails,
} from '../../../domain/equipment';
import { createNextService, formatDueBadge } from '../../../domain/serviceStatus';
import { dueStateTones } from '../../../reports/equipmentDueTones';
import type { EquipmentSummary } from '../../../storage/equipment/equipmentSummaries';
import { spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { equipmentTypeIcons } from './equipmentTypeIcons';

interface EquipmentCardProps {
  unit: EquipmentSummary;
  today: CalendarDate;
  isSelected: boolean;
  onOpen: (equipmentId: string) => void;
}

export function EquipmentCard({
  unit,
  today,
  isSelected,
  onOpen,
}: EquipmentCardProps): ReactElement {
  const { isLargeText } = useTheme();
  const name = formatEquipmentName(unit);
  const overline = formatEquipmentCaption(unit, unit.site ?? unit.projectName);
  const lastService = unit.lastServiceDate
    ? `Serviced ${formatCalendarMonth(unit.lastServiceDate)}`
    : 'No service logged';
  const nextService = unit.nextDue ? createNextService(unit.nextDue, today) : undefined;
  const badge =
    nextService && nextService.state !== 'scheduled'
      ? { label: formatDueBadge(nextService), tone: dueStateTones[nextService.state] }
      : undefined;
  return (
    <Touchable
      label={`Open ${joinDetails([name, overline, unit.location, lastService, badge?.label])}`}
      aria-selected={isSelected}
      onPress={() => onOpen(unit.id)}
      style={styles.control}
    >
      <Card variant={isSelected ? 'selected' : 'outlined'} style={styles.card}>
        {!isLargeText && <IconTile icon={equipmentTypeIcons[unit.type]} size={50} />}
        <Column fills style={styles.text}>
          <Row wraps={isLargeText} justify="space-between" style={styles.overline}>
            <AppText variant="secondary" numberOfLines={1} style={styles.truncated}>
              {overline}
            </AppText>
            {badge && <Badge {...badge} />}
          </Row>
          <AppText variant="field" weight="heavy" color="title" numberOfLines={2}>
            {name}
          </AppText>
          <Row style={[styles.details, isLargeText && styles.stackedDetails]}>
            {unit.location !== '' && (
              <AppText variant="secondary" numberOfLines={1} style={styles.truncated}>
                {unit.location}
              </AppText>
            )}
            <AppText variant="secondary" style={styles.whole}>
              {unit.location && !isLargeText ? ` · ${lastService}` : lastService}
            </AppText>
          </Row>
        </Column>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { flexGrow: 1 },
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
  text: { gap: 2 },
  truncated: { flexShrink: 1 },
  whole: { flexShrink: 0 },
  // The height of a badge, so that cards with and without one match.
  overline: { minHeight: 22 },
  details: { gap: 0 },
  stackedDetails: { flexDirection: 'column', alignItems: 'stretch' },
});
