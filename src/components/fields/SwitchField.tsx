import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStylesHook } from '../../theme/ThemeProvider';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { Touchable } from '../Touchable';

interface SwitchFieldProps {
  label: string;
  help?: string;
  value: boolean | undefined;
  onChange: (value: boolean) => void;
}

/** A yes-or-no input whose whole row is the touch target. */
export function SwitchField({
  label,
  help,
  value = false,
  onChange,
}: SwitchFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      accessibilityHint={help}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column fills>
        <AppText variant="rowTitle">{label}</AppText>
        {help ? <AppText variant="secondary">{help}</AppText> : null}
      </Column>
      <View style={[styles.track, value && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  track: { width: 50, padding: 3, borderRadius: radii.pill, backgroundColor: colors.fieldBorder },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.indicator },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.onPanel },
}));
