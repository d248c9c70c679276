import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import { vars } from 'nativewind';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { ColorSchemeContext, usePreferredColorScheme } from '../../hooks/use-theme';
import { PALETTES } from '../../theme';

const COLOR_VARIABLES = mapValues(PALETTES, (palette) =>
  vars(mapKeys(palette, (_color, token) => `--color-${token}`)),
);

/** Defines the colour variables. A modal is a separate view tree and needs a scope of its own. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  const colorScheme = usePreferredColorScheme();
  return (
    <ColorSchemeContext value={colorScheme}>
      <View className="flex-1" style={COLOR_VARIABLES[colorScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
