// The remaining ASCII characters occur in nearly every note, so their bits would exclude nothing.
const TRACKED_CHARACTERS = '0123456789-bcfgjkmpquvwxyz';
const NON_ASCII_BIT_COUNT = 31 - TRACKED_CHARACTERS.length;

const ASCII_MASKS = new Int32Array(128);
[...TRACKED_CHARACTERS].forEach((character, index) => {
  ASCII_MASKS[character.charCodeAt(0)] = 1 << index;
});

/** Returns a bit set of the characters in `foldedText`. A substring's bits are a subset of its text's. */
export function getCharacterMask(foldedText: string): number {
  let mask = 0;
  for (let index = 0; index < foldedText.length; index++) {
    const code = foldedText.charCodeAt(index);
    mask |= ASCII_MASKS[code] ?? 1 << (TRACKED_CHARACTERS.length + (code % NON_ASCII_BIT_COUNT));
  }
  return mask;
}
