import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Row } from '../Row';
import { useBackButton } from '../useBackButton';
import { KeypadKeys } from './KeypadKeys';
import { useKeypadStore } from './keypadStore';

/** The measurement keypad. It takes its own space under the screen, so it covers nothing. */
export function Keypad(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const target = useStore(useKeypadStore(), (state) => state.target);
  useBackButton(Keyboard.dismiss, target !== undefined);

  if (!target) return null;
  return (
    <View style={[styles.keypad, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      <View role="toolbar" aria-label="Keypad" style={styles.content}>
        <Row justify="space-between" style={styles.header}>
          <AppText variant="label" weight="bold" numberOfLines={1} maxScale={1.2}>
            {target.label}
          </AppText>
          <AppText variant="label" numberOfLines={1} maxScale={1.2} style={styles.reading}>
            {target.reading}
          </AppText>
        </Row>
        <KeypadKeys kind={target.kind} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  keypad: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
    backgroundColor: colors.keypad,
  },
  content: { width: '100%', maxWidth: 900 },
  header: { padding: spacing.sm },
  reading: { flexShrink: 1 },
}));
