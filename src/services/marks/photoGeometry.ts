import { clamp, round } from 'es-toolkit';
import type { Point, Rotation } from '../../../protocol/records/partValues';

export interface Size {
  width: number;
  height: number;
}

type Rect = Point & Size;
type RotatedSize = Size & { rotation: Rotation };

/** Where the rotated photo is drawn, in the units of its frame. */
export type PhotoPlacement = Rect & { rotation: Rotation };

// Finer than a pixel of the largest stored photo.
const POINT_PRECISION = 4;

export function addRotation(rotation: Rotation, degrees: number): Rotation {
  return ((rotation + degrees + 360) % 360) as Rotation;
}

export function getRotatedSize({ width, height, rotation }: RotatedSize): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

export function getAspectRatio(photo: RotatedSize): number {
  const { width, height } = getRotatedSize(photo);
  return width / height;
}

/** Rotates a point of the unit square clockwise about the square's centre. */
function rotatePoint({ x, y }: Point, rotation: Rotation): Point {
  if (rotation === 90) return { x: 1 - y, y: x };
  if (rotation === 180) return { x: 1 - x, y: 1 - y };
  if (rotation === 270) return { x: y, y: 1 - x };
  return { x, y };
}

/** Centres the rotated photo in `frame`. */
export function placePhoto(
  photo: RotatedSize,
  frame: Size,
  fit: 'contain' | 'cover' = 'contain',
): PhotoPlacement {
  const size = getRotatedSize(photo);
  const pickScale = fit === 'contain' ? Math.min : Math.max;
  const scale = pickScale(frame.width / size.width, frame.height / size.height);
  const width = size.width * scale;
  const height = size.height * scale;
  return {
    x: (frame.width - width) / 2,
    y: (frame.height - height) / 2,
    width,
    height,
    rotation: photo.rotation,
  };
}

export function toFramePoint(photoPoint: Point, placement: PhotoPlacement): Point {
  const { x, y } = rotatePoint(photoPoint, placement.rotation);
  return { x: placement.x + x * placement.width, y: placement.y + y * placement.height };
}

/** The inverse of `toFramePoint`. A point outside the photo moves to the nearest edge. */
export function toPhotoPoint(framePoint: Point, placement: PhotoPlacement): Point {
  const rotatedPoint = {
    x: clamp((framePoint.x - placement.x) / placement.width, 0, 1),
    y: clamp((framePoint.y - placement.y) / placement.height, 0, 1),
  };
  const { x, y } = rotatePoint(rotatedPoint, addRotation(0, -placement.rotation));
  return { x: round(x, POINT_PRECISION), y: round(y, POINT_PRECISION) };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}
