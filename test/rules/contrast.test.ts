import { getContrast } from 'color2k';
import fc from 'fast-check';
import { darkPalette, lightPalette } from '../../src/theme/palettes';
import { deriveToneColors } from '../../src/theme/toneColors';

const TONES = ['primary', 'accent', 'warning', 'danger', 'neutral'] as const;
const hexColors = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);

function findLowContrastBackgrounds(text: string, backgrounds: string[]) {
  return backgrounds.filter((background) => getContrast(text, background) < 4.5);
}

describe.each([darkPalette, lightPalette])('$colorScheme palette', (palette) => {
  const surfaces = [palette.page, palette.card, palette.raised];

  test.each(['text', 'mutedText'] as const)('%s reaches 4.5:1 on every surface and tint', (key) => {
    const backgrounds = [...surfaces, palette.track, ...TONES.map((tone) => palette[tone].tint)];
    expect(findLowContrastBackgrounds(palette[key], backgrounds)).toEqual([]);
  });

  test.each(TONES)('%s text reaches 4.5:1 on every surface and on its tint', (tone) => {
    expect(findLowContrastBackgrounds(palette[tone].text, [...surfaces, palette[tone].tint])).toEqual([]);
  });

  test('onFill reaches 4.5:1 on every fill', () => {
    const fills = TONES.map((tone) => palette[tone].fill);
    expect(findLowContrastBackgrounds(palette.onFill, fills)).toEqual([]);
  });

  test('a tag of any colour reaches 4.5:1 on every surface and on its tint', () => {
    fc.assert(
      fc.property(hexColors, (hexColor) => {
        const { text, tint } = deriveToneColors(palette, hexColor);
        expect(findLowContrastBackgrounds(text, [...surfaces, tint])).toEqual([]);
      }),
      { seed: 1, numRuns: 1000, examples: [['#000000'], ['#ffffff'], [palette.card]] },
    );
  });

  test('a tag colour that is already readable is unchanged', () => {
    const hexColor = palette.colorScheme === 'dark' ? '#ffd651' : '#000080';
    expect(deriveToneColors(palette, hexColor).text).toBe(hexColor);
  });
});
