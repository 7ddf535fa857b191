import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import type { Gap } from './gapStyles';
import { Row } from './Row';

interface GridProps extends PropsWithChildren {
  /** A child wraps to the next line below this width, which grows with the system text scale. */
  minItemWidth?: number;
  gap?: Gap;
}

/** Lays out fields, tiles or cards side by side in equal widths, and wraps them when narrow. */
export function Grid({ minItemWidth = 130, gap = 'md', children }: GridProps): ReactElement {
  const { fontScale } = useTheme();
  const itemStyle: ViewStyle = { flexGrow: 1, flexShrink: 1, flexBasis: minItemWidth * fontScale };
  return (
    <Row wraps gap={gap} align="stretch">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={itemStyle}>
            {child}
          </View>
        ))}
    </Row>
  );
}
