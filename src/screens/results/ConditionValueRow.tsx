import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Column } from '../../components/Column';
import { ValueRow } from '../../components/ValueRow';
import type { ConditionRow } from '../../reports/designConditionRows';
import { spacing } from '../../theme/metrics';

export function ConditionValueRow({
  label,
  value,
  note,
  isUserEntered,
}: ConditionRow): ReactElement {
  return (
    <Column>
      <ValueRow {...{ label, value }} />
      {note ? (
        <AppText
          variant="secondary"
          tone={isUserEntered ? 'info' : undefined}
          weight={isUserEntered ? 'bold' : undefined}
          style={styles.note}
        >
          {note}
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ note: { marginTop: -spacing.sm, marginBottom: spacing.md } });
