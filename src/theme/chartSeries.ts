import { darkPalette } from './palettes';

export const PATTERN_TILE_SIZE = 6;

/** `pattern` is SVG path data in one tile. It distinguishes the series without its colour. */
const SERIES_STYLES = [
  { fill: darkPalette.accent.fill, pattern: null },
  { fill: darkPalette.primary.fill, pattern: 'M-1 1L1-1M0 6L6 0M5 7L7 5' },
  { fill: '#b49bff', pattern: 'M2.6 2.6h.8v.8h-.8z' },
  { fill: darkPalette.warning.fill, pattern: 'M0 3H6' },
  { fill: '#6cc0ff', pattern: 'M0 0L6 6M0 6L6 0' },
  { fill: darkPalette.danger.fill, pattern: 'M5-1L7 1M0 0L6 6M-1 5L1 7' },
];
const REMAINDER_STYLE = { fill: darkPalette.neutral.fill, pattern: 'M3 0V6' };

/** Series past the sixth share one style. */
export function getSeriesStyle(seriesIndex: number) {
  return SERIES_STYLES[seriesIndex] ?? REMAINDER_STYLE;
}
