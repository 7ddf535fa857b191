import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Row } from '../Row';
import { Swatch } from './Swatch';

interface LegendItemProps {
  color: string;
  label: string;
  value: string;
}

export function LegendItem({ color, label, value }: LegendItemProps): ReactElement {
  return (
    <Row accessible role="group" aria-label={`${label}: ${value}`} justify="space-between">
      <Row style={styles.shrinks}>
        <Swatch color={color} />
        <AppText variant="secondary" color="text" style={styles.shrinks}>
          {label}
        </AppText>
      </Row>
      <AppText variant="label" weight="bold" isTabular style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinks: { flexShrink: 1 }, value: { flexShrink: 0 } });
