import { clamp, minBy } from 'es-toolkit';
import type { Point } from '../../../protocol/records/partValues';
import type { Arrow, PhotoWithMarks, Pin } from '../../types/marks';
import { getDistance, toFramePoint, toPhotoPoint, type PhotoPlacement } from './photoGeometry';

/** Half a touch target, in points. It is also the length of the shortest arrow. */
export const TOUCH_RADIUS = 24;

/** What a drag moves: a whole mark, or one end of an arrow. */
export interface MarkHandle {
  markId: string;
  end?: 'tail' | 'head';
}

export function addPin(photo: PhotoWithMarks, pin: Pin): PhotoWithMarks {
  return { ...photo, pins: [...photo.pins, pin] };
}

export function addArrow(photo: PhotoWithMarks, arrow: Arrow): PhotoWithMarks {
  return { ...photo, arrows: [...photo.arrows, arrow] };
}

export function removeMark(photo: PhotoWithMarks, markId: string): PhotoWithMarks {
  const isKept = ({ id }: Pin | Arrow) => id !== markId;
  return { ...photo, pins: photo.pins.filter(isKept), arrows: photo.arrows.filter(isKept) };
}

export function removePartPins(photo: PhotoWithMarks, partId: string): PhotoWithMarks {
  return { ...photo, pins: photo.pins.filter((pin) => pin.partId !== partId) };
}

export function isPartPinned(photos: PhotoWithMarks[], partId: string): boolean {
  return photos.some((photo) => photo.pins.some((pin) => pin.partId === partId));
}

/** Returns the pins and the ends of the arrows, with their points in the frame. */
export function listHandles(
  { pins, arrows }: PhotoWithMarks,
  placement: PhotoPlacement,
): (MarkHandle & { point: Point })[] {
  return [
    ...pins.map((pin) => ({ markId: pin.id, point: toFramePoint(pin.position, placement) })),
    ...arrows.flatMap((arrow) =>
      (['head', 'tail'] as const).map((end) => ({
        markId: arrow.id,
        end,
        point: toFramePoint(arrow[end], placement),
      })),
    ),
  ];
}

function projectOntoSegment(point: Point, start: Point, end: Point): Point {
  const direction = { x: end.x - start.x, y: end.y - start.y };
  const dotProduct = (point.x - start.x) * direction.x + (point.y - start.y) * direction.y;
  const fraction = clamp(dotProduct / (getDistance(start, end) ** 2 || 1), 0, 1);
  return { x: start.x + direction.x * fraction, y: start.y + direction.y * fraction };
}

/** Returns the nearest pin or arrow end under a touch, or else the nearest arrow shaft. */
export function findHandle(
  photo: PhotoWithMarks,
  touchPoint: Point,
  placement: PhotoPlacement,
): MarkHandle | undefined {
  const shafts = photo.arrows.map(({ id, tail, head }) => ({
    markId: id,
    point: projectOntoSegment(touchPoint, toFramePoint(tail, placement), toFramePoint(head, placement)),
  }));
  return [listHandles(photo, placement), shafts]
    .map((handles) => minBy(handles, ({ point }) => getDistance(point, touchPoint)))
    .find((handle) => handle && getDistance(handle.point, touchPoint) <= TOUCH_RADIUS);
}

function clampOffset(offset: number, coordinates: number[], start: number, length: number): number {
  return clamp(offset, start - Math.min(...coordinates), start + length - Math.max(...coordinates));
}

/** `offset` is in the frame's units. A mark stops at the photo's edge, and a whole arrow keeps its shape. */
export function moveMark(
  photo: PhotoWithMarks,
  { markId, end }: MarkHandle,
  offset: Point,
  placement: PhotoPlacement,
): PhotoWithMarks {
  const points = listHandles(photo, placement)
    .filter((handle) => handle.markId === markId && (!end || handle.end === end))
    .map((handle) => handle.point);
  const offsetX = clampOffset(
    offset.x,
    points.map(({ x }) => x),
    placement.x,
    placement.width,
  );
  const offsetY = clampOffset(
    offset.y,
    points.map(({ y }) => y),
    placement.y,
    placement.height,
  );

  function movePoint(photoPoint: Point): Point {
    const { x, y } = toFramePoint(photoPoint, placement);
    return toPhotoPoint({ x: x + offsetX, y: y + offsetY }, placement);
  }

  function moveArrow({ id, tail, head }: Arrow): Arrow {
    return {
      id,
      tail: end === 'head' ? tail : movePoint(tail),
      head: end === 'tail' ? head : movePoint(head),
    };
  }

  return {
    ...photo,
    pins: photo.pins.map((pin) => (pin.id === markId ? { ...pin, position: movePoint(pin.position) } : pin)),
    arrows: photo.arrows.map((arrow) => (arrow.id === markId ? moveArrow(arrow) : arrow)),
  };
}
