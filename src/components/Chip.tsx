import type { ReactElement } from 'react';

import { BORDER_WIDTH, radii, spacing, TOUCH_TARGET_SIZE } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 40;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip one choice of a group. Absent for a chip that performs an action. */
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Replaces `label` for screen readers where the visible text depends on its surroundings. */
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  trailingIcon,
  spokenLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPanel' : 'title';
  return (
    <Touchable
      label={spokenLabel ?? label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      hitSlop={(TOUCH_TARGET_SIZE - CHIP_HEIGHT) / 2}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" weight="bold" color={color} numberOfLines={2} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: CHIP_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.panel, borderColor: colors.panelBorder },
  label: { flexShrink: 1 },
}));
