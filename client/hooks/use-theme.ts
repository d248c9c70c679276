import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferencesStore } from '../stores/preferences-store';
import { PALETTES, type ColorScheme, type Palette } from '../theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Resolves the theme preference against the system setting. Components use `useColors`. */
export function usePreferredColorScheme(): ColorScheme {
  const preference = usePreferencesStore((state) => state.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return preference === 'system' ? systemScheme : preference;
}

/** Returns the colour values, for props that take no class name. */
export function useColors(): Palette {
  return PALETTES[useContext(ColorSchemeContext)];
}
