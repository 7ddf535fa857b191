import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Column } from './Column';
import { Drawing, type DrawingName } from './Drawing';

interface EmptyStateProps extends PropsWithChildren {
  drawing: DrawingName;
  title: string;
  message: string;
}

/** Fills its parent with a drawing and one sentence. Its children are the buttons. */
export function EmptyState({ drawing, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <Drawing name={drawing} />
      <AppText variant="figure" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="secondaryText" align="center" style={styles.message}>
        {message}
      </AppText>
      {children ? (
        <Column gap="md" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  message: { maxWidth: 380 },
  actions: { minWidth: 220, maxWidth: '100%', marginTop: spacing.md },
});
