import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { ColorSchemeContext } from '../../hooks/use-theme';
import { PALETTES } from '../../theme';

export function useNavigationTheme(): Theme {
  const colorScheme = useContext(ColorSchemeContext);
  return useMemo(() => {
    const palette = PALETTES[colorScheme];
    return {
      dark: colorScheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: palette.primary,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette['surface-muted'],
        notification: palette.primary,
      },
    };
  }, [colorScheme]);
}
