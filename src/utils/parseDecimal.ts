export type DecimalResult = { value: number } | { error: 'ambiguous' | 'unreadable' };

// "1,250" and "1.250" each mean 1250 in one country and 1.25 in another.
const AMBIGUOUS_PATTERN = /^0*[1-9]\d{0,2}[.,]\d{3}$/;

/** Each pattern captures the integer part and the fraction. */
const DECIMAL_PATTERNS = [
  /^(\d+)[.,]?$/,
  /^(\d*)[.,](\d+)$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d+))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/,
];

/** Parses an unsigned number with a decimal point or comma, whatever the device's locale. */
export function parseDecimal(text: string): DecimalResult {
  const normalizedText = text.normalize('NFKC').trim();
  if (AMBIGUOUS_PATTERN.test(normalizedText)) return { error: 'ambiguous' };
  const match = DECIMAL_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean);
  if (!match) return { error: 'unreadable' };
  const [, integerPart = '', fraction = ''] = match;
  return { value: Number(`${integerPart.replace(/\D/g, '')}.${fraction}`) };
}
