import { clamp } from 'es-toolkit';
import type { Point } from '../../../protocol/records/partValues';
import type { PhotoPlacement } from './photoGeometry';

// `fitted` is the placement of the whole photo, centred in its frame.

/** The photo is scaled about the frame's centre, then moved by `x` and `y`. */
export interface Viewport extends Point {
  scale: number;
}

export const MAX_ZOOM_SCALE = 8;
export const INITIAL_VIEWPORT: Viewport = { scale: 1, x: 0, y: 0 };

export function applyViewport(fitted: PhotoPlacement, { scale, x, y }: Viewport): PhotoPlacement {
  return {
    x: fitted.x - (fitted.width * (scale - 1)) / 2 + x,
    y: fitted.y - (fitted.height * (scale - 1)) / 2 + y,
    width: fitted.width * scale,
    height: fitted.height * scale,
    rotation: fitted.rotation,
  };
}

/** Stops where an edge of the photo meets the frame. */
export function panViewport(fitted: PhotoPlacement, { scale, x, y }: Viewport, offset: Point): Viewport {
  const maxX = Math.max(0, (fitted.width * (scale - 1)) / 2 - fitted.x);
  const maxY = Math.max(0, (fitted.height * (scale - 1)) / 2 - fitted.y);
  return { scale, x: clamp(x + offset.x, -maxX, maxX), y: clamp(y + offset.y, -maxY, maxY) };
}

/** Keeps `focalPoint`, by default the frame's centre, on the same spot of the photo. */
export function zoomViewport(
  fitted: PhotoPlacement,
  viewport: Viewport,
  factor: number,
  focalPoint?: Point,
): Viewport {
  const center = { x: fitted.x + fitted.width / 2, y: fitted.y + fitted.height / 2 };
  const { x, y } = focalPoint ?? center;
  const scale = clamp(viewport.scale * factor, 1, MAX_ZOOM_SCALE);
  const growth = scale / viewport.scale - 1;
  const offset = { x: (center.x + viewport.x - x) * growth, y: (center.y + viewport.y - y) * growth };
  return panViewport(fitted, { ...viewport, scale }, offset);
}
