import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../theme/ThemeProvider';

const CORNERS_PATH =
  'M3 44V19A16 16 0 0 1 19 3h25M256 3h25a16 16 0 0 1 16 16v25' +
  'M297 136v25a16 16 0 0 1-16 16h-25M44 177H19a16 16 0 0 1-16-16v-25';

/** Four corners over the middle of the camera preview. */
export function FramingGuide({ isAccepted }: { isAccepted: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.guide]}>
      <Svg width={300} height={180}>
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={isAccepted ? colors.indicator : colors.onPanel}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
