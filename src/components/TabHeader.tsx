import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/metrics';
import { useLayout } from '../theme/useLayout';
import { AppText } from './AppText';
import { Column } from './Column';
import { Row } from './Row';

/** The large title of a bottom tab. Its children are the actions. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();
  return (
    <Row
      wraps
      justify="space-between"
      style={[styles.header, { paddingTop: insets.top + gutter, paddingHorizontal: gutter }]}
    >
      <Column>
        <AppText aria-hidden variant="heading" color="action" maxScale={1.2} style={styles.brand}>
          Loadstead
        </AppText>
        <AppText variant="pageTitle" role="heading">
          {title}
        </AppText>
      </Column>
      <Row>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.lg },
  brand: { letterSpacing: 2 },
});
