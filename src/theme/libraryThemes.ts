import {
  DefaultTheme as defaultNavigationTheme,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {
  configureFonts,
  DefaultTheme as defaultPaperTheme,
  type MD3Theme,
} from 'react-native-paper';

import type { Colors } from './colors';
import { fontFamilies } from './typography';

// Each Inter file holds one weight, so any other `fontWeight` makes Android substitute its font.
const paperFonts = configureFonts({
  config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
});

export function createPaperTheme(colors: Colors, isDark: boolean): MD3Theme {
  return {
    ...defaultPaperTheme,
    dark: isDark,
    fonts: paperFonts,
    // A text input starts an animation of its floating label on each keystroke, even without one.
    animation: { scale: 0 },
    colors: {
      ...defaultPaperTheme.colors,
      primary: colors.action,
      onPrimary: colors.onAction,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.inset,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outline: colors.fieldBorder,
      outlineVariant: colors.cardBorder,
      error: colors.destructive,
      backdrop: colors.backdrop,
      inverseSurface: colors.panel,
      inverseOnSurface: colors.onPanel,
      inversePrimary: colors.onPanelHeating,
    },
  };
}

export function createNavigationTheme(colors: Colors, isDark: boolean): NavigationTheme {
  return {
    ...defaultNavigationTheme,
    dark: isDark,
    colors: {
      primary: colors.action,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.cardBorder,
      notification: colors.indicator,
    },
  };
}
