import {createContext, use} from 'react';
import {StyleSheet} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS, type ThemeColors} from './colors';

/** One value for the whole app, so that every component switches together. */
export const DarkThemeContext = createContext(false);

export function useIsDarkTheme(): boolean {
  return use(DarkThemeContext);
}

export function useThemeColors(): ThemeColors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds one style sheet per theme and returns a hook that selects it. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: ThemeColors) => T,
): () => T {
  const lightStyles = StyleSheet.create<T>(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create<T>(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}

export function getFloatingShadow(colors: ThemeColors) {
  return {boxShadow: `0 2px 10px ${colors.shadow}`};
}
