import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../components/Column';
import { useSideColumn } from './useSideColumn';

interface SideBySideProps {
  main: ReactNode;
  side: ReactNode;
}

/** A main and a side column on a wide page. On a narrow one they stack. */
export function SideBySide({ main, side }: SideBySideProps): ReactElement {
  const { isSideBySide, sideWidth } = useSideColumn();
  return (
    <Column gap="lg" style={isSideBySide && styles.row}>
      <Column gap="lg" fills={isSideBySide}>
        {main}
      </Column>
      <Column gap="lg" style={isSideBySide && { width: sideWidth }}>
        {side}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
