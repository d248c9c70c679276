import type { ReactElement } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { twMerge } from 'tailwind-merge';

const VARIANT_CLASSES = {
  display: 'font-bold text-3xl text-text',
  title: 'font-bold text-2xl text-text',
  heading: 'font-bold text-xl text-text',
  subheading: 'font-bold text-lg text-text',
  body: 'font-normal text-base text-text',
  bodyStrong: 'font-medium text-base text-text',
  label: 'font-medium text-sm text-text',
  secondary: 'font-normal text-sm text-text-muted',
  caption: 'font-normal text-xs text-text-muted',
};

const COLOR_CLASSES = {
  text: 'text-text',
  'text-muted': 'text-text-muted',
  primary: 'text-primary',
  'on-primary': 'text-on-primary',
  success: 'text-success',
  warning: 'text-warning',
  'on-price-tag': 'text-on-price-tag',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;
export type TextColor = keyof typeof COLOR_CLASSES;

/** Large type grows less than body text, as in the platforms' own type scales. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.4,
  heading: 1.6,
};
const DEFAULT_MAX_FONT_SCALE = 2;

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: TextColor;
  /** Gives all digits one width, for prices and timers. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color,
  isTabular = false,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      className={twMerge(VARIANT_CLASSES[variant], color && COLOR_CLASSES[color], className)}
      style={isTabular ? [TABULAR_STYLE, style] : style}
      {...props}
    />
  );
}
