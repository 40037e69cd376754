import { memoize } from 'es-toolkit';
import { createContext, useContext } from 'react';
import { darkPalette, type Palette, type ToneColors } from './palettes';
import { deriveToneColors, type ToneProps } from './toneColors';

export const PaletteContext = createContext(darkPalette);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

// Deriving a readable colour takes dozens of contrast checks, and a list repeats the same few tags.
const getToneDeriver = memoize((palette: Palette) =>
  memoize((hexColor: string) => deriveToneColors(palette, hexColor)),
);

export function useToneColors({ tone = 'neutral', hexColor }: ToneProps): ToneColors {
  const palette = usePalette();
  return hexColor ? getToneDeriver(palette)(hexColor) : palette[tone];
}
