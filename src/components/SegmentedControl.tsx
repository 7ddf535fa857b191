import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { BORDER_WIDTH, radii, spacing } from '../theme/metrics';
import { createStylesHook } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import type { Choice } from './choices';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Announces the segments as tabs that switch the content below. */
  isTabList?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
  isTabList = false,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, style]}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            label={choice.label}
            role={isTabList ? 'tab' : 'radio'}
            {...(isTabList ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            hitSlop={{ top: 5, bottom: 5 }}
            onPress={() => onChange(choice.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="bodySmall"
              weight="bold"
              align="center"
              maxScale={choices.length > 3 ? 1.2 : 1.5}
              color={isSelected ? 'onPanel' : 'secondaryText'}
            >
              {choice.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    minHeight: 39,
    minWidth: 48,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.inset,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.panel, borderColor: colors.panelBorder },
}));
