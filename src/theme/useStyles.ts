import type { Palette } from './palettes';
import { usePalette } from './usePalette';

const styleCaches = { dark: new WeakMap<object, unknown>(), light: new WeakMap<object, unknown>() };

/** `createStyles` must be a module-level function. It runs once per palette, for all component instances. */
export function useStyles<Styles>(createStyles: (palette: Palette) => Styles): Styles {
  const palette = usePalette();
  const cache = styleCaches[palette.colorScheme];
  if (!cache.has(createStyles)) cache.set(createStyles, createStyles(palette));
  return cache.get(createStyles) as Styles;
}
