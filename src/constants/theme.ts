import tokens from './tokens.json';

export const { colors, sizes } = tokens;

export type ColorName = keyof typeof colors;

/** The foreground and background colors of each status. */
export const TONES = {
  neutral: { foreground: 'muted', background: 'quiet' },
  brand: { foreground: 'brand', background: 'brand-tint' },
  active: { foreground: 'ink', background: 'active' },
  success: { foreground: 'success', background: 'success-tint' },
  warning: { foreground: 'warning', background: 'warning-tint' },
  danger: { foreground: 'danger', background: 'danger-tint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
