import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Bar } from '../../components/charts/Bar';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';

interface ProgressMeterProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressMeter({ label, fraction }: ProgressMeterProps): ReactElement {
  const percent = Math.floor(100 * fraction);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap="sm"
    >
      <Row justify="space-between" gap="lg">
        <AppText variant="rowTitle" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="rowTitle" color="secondaryText" isTabular>
          {percent}%
        </AppText>
      </Row>
      <Row>
        <Bar fraction={fraction} color="indicator" />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
