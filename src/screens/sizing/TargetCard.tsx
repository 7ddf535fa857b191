import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column } from '../../components/Column';
import { Divider } from '../../components/Divider';
import { Icon, type IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import type { TargetRow } from '../../reports/sizing/targetText';
import type { ColorRole } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

interface TargetCardProps extends PropsWithChildren {
  title: string;
  subtitle: string;
  icon: IconName;
  color: ColorRole;
  rows: readonly TargetRow[];
  /** Replaces `subtitle` when there are no rows. */
  emptyMessage: string;
}

/** The acceptable capacities of one service. */
export function TargetCard({
  title,
  subtitle,
  icon,
  color,
  rows,
  emptyMessage,
  children,
}: TargetCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Icon name={icon} size={28} color={color} />
        <Column fills>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText variant="secondary">{rows.length > 0 ? subtitle : emptyMessage}</AppText>
        </Column>
      </Row>
      {rows.map(({ label, value, note }) => (
        <Column key={label} gap="sm">
          <Divider />
          <Column accessible role="group" aria-label={`${label}: ${value}. ${note}`}>
            <Row wraps justify="space-between" style={styles.figures}>
              <AppText variant="rowTitle" style={styles.text}>
                {label}
              </AppText>
              <AppText variant="rowTitle" weight="heavy" color={color} style={styles.text}>
                {value}
              </AppText>
            </Row>
            <AppText variant="secondary">{note}</AppText>
          </Column>
        </Column>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.md },
  figures: { rowGap: 0 },
  text: { flexShrink: 1 },
});
