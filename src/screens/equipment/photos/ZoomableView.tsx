import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 6;

interface ZoomableViewProps extends PropsWithChildren {
  /** Each new value animates to that scale, for a visible alternative to pinching. */
  targetScale: number;
}

/** Fills the window with children that pinch to zoom and drag to pan. */
export function ZoomableView({ targetScale, children }: ZoomableViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(targetScale);
  // The pan offsets are fractions of the hidden margin, -1 to 1, so they hold at every scale.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => scale.set(withTiming(targetScale)), [scale, targetScale]);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const marginRatio = (scale.get() - 1) / 2;
    if (marginRatio === 0) return;
    offsetX.set(clamp(offsetX.get() + changeX / (marginRatio * width), -1, 1));
    offsetY.set(clamp(offsetY.get() + changeY / (marginRatio * height), -1, 1));
  });
  const zoomStyle = useAnimatedStyle(() => {
    const marginRatio = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: offsetX.get() * marginRatio * width },
        { translateY: offsetY.get() * marginRatio * height },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
