import type { Clock } from '../../types/device';
import { OUT_OF_VIEW_TIMEOUT_MS } from '../labels/scanFilter';

/** The camera reports a motionless code only every 500 to 600 ms. */
export const DETECTION_TIMEOUT_MS = 800;
/** The codes of one video frame arrive as separate events within this time. */
export const COMPARISON_DELAY_MS = 50;
/** Keeps a label that passes the edge of the view from being taken while the user aims at another. */
export const OUTSIDE_FRAME_DELAY_MS = 500;

interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Both rectangles are in the camera view's coordinates. */
export interface CodePosition {
  bounds: Rectangle;
  frame: Rectangle;
}

export type FrameDecision = 'accept' | 'ignore' | 'outsideFrame';

interface Detection {
  firstSeenAt: number;
  lastSeenAt: number;
  /** Between the centres of the code and the frame. */
  distance: number;
  isInFrame: boolean;
}

function measurePosition({ bounds, frame }: CodePosition) {
  const offsetX = Math.abs(bounds.x + bounds.width / 2 - (frame.x + frame.width / 2));
  const offsetY = Math.abs(bounds.y + bounds.height / 2 - (frame.y + frame.height / 2));
  return {
    distance: Math.hypot(offsetX, offsetY),
    isInFrame: offsetX <= frame.width / 2 && offsetY <= frame.height / 2,
    coversFrameCenter: offsetX <= bounds.width / 2 && offsetY <= bounds.height / 2,
  };
}

/**
 * Selects, of the codes in view, the one nearest to the centre of the aiming frame. A code outside the
 * frame is accepted only if it is alone, which is unknown unless the camera `reportsEveryCode`.
 */
export function createFrameFilter(clock: Clock, { reportsEveryCode }: { reportsEveryCode: boolean }) {
  const detectionByText = new Map<string, Detection>();

  return function classifyCode(text: string, position: CodePosition | null): FrameDecision {
    if (!position) return 'accept';
    const now = clock.now();
    for (const [seenText, { lastSeenAt }] of detectionByText) {
      if (now - lastSeenAt >= OUT_OF_VIEW_TIMEOUT_MS) detectionByText.delete(seenText);
    }
    const { distance, isInFrame, coversFrameCenter } = measurePosition(position);
    const { firstSeenAt = now, lastSeenAt: previouslySeenAt = now } = detectionByText.get(text) ?? {};
    detectionByText.set(text, { firstSeenAt, lastSeenAt: now, distance, isInFrame });
    // Relative to the previous report, so that a slow decoder's other codes still count as in view.
    const detections = [...detectionByText.values()].filter(
      (other) => previouslySeenAt - other.lastSeenAt < DETECTION_TIMEOUT_MS,
    );

    if (coversFrameCenter) return 'accept';
    if (isInFrame) {
      const isNearest = detections.every((other) => !other.isInFrame || other.distance >= distance);
      return isNearest && now - firstSeenAt >= COMPARISON_DELAY_MS ? 'accept' : 'ignore';
    }
    if (now - firstSeenAt < OUTSIDE_FRAME_DELAY_MS || detections.some((other) => other.isInFrame)) {
      return 'ignore';
    }
    return reportsEveryCode && detections.length === 1 ? 'accept' : 'outsideFrame';
  };
}
