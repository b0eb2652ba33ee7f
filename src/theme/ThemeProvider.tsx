import {createContext, useContext, type PropsWithChildren, type ReactElement} from 'react';
import {useColorScheme} from 'react-native';
import {THEMES, type Theme} from './colors';

const ThemeContext = createContext(THEMES.light);

/** Follows the app's colour scheme, which `Appearance.setColorScheme` overrides. */
export function ThemeProvider({children}: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
