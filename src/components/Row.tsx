import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { gapStyles, type Gap } from './gapStyles';

interface RowProps extends ViewProps {
  gap?: Gap;
  align?: keyof typeof alignStyles;
  justify?: keyof typeof justifyStyles;
  wraps?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wraps = false,
  style,
  ...viewProps
}: RowProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        wraps ? styles.wrappingRow : styles.row,
        alignStyles[align],
        justify && justifyStyles[justify],
        gapStyles[gap],
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap' },
});

const alignStyles = StyleSheet.create({
  center: { alignItems: 'center' },
  baseline: { alignItems: 'baseline' },
  stretch: { alignItems: 'stretch' },
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
});

const justifyStyles = StyleSheet.create({
  center: { justifyContent: 'center' },
  'space-between': { justifyContent: 'space-between' },
  'flex-start': { justifyContent: 'flex-start' },
  'flex-end': { justifyContent: 'flex-end' },
});
