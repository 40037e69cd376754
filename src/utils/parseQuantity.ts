import { round } from 'es-toolkit';
import { z } from 'zod';
import { parseDecimal } from './parseDecimal';

/** A quantity has two decimals at most, so "1,250" and "1.250" both mean 1250. Unreadable text gives NaN. */
export function parseQuantity(text: string): number {
  const result = parseDecimal(text);
  if ('value' in result) return round(result.value, 2);
  return result.error === 'ambiguous' ? Number(text.normalize('NFKC').replace(/[.,]/, '')) : NaN;
}

/** Validates the text of a form field as a number. */
export function createQuantitySchema(numberSchema: z.ZodType<number, number>) {
  return z.string().trim().min(1).transform(parseQuantity).pipe(numberSchema);
}
