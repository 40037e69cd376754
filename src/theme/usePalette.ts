import { createContext, useContext, useMemo } from 'react';
import { darkPalette, type Palette, type ToneColors } from './palettes';
import { deriveToneColors, type ToneProps } from './toneColors';

export const PaletteContext = createContext(darkPalette);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function useToneColors({ tone = 'neutral', hexColor }: ToneProps): ToneColors {
  const palette = usePalette();
  return useMemo(
    () => (hexColor ? deriveToneColors(palette, hexColor) : palette[tone]),
    [palette, tone, hexColor],
  );
}
