import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { describeComparison, type Comparison } from '../../reports/sizing/improvementText';

/** A figure before and after on one line, or once when it does not change. */
export function ComparisonRow({ comparison }: { comparison: Comparison }): ReactElement {
  const { label, before, after } = comparison;
  return (
    <Row
      accessible
      role="group"
      aria-label={describeComparison(comparison)}
      wraps
      justify="space-between"
      style={styles.row}
    >
      <AppText variant="secondary" color="text">
        {label}
      </AppText>
      <Row wraps gap="xs" style={styles.figures}>
        <AppText variant="secondary">{before === after ? 'Stays at' : before}</AppText>
        {before !== after && <Icon name="arrow-right" size={14} color="secondaryText" />}
        <AppText variant="label" weight="bold">
          {after}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 }, figures: { flexShrink: 1, rowGap: 0 } });
