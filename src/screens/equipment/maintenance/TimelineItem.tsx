import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { spacing, TOUCH_TARGET_SIZE } from '../../../theme/metrics';
import { createStylesHook, useTheme } from '../../../theme/ThemeProvider';

const DOT_SIZE = 14;

interface TimelineItemProps extends PropsWithChildren {
  title: string;
  isLast: boolean;
  /** Present for a logged visit. Without it the item is the next service, with an orange dot. */
  control?: { label: string; onPress: () => void };
}

export function TimelineItem({
  title,
  isLast,
  control,
  children,
}: TimelineItemProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useTheme();
  // Centers the dot on the first line of the title, which is 20 points high at scale 1.
  const dotOffset = (20 * Math.max(1, fontScale) - DOT_SIZE) / 2;
  const content = (
    <>
      <View aria-hidden style={styles.rail}>
        <View style={[styles.dot, !control && styles.dueDot, { marginTop: dotOffset }]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <Column fills style={[styles.text, !isLast && styles.spacedText]}>
        <AppText variant="rowTitle">{title}</AppText>
        {children}
      </Column>
    </>
  );
  if (!control) {
    return (
      <View accessible style={styles.item}>
        {content}
      </View>
    );
  }
  return (
    <Touchable {...control} style={styles.item}>
      {content}
      <Icon name="chevron-right" size={20} color="secondaryText" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  item: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center', gap: spacing.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.title,
  },
  dueDot: { backgroundColor: colors.indicator },
  line: { flex: 1, width: 2, backgroundColor: colors.cardBorder },
  text: { gap: 2 },
  spacedText: { paddingBottom: spacing.lg },
}));
