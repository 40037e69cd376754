import { millisecondsToHours } from 'date-fns/millisecondsToHours';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { millisecondsToSeconds } from 'date-fns/millisecondsToSeconds';

/** Formats as h:mm, rounded down. Hours do not wrap at 24, and a negative duration gives 0:00. */
export function formatDuration(durationMs: number): string {
  const clampedMs = Math.max(0, durationMs);
  return `${millisecondsToHours(clampedMs)}:${padTwoDigits(millisecondsToMinutes(clampedMs) % 60)}`;
}

/** Formats as h:mm:ss, by the rules of `formatDuration`. */
export function formatDurationWithSeconds(durationMs: number): string {
  return formatDuration(durationMs) + formatSecondsSuffix(durationMs);
}

/** Formats as the :ss that follows `formatDuration`. */
export function formatSecondsSuffix(durationMs: number): string {
  return `:${padTwoDigits(millisecondsToSeconds(Math.max(0, durationMs)) % 60)}`;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
