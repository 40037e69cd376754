import { useEffect, useState } from 'react';

/** Is true for `durationMs` after each change of `value`. */
export function useHasJustChanged(value: string | undefined, durationMs: number): boolean {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    if (value === settledValue) return;
    const timer = setTimeout(() => setSettledValue(value), durationMs);
    return () => clearTimeout(timer);
  }, [value, settledValue, durationMs]);
  return value !== settledValue;
}
