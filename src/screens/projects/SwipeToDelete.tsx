import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';

/** The movement that tells a swipe from a tap or a scroll. */
const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 88;
const MAX_DISTANCE = 128;

interface SwipeToDeleteProps extends PropsWithChildren {
  /** Identifies the gesture in tests. */
  gestureId: string;
  /** Called when a swipe to the left ends far enough. The card slides back either way. */
  onDelete: () => void;
  /** True from the start of a swipe until the card is back in place. */
  isSwiping: boolean;
  onSwipingChange: (isSwiping: boolean) => void;
}

export function SwipeToDelete({
  gestureId,
  onDelete,
  isSwiping,
  onSwipingChange,
  children,
}: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const swipe = Gesture.Pan()
    .withTestId(gestureId)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      scheduleOnRN(onSwipingChange, true);
    })
    .onUpdate(({ translationX }) => {
      offset.set(Math.min(0, Math.max(-MAX_DISTANCE, translationX)));
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX <= -DELETE_DISTANCE) scheduleOnRN(onDelete);
      offset.set(
        withTiming(0, undefined, (isFinished) => {
          if (isFinished) scheduleOnRN(onSwipingChange, false);
        }),
      );
    });
  const cardStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    // A flattened view is created when it starts to clip, and the card's move into it would cancel
    // the active gesture.
    <View collapsable={false} style={[styles.container, isSwiping && styles.clipped]}>
      {isSwiping && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.action]}>
          <View style={styles.actionLabel}>
            <Icon name="trash-can-outline" size={26} color="onDestructive" />
            <AppText variant="label" color="onDestructive" maxScale={1.3}>
              Delete
            </AppText>
          </View>
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.container, cardStyle]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flexGrow: 1 },
  // Keeps the card from sliding over the column beside it.
  clipped: { overflow: 'hidden', borderRadius: radii.card },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.destructive,
  },
  actionLabel: { width: DELETE_DISTANCE, alignItems: 'center', gap: spacing.xs },
}));
