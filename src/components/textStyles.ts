import { StyleSheet, type TextStyle } from 'react-native';

import { fontFamilies, getTextStyle, type FontWeight, type TextVariant } from '../theme/typography';

export interface TextAppearance {
  variant: TextVariant;
  fontScale: number;
  color: string;
  weight?: FontWeight;
  align?: TextStyle['textAlign'];
  isTabular: boolean;
}

const stylesByKey = new Map<string, TextStyle>();

/** A screen holds hundreds of texts in a few dozen appearances, so each style is built once. */
export function getAppearanceStyle(appearance: TextAppearance): TextStyle {
  const { variant, fontScale, color, weight, align, isTabular } = appearance;
  const key = `${variant} ${fontScale} ${color} ${weight} ${align} ${isTabular}`;
  const cachedStyle = stylesByKey.get(key);
  if (cachedStyle) return cachedStyle;

  const { text } = StyleSheet.create<{ text: TextStyle }>({
    text: {
      ...getTextStyle(variant, fontScale),
      color,
      textAlign: align,
      ...(weight && { fontFamily: fontFamilies[weight] }),
      ...(isTabular && { fontVariant: ['tabular-nums'] }),
    },
  });
  stylesByKey.set(key, text);
  return text;
}
