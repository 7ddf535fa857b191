import type { TextStyle } from 'react-native';

export const fontFamilies = {
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;
export type FontWeight = keyof typeof fontFamilies;

interface TextToken {
  size: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing?: number;
  isUppercase?: boolean;
  /** The largest system text scale that applies. Large type grows less than body text. */
  maxScale?: number;
}

const MAX_FONT_SCALE = 2;

const textTokens = {
  pageTitle: { size: 28, lineHeight: 34, weight: 'heavy', letterSpacing: -0.6, maxScale: 1.4 },
  keyFigure: { size: 26, lineHeight: 32, weight: 'heavy', letterSpacing: -0.6, maxScale: 1.4 },
  figure: { size: 21, lineHeight: 26, weight: 'heavy', letterSpacing: -0.4, maxScale: 1.5 },
  title: { size: 18, lineHeight: 24, weight: 'heavy', letterSpacing: -0.3, maxScale: 1.8 },
  field: { size: 16, lineHeight: 22, weight: 'semibold' },
  rowTitle: { size: 15, lineHeight: 20, weight: 'bold', letterSpacing: -0.1 },
  body: { size: 15, lineHeight: 21, weight: 'medium' },
  bodySmall: { size: 14, lineHeight: 20, weight: 'medium' },
  label: { size: 13, lineHeight: 18, weight: 'semibold' },
  secondary: { size: 13, lineHeight: 18, weight: 'medium' },
  caption: { size: 12, lineHeight: 16, weight: 'bold' },
  heading: { size: 12, lineHeight: 16, weight: 'heavy', letterSpacing: 1.1, isUppercase: true },
} satisfies Record<string, TextToken>;
export type TextVariant = keyof typeof textTokens;

/** Returns the style of `variant` with the system's `fontScale` applied, up to its limit. */
export function getTextStyle(variant: TextVariant, fontScale: number): TextStyle {
  const token: TextToken = textTokens[variant];
  const scale = Math.max(1, Math.min(fontScale, token.maxScale ?? MAX_FONT_SCALE));
  return {
    fontFamily: fontFamilies[token.weight],
    fontSize: token.size * scale,
    lineHeight: token.lineHeight * scale,
    letterSpacing: token.letterSpacing ?? 0,
    textTransform: token.isUppercase ? 'uppercase' : 'none',
  };
}
