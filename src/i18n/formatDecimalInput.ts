import { i18n } from '.';

const MAX_FRACTION_DIGITS = 4;

/** Returns the initial text of a numeric field, with the language's decimal separator and no grouping. */
export function formatDecimalInput(value: number | null | undefined, minimumFractionDigits = 0): string {
  const options = { useGrouping: false, minimumFractionDigits, maximumFractionDigits: MAX_FRACTION_DIGITS };
  return value?.toLocaleString(i18n.language, options) ?? '';
}
