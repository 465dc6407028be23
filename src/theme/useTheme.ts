import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { lightTheme, type Theme } from './tokens';

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Gives a hook for styles that depend on the theme. Each theme's are built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built: Partial<Record<Theme['scheme'], Styles>> = {};
  const stylesFor = (theme: Theme) => (built[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles() {
    return stylesFor(useTheme());
  };
}
