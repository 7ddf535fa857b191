import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { gapStyles, type Gap } from './gapStyles';

interface ColumnProps extends ViewProps {
  gap?: Gap;
  /** Takes the remaining space of its parent. */
  fills?: boolean;
}

export function Column({ gap, fills = false, style, ...viewProps }: ColumnProps): ReactElement {
  return <View {...viewProps} style={[gap && gapStyles[gap], fills && styles.fills, style]} />;
}

const styles = StyleSheet.create({ fills: { flex: 1 } });
