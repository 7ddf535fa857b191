import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Row } from '../Row';

export interface FieldLabelProps {
  label: string;
  help?: string;
  /** Replaces `help`, and says how to fix the value. */
  error?: string;
  badge?: ReactNode;
}

interface FieldFrameProps extends FieldLabelProps, PropsWithChildren {
  /** Chips under the message. */
  suggestions?: ReactNode;
  ref?: Ref<View>;
}

/** The label above a control and the message below it. */
export function FieldFrame({
  label,
  help,
  error,
  badge,
  suggestions,
  children,
  ref,
}: FieldFrameProps): ReactElement {
  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      <Row wraps>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {badge}
      </Row>
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="label" color="destructive">
          {error}
        </AppText>
      ) : null}
      {help && !error ? <AppText variant="secondary">{help}</AppText> : null}
      {suggestions ? <Row wraps>{suggestions}</Row> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  label: { flexShrink: 1 },
});
