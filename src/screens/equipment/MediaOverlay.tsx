import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { useBackButton } from '../../components/useBackButton';
import { spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';

const MAX_CONTROLS_WIDTH = 480;

interface MediaOverlayProps extends PropsWithChildren {
  title: string;
  /** Stands over the bottom of the children, within reach of the thumb. */
  controls: ReactNode;
  onDismiss: () => void;
}

/** Covers the app with a camera preview or a photo, open while it is mounted. */
export function MediaOverlay({
  title,
  controls,
  onDismiss,
  children,
}: MediaOverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useBackButton(onDismiss);
  return (
    <Portal>
      <View
        role="dialog"
        aria-label={title}
        accessibilityViewIsModal
        onAccessibilityEscape={onDismiss}
        style={styles.overlay}
      >
        <StatusBar style="light" />
        <View style={StyleSheet.absoluteFill}>{children}</View>
        <Row style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
          <AppText
            variant="title"
            role="heading"
            color="onPanel"
            maxScale={1.3}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton icon="close" label="Close" color="onPanel" onPress={onDismiss} />
        </Row>
        <View style={[styles.controls, { marginBottom: insets.bottom + spacing.lg }]}>
          {controls}
        </View>
      </View>
    </Portal>
  );
}

const useStyles = createStylesHook((colors) => ({
  overlay: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: colors.media,
  },
  header: { padding: spacing.sm, paddingLeft: 20, backgroundColor: colors.mediaScrim },
  title: { flex: 1 },
  controls: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTROLS_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
}));
