import type { ReactElement, Ref } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import type { ColorRole } from '../theme/colors';
import { BORDER_WIDTH, radii, spacing, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const variantColors = {
  primary: { fill: 'action', border: 'action', text: 'onAction' },
  navy: { fill: 'panel', border: 'panelBorder', text: 'onPanel' },
  outline: { fill: 'card', border: 'controlBorder', text: 'title' },
  destructive: { fill: 'destructive', border: 'destructive', text: 'onDestructive' },
  destructiveOutline: { fill: 'card', border: 'controlBorder', text: 'destructive' },
} satisfies Record<string, Record<'fill' | 'border' | 'text', ColorRole>>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `primary` is the one main action of a screen. */
  variant?: keyof typeof variantColors;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Button({
  label,
  onPress,
  variant = 'outline',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
  ref,
}: ButtonProps): ReactElement {
  const { colors, isLargeText } = useTheme();
  const { fill, border, text } = variantColors[variant];
  return (
    <Touchable
      ref={ref}
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[text]} />}
      {icon && !isBusy && !isLargeText && <Icon name={icon} size={20} color={text} />}
      <AppText variant="rowTitle" color={text} align="center" maxScale={1.6} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
  },
  label: { flexShrink: 1 },
});
