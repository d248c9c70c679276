import type { TextColor } from './text';

/** Pairs of a container colour and the content colour that contrasts with it. */
export const TONES = {
  neutral: { className: 'bg-surface-muted', color: 'text-muted' },
  primary: { className: 'bg-primary-container', color: 'primary' },
  solid: { className: 'bg-primary', color: 'on-primary' },
  success: { className: 'bg-success-container', color: 'success' },
  warning: { className: 'bg-warning-container', color: 'warning' },
} satisfies Record<string, { className: string; color: TextColor }>;

export type Tone = keyof typeof TONES;
