import colors from './colors.json';

export type ColorName = keyof typeof colors.light;
export type Palette = Record<ColorName, string>;

/** Tailwind reads the same file. Use these values only for props that cannot take a class. */
export const PALETTES: Record<'light' | 'dark', Palette> = colors;

export const SHADOWS = {
  card: { boxShadow: '0px 2px 8px rgba(15, 17, 32, 0.06)' },
  raised: { boxShadow: '0px 6px 16px rgba(15, 17, 32, 0.22)' },
} as const;

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'neutral';

/** A tinted background with the text colour that is legible on it. */
export const TONES: Record<Tone, { backgroundClass: string; color: ColorName }> = {
  primary: { backgroundClass: 'bg-primaryContainer', color: 'primary' },
  success: { backgroundClass: 'bg-successContainer', color: 'success' },
  warning: { backgroundClass: 'bg-warningContainer', color: 'warning' },
  danger: { backgroundClass: 'bg-dangerContainer', color: 'danger' },
  neutral: { backgroundClass: 'bg-muted', color: 'mutedForeground' },
};

export const TABLET_MIN_WIDTH = 768;

/** For third-party components, on which `className` is unreliable. */
export const FILL_STYLE = { flex: 1 } as const;
