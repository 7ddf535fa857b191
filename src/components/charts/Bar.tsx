import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorRole } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/ThemeProvider';

interface BarProps {
  /** From 0 to 1. */
  fraction: number;
  color: ColorRole;
}

/** A decorative bar that fills the free width of a row. The figure beside it carries the value. */
export function Bar({ fraction, color }: BarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.fill, { width: `${100 * fraction}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.divider },
  fill: { height: 8, borderRadius: radii.pill },
}));
