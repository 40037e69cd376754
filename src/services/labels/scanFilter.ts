import type { Clock } from '../../types/device';

/** Longer than a camera takes to focus, so a blurred frame does not count as the code leaving the view. */
export const OUT_OF_VIEW_TIMEOUT_MS = 2500;

/** A camera reports a code in every frame. The filter accepts it once each time it comes into view. */
export function createScanFilter(clock: Clock) {
  const lastSeenAtByText = new Map<string, number>();
  let lastAcceptedText = '';

  return {
    acceptScan(text: string): boolean {
      const now = clock.now();
      for (const [seenText, lastSeenAt] of lastSeenAtByText) {
        if (now - lastSeenAt >= OUT_OF_VIEW_TIMEOUT_MS) lastSeenAtByText.delete(seenText);
      }
      const isNew = !lastSeenAtByText.has(text);
      lastSeenAtByText.set(text, now);
      if (isNew) lastAcceptedText = text;
      return isNew;
    },

    /** Makes the codes that are in view count as new. */
    clearScans: () => lastSeenAtByText.clear(),

    /** Discounts the time spent handling a code, during which no frame is read. */
    extendTimeouts(durationMs: number): void {
      for (const [text, lastSeenAt] of lastSeenAtByText) lastSeenAtByText.set(text, lastSeenAt + durationMs);
    },

    /** Call when scanning resumes: the last accepted code may still be in view, unlike earlier ones. */
    restartLastTimeout(): void {
      if (lastSeenAtByText.has(lastAcceptedText)) lastSeenAtByText.set(lastAcceptedText, clock.now());
    },
  };
}
