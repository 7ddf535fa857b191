import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { gapStyles, type Gap } from './gapStyles';

interface RowProps extends ViewProps {
  gap?: Gap;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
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
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wraps ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...viewProps} style={[rowStyle, gapStyles[gap], style]} />;
}
