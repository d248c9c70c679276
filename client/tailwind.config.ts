import path from 'node:path';
import type { Config } from 'tailwindcss';
import { FONT_FAMILIES, PALETTES } from './theme';

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map((token) => [token, `var(--color-${token})`]),
);

export default {
  content: [path.join(__dirname, '{app,components}/**/*.{ts,tsx}')],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- The preset has no typings.
  presets: [require('nativewind/preset')],
  // No class uses `dark:`; ThemeScope switches the variables. The `class` strategy keeps NativeWind
  // from tracking the system scheme on its own.
  darkMode: 'class',
  // Each Roboto weight is a font family, so `font-bold` selects a family and not a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: FONT_FAMILIES,
    fontSize: {
      xs: ['12px', '16px'],
      sm: ['14px', '20px'],
      base: ['16px', '22px'],
      lg: ['18px', '24px'],
      xl: ['22px', '28px'],
      '2xl': ['26px', '32px'],
      '3xl': ['32px', '38px'],
    },
  },
} satisfies Config;
