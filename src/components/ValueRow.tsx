import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { AppText } from './AppText';
import { Row } from './Row';

interface ValueRowProps {
  label: string;
  value: string;
  badge?: ReactNode;
}

/** A read-only label with its value at the end of the line. */
export function ValueRow({ label, value, badge }: ValueRowProps): ReactElement {
  return (
    <Row accessible wraps style={styles.row}>
      <AppText variant="bodySmall" style={styles.label}>
        {label}
      </AppText>
      {badge}
      <AppText variant="bodySmall" weight="bold" align="right" style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.sm,
    rowGap: 2,
    alignContent: 'center',
  },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
