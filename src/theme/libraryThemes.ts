import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Colors } from './colors';
import { fontFamilies } from './typography';

// Each Inter file holds one weight, so any other `fontWeight` makes Android substitute its font.
const paperFonts = configureFonts({
  config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 },
});

export function createPaperTheme(colors: Colors, isDark: boolean): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: paperFonts,
    colors: {
      ...base.colors,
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
    ...DefaultTheme,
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
