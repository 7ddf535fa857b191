import type { ReactElement, ReactNode, RefObject } from 'react';
import { View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { radii, spacing, TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { createStylesHook, useTheme } from '../../theme/ThemeProvider';
import { getTextStyle } from '../../theme/typography';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';

const MAX_INPUT_SCALE = 1.6;
const MAX_UNIT_SCALE = 1.3;
const INPUT_PADDING = 14;
const UNIT_CHARACTER_WIDTH = 7.5;

export interface InputBoxProps extends Omit<TextInputProps, 'label' | 'error' | 'ref' | 'theme'> {
  label: string;
  hasError?: boolean;
  icon?: IconName;
  unit?: string;
  /** One icon button at the end of the box. */
  action?: ReactNode;
  inputRef?: RefObject<NativeTextInput | null>;
}

/** The outlined box of every text input. */
export function InputBox({
  label,
  hasError = false,
  icon,
  unit = '',
  action,
  inputRef,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const { colors, fontScale } = useTheme();
  const scale = Math.min(fontScale, MAX_INPUT_SCALE);
  const { fontFamily, fontSize } = getTextStyle(inputProps.value ? 'field' : 'body', scale);
  const height = TOUCH_TARGET_SIZE * Math.max(1, scale * 0.75);
  const unitWidth = unit.length * UNIT_CHARACTER_WIDTH * Math.min(fontScale, MAX_UNIT_SCALE);
  return (
    <View>
      <TextInput
        {...inputProps}
        ref={inputRef}
        mode="outlined"
        aria-label={label}
        aria-invalid={hasError}
        error={hasError}
        allowFontScaling={false}
        activeOutlineColor={colors.title}
        cursorColor={colors.indicator}
        selectionColor={colors.selection}
        outlineStyle={styles.outline}
        style={[styles.input, { fontSize }, !inputProps.multiline && { height }]}
        contentStyle={[
          inputProps.multiline && styles.multiline,
          {
            fontFamily,
            paddingLeft: icon ? TOUCH_TARGET_SIZE - spacing.xs : INPUT_PADDING,
            paddingRight: action ? TOUCH_TARGET_SIZE : INPUT_PADDING + unitWidth,
          },
        ]}
      />
      {icon && (
        <View style={[styles.adornment, styles.icon]}>
          <Icon name={icon} color="secondaryText" />
        </View>
      )}
      {unit ? (
        <View aria-hidden style={[styles.adornment, styles.unit]}>
          <AppText variant="secondary" maxScale={MAX_UNIT_SCALE}>
            {unit}
          </AppText>
        </View>
      ) : null}
      {action ? <View style={[styles.adornment, styles.action]}>{action}</View> : null}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: { backgroundColor: colors.card },
  outline: { borderRadius: radii.card },
  multiline: { minHeight: 88, paddingTop: spacing.md, paddingBottom: spacing.md },
  adornment: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  icon: { left: spacing.md, pointerEvents: 'none' },
  unit: { right: spacing.md, pointerEvents: 'none' },
  action: { right: 0 },
}));
