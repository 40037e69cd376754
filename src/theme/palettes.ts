import { mix, toHex } from 'color2k';

export type ColorScheme = 'dark' | 'light';

/**
 * `primary`: main action, in progress. `accent`: scan, running, done, selected.
 * `warning`: due soon, pending. `danger`: overdue, blocked, delete.
 */
export type Tone = 'primary' | 'accent' | 'warning' | 'danger' | 'neutral';

export interface ToneColors {
  /** A solid background for `onFill` text. */
  fill: string;
  /** Readable on `page`, `card`, `raised` and this tone's `tint`. */
  text: string;
  /** Opaque, so its contrast does not depend on the surface behind it. */
  tint: string;
}

export interface Palette extends Record<Tone, ToneColors> {
  colorScheme: ColorScheme;
  page: string;
  card: string;
  /** The background of bars that float over cards. */
  raised: string;
  /** Progress tracks and image placeholders. */
  track: string;
  border: string;
  scrim: string;
  text: string;
  mutedText: string;
  onFill: string;
}

const TINT_WEIGHTS = { dark: 0.14, light: 0.22 };
const INK = '#221a38';
const CARDS = { dark: '#252046', light: '#ffffff' };
const FILLS = {
  primary: '#ff8a3d',
  accent: '#38e2bd',
  warning: '#ffd651',
  danger: '#ff5f66',
  neutral: '#b9b1cc',
};

export function createTint(fill: string, colorScheme: ColorScheme): string {
  return toHex(mix(CARDS[colorScheme], fill, TINT_WEIGHTS[colorScheme]));
}

function createToneColors(fill: string, text: string, colorScheme: ColorScheme): ToneColors {
  return { fill, text, tint: createTint(fill, colorScheme) };
}

export const darkPalette: Palette = {
  colorScheme: 'dark',
  page: '#1a1533',
  card: CARDS.dark,
  raised: '#332b5e',
  track: '#3f3a5e',
  border: '#3d385c',
  scrim: 'rgba(8, 5, 20, 0.66)',
  text: '#fff5e6',
  mutedText: '#b9b1cc',
  onFill: INK,
  primary: createToneColors(FILLS.primary, '#ff9a52', 'dark'),
  accent: createToneColors(FILLS.accent, '#38e2bd', 'dark'),
  warning: createToneColors(FILLS.warning, '#ffd651', 'dark'),
  danger: createToneColors(FILLS.danger, '#ff7278', 'dark'),
  neutral: createToneColors(FILLS.neutral, '#b9b1cc', 'dark'),
};

export const lightPalette: Palette = {
  colorScheme: 'light',
  page: '#fcf7ee',
  card: CARDS.light,
  raised: '#f1ecfa',
  track: '#e6e1e4',
  border: '#e0dad9',
  scrim: 'rgba(34, 26, 56, 0.45)',
  text: INK,
  mutedText: '#625a76',
  onFill: INK,
  primary: createToneColors(FILLS.primary, '#ad4700', 'light'),
  accent: createToneColors(FILLS.accent, '#00735c', 'light'),
  warning: createToneColors(FILLS.warning, '#7f6000', 'light'),
  danger: createToneColors(FILLS.danger, '#c4212e', 'light'),
  neutral: createToneColors(FILLS.neutral, '#625a76', 'light'),
};

export type ForegroundColor = Tone | 'default' | 'muted' | 'onFill';

export function getForegroundColor(palette: Palette, color: ForegroundColor): string {
  if (color === 'default') return palette.text;
  if (color === 'muted') return palette.mutedText;
  if (color === 'onFill') return palette.onFill;
  return palette[color].text;
}
