import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { darkColors, lightColors, type Colors } from './colors';
import { createPaperTheme } from './libraryThemes';
import { createLayout, LayoutContext } from './useLayout';

interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The system's text scale; 2 is 200%. */
  fontScale: number;
  /** Whether text is so large that decorative icons give it their width. */
  isLargeText: boolean;
}

const LARGE_FONT_SCALE = 1.4;

const ThemeContext = createContext<Theme>({
  colors: lightColors,
  isDark: false,
  fontScale: 1,
  isLargeText: false,
});

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const { width, fontScale } = useWindowDimensions();
  const colors = isDark ? darkColors : lightColors;
  const theme = useMemo(
    () => ({ colors, isDark, fontScale, isLargeText: fontScale >= LARGE_FONT_SCALE }),
    [colors, isDark, fontScale],
  );
  const insets = useSafeAreaInsets();
  const safeWidth = width - insets.left - insets.right;
  const layout = useMemo(() => createLayout(safeWidth), [safeWidth]);
  const paperTheme = useMemo(() => createPaperTheme(colors, isDark), [colors, isDark]);
  return (
    <ThemeContext value={theme}>
      <LayoutContext value={layout}>
        <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
      </LayoutContext>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet once per color scheme, and returns a hook that selects the current one. */
export function createStylesHook<T extends StyleSheet.NamedStyles<T>>(
  createStyles: (colors: Colors) => T,
): () => T {
  const lightStyles = StyleSheet.create(createStyles(lightColors));
  const darkStyles = StyleSheet.create(createStyles(darkColors));
  return function useStyles(): T {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
