import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Column } from './Column';
import { Row } from './Row';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A badge or chip at the end of the heading. */
  accessory?: ReactNode;
}

/** Small tracked capitals over a group. */
export function Section({ title, accessory, children }: SectionProps): ReactElement {
  return (
    <Column gap="md">
      <Row wraps justify="space-between">
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
