import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Bar } from '../../components/charts/Bar';
import { Column } from '../../components/Column';
import { Row } from '../../components/Row';
import { describeComparison, type LoadComparison } from '../../reports/sizing/improvementText';

/** One load today and after the improvements, as two bars. */
export function LoadChange({ comparison }: { comparison: LoadComparison }): ReactElement {
  const { service, label, before, after, change, barFractions } = comparison;
  const isLower = barFractions.after < barFractions.before;
  return (
    <Column
      accessible
      role="group"
      aria-label={`Together. ${describeComparison(comparison)}. ${change}`}
      gap="xs"
    >
      <Row wraps justify="space-between">
        <AppText variant="rowTitle">{label}</AppText>
        <Badge label={change} tone={isLower ? 'success' : 'neutral'} />
      </Row>
      <Row wraps justify="space-between" style={styles.figure}>
        <AppText variant="secondary">Today</AppText>
        <AppText variant="secondary">{before}</AppText>
      </Row>
      <Row>
        <Bar fraction={barFractions.before} color="controlBorder" />
      </Row>
      <Row wraps justify="space-between" align="baseline" style={styles.figure}>
        <AppText variant="secondary">After</AppText>
        <AppText variant="title" color={`${service}Text`}>
          {after}
        </AppText>
      </Row>
      <Row>
        <Bar fraction={barFractions.after} color={`${service}Graphic`} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ figure: { rowGap: 0 } });
