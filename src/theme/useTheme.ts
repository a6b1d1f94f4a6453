import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { type Theme, themes } from './tokens';

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useSystemTheme(): Theme {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}

/** Builds a style sheet for each theme once, and returns the hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create<Styles>(defineStyles(themes.light));
  const darkStyles = StyleSheet.create<Styles>(defineStyles(themes.dark));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
