import type {ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {DarkThemeContext} from './theme';

/** Follows the system's color scheme. */
export function ThemeProvider({children}: {children: ReactNode}) {
  const isDarkTheme = useColorScheme() === 'dark';
  return <DarkThemeContext value={isDarkTheme}>{children}</DarkThemeContext>;
}
