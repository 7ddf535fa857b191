import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, radii, spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { useLayout } from '../theme/useLayout';
import { AppText } from './AppText';
import { Column } from './Column';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { ScrollPage } from './ScrollPage';
import { useBackButton } from './useBackButton';

const TABLET_SHEET_WIDTH = 560;
const fadeIn = FadeIn.duration(160);

interface SheetProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  onDismiss: () => void;
  /** Takes the full height and leaves scrolling to the children, for a searchable list. */
  fillsHeight?: boolean;
  footer?: ReactNode;
}

/**
 * A bottom sheet on a phone and a centered panel on a tablet, open while it is mounted.
 *
 * The children render in a portal, one commit later and outside the screen's navigation context.
 * Keep the state of a text input inside the children, and pass navigation in as callbacks.
 */
export function Sheet({
  title,
  subtitle,
  onDismiss,
  fillsHeight = false,
  footer,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isTablet } = useLayout();

  useBackButton(onDismiss);

  return (
    <Portal>
      <Animated.View
        entering={fadeIn}
        accessibilityViewIsModal
        onAccessibilityEscape={onDismiss}
        style={[
          styles.overlay,
          isTablet && styles.tabletOverlay,
          { paddingTop: insets.top + spacing.xl },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <View
          role="dialog"
          aria-label={title}
          style={[
            styles.sheet,
            isTablet ? styles.tabletSheet : { paddingBottom: insets.bottom },
            fillsHeight && styles.fullHeight,
          ]}
        >
          <Row style={styles.header}>
            <Column fills>
              <AppText variant="title" role="heading" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle ? (
                <AppText variant="secondary" numberOfLines={2}>
                  {subtitle}
                </AppText>
              ) : null}
            </Column>
            <IconButton icon="close" label="Close" onPress={onDismiss} />
          </Row>
          {fillsHeight ? (
            <View style={styles.body}>{children}</View>
          ) : (
            <ScrollPage style={styles.scroller} contentStyle={styles.scrollContent}>
              {children}
            </ScrollPage>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  tabletOverlay: { justifyContent: 'center', alignItems: 'center', padding: spacing.xl },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  tabletSheet: {
    width: TABLET_SHEET_WIDTH,
    maxWidth: '100%',
    borderRadius: radii.sheet,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.cardBorder,
  },
  fullHeight: { flexGrow: 1, maxHeight: 860 },
  header: { paddingLeft: 20, paddingRight: spacing.sm, paddingVertical: spacing.md },
  body: { flex: 1, gap: spacing.md, paddingHorizontal: 20 },
  scroller: { flexGrow: 0, flexShrink: 1, flexBasis: 'auto' },
  scrollContent: { gap: spacing.lg, paddingHorizontal: 20, paddingTop: 0, paddingBottom: 20 },
  footer: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: 20, paddingBottom: 20 },
}));
