import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorRole, Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import type { FontWeight, TextVariant } from '../theme/typography';
import { getAppearanceStyle } from './textStyles';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** Replaces `color` with the text color of a tone. */
  tone?: Tone;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  /** Gives digits equal widths, for figures that stand in a column or change in view. */
  isTabular?: boolean;
  /** Limits the system text scale where the space is fixed, as in a tab bar or a table. */
  maxScale?: number;
}

const defaultColors: Partial<Record<TextVariant, ColorRole>> = {
  pageTitle: 'title',
  keyFigure: 'title',
  figure: 'title',
  title: 'title',
  heading: 'title',
  secondary: 'secondaryText',
};

export function AppText({
  variant = 'body',
  color,
  tone,
  weight,
  align,
  isTabular = false,
  maxScale = Infinity,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const textStyle = getAppearanceStyle({
    variant,
    fontScale: Math.min(fontScale, maxScale),
    color: tone ? colors.tones[tone].text : colors[color ?? defaultColors[variant] ?? 'text'],
    weight,
    align,
    isTabular,
  });
  return <Text {...textProps} allowFontScaling={false} style={[textStyle, style]} />;
}
