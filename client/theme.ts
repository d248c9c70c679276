const SHARED_COLORS = {
  'price-tag': '#FFD84D',
  'on-price-tag': '#1D1716',
  breakfast: '#F0BB29',
  lunch: '#4FA34B',
  dinner: '#BD9B64',
  scrim: '#00000080',
};

const LIGHT_PALETTE = {
  ...SHARED_COLORS,
  background: '#F8EEEC',
  surface: '#FFFFFF',
  'surface-muted': '#F1E6E4',
  text: '#1D1716',
  'text-muted': '#5E5250',
  primary: '#BE2020',
  'on-primary': '#FFFFFF',
  'primary-container': '#FFDAD6',
  success: '#1E6B35',
  'success-container': '#DFF3E3',
  warning: '#7A4B00',
  'warning-container': '#FFF0CC',
  outline: '#DCCCC9',
};

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const DARK_PALETTE: Palette = {
  ...SHARED_COLORS,
  background: '#1C1515',
  surface: '#2B2222',
  'surface-muted': '#3A2F2E',
  text: '#F4ECEA',
  'text-muted': '#C4B5B2',
  primary: '#FF9A90',
  'on-primary': '#3A0806',
  'primary-container': '#55211F',
  success: '#8FD9A0',
  'success-container': '#17361F',
  warning: '#F5C869',
  'warning-container': '#3D2E0B',
  outline: '#544644',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export const FONT_FAMILIES = {
  normal: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
};

export const CARD_SHADOW = { boxShadow: '0 1px 2px rgba(60, 20, 15, 0.08)' };
export const FOOTER_SHADOW = { boxShadow: '0 -2px 10px rgba(60, 20, 15, 0.10)' };
