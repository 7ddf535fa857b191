import { createContext, use, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { darkColors, lightColors, type Colors } from './colors';
import { createPaperTheme } from './libraryThemes';

interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The system's text scale; 2 is 200%. */
  fontScale: number;
}

const ThemeContext = createContext<Theme>({ colors: lightColors, isDark: false, fontScale: 1 });

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const { fontScale } = useWindowDimensions();
  const colors = isDark ? darkColors : lightColors;
  const theme = useMemo(() => ({ colors, isDark, fontScale }), [colors, isDark, fontScale]);
  const paperTheme = useMemo(() => createPaperTheme(colors, isDark), [colors, isDark]);
  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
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
