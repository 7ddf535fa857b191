import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import type { FieldGroup } from '../../components/fields/FieldGroup';
import { ScrollPage } from '../../components/ScrollPage';
import { spacing } from '../../theme/metrics';
import { useLayout } from '../../theme/useLayout';

interface ColumnPairProps {
  left: ReactNode;
  right: ReactNode;
  /** The group of the left column's fields. */
  fields?: FieldGroup;
  /** A change scrolls the right column back to its top. */
  rightKey?: number;
}

/** Two cards of the full height, which scroll separately. */
export function ColumnPair({ left, right, fields, rightKey }: ColumnPairProps): ReactElement {
  const { gutter, isSplit } = useLayout();
  return (
    <View style={[styles.pair, { marginLeft: isSplit ? spacing.lg : gutter, marginRight: gutter }]}>
      <Card style={styles.card}>
        <ScrollPage fields={fields} contentStyle={styles.content}>
          {left}
        </ScrollPage>
      </Card>
      <Card style={styles.card}>
        <ScrollPage key={rightKey} contentStyle={styles.content}>
          {right}
        </ScrollPage>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flex: 1, flexDirection: 'row', gap: spacing.lg, marginTop: spacing.md },
  card: { flex: 1, padding: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
