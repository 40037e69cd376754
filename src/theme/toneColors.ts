import { getContrast, mix, toHex } from 'color2k';
import { createTint, type Palette, type Tone, type ToneColors } from './palettes';

const MIN_TEXT_CONTRAST = 4.5;
const MIX_STEP = 0.05;

export interface ToneProps {
  tone?: Tone;
  /** An arbitrary `#rrggbb` colour, such as a tag's. Overrides `tone`. */
  hexColor?: string;
}

/** Mixes `hexColor` with the palette's text colour until it is readable on its tint and on every surface. */
export function deriveToneColors(palette: Palette, hexColor: string): ToneColors {
  const tint = createTint(hexColor, palette.colorScheme);
  const backgrounds = [tint, palette.page, palette.card, palette.raised];
  for (let weight = 0; weight < 1; weight += MIX_STEP) {
    const text = toHex(mix(hexColor, palette.text, weight));
    if (backgrounds.every((background) => getContrast(text, background) >= MIN_TEXT_CONTRAST)) {
      return { fill: hexColor, text, tint };
    }
  }
  return { fill: hexColor, text: palette.text, tint };
}
