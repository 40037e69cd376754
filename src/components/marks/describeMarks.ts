import type { TFunction } from 'i18next';
import type { Point } from '../../../protocol/records/partValues';
import { numberPins } from '../../services/marks/markShapes';
import { toFramePoint } from '../../services/marks/photoGeometry';
import type { DraftPart, MarkupContent } from '../../types/drafts';

interface MarkDescription {
  id: string;
  name: string;
  position: string;
  /** Absent for an arrow. */
  partNumber?: number;
}

/** A part of a draft may have no name yet. */
export function getPartName(t: TFunction, parts: DraftPart[], number: number): string {
  return parts[number - 1]?.name.trim() || t('parts.numbered', { number });
}

export function getNumberedPartName(t: TFunction, parts: DraftPart[], number: number): string {
  return `${number} · ${getPartName(t, parts, number)}`;
}

/** Puts the marks into words, with their positions on the photo as it is shown. */
export function describeMarks(t: TFunction, { photo, parts }: MarkupContent): MarkDescription[] {
  function describePosition(point: Point): string {
    const { x, y } = toFramePoint(point, { x: 0, y: 0, width: 100, height: 100, rotation: photo.rotation });
    return t('markup.position', { x: Math.round(x), y: Math.round(y) });
  }

  return [
    ...numberPins(photo, parts).pins.map(({ id, number, position }) => ({
      id,
      name: getPartName(t, parts, number),
      position: describePosition(position),
      partNumber: number,
    })),
    ...photo.arrows.map(({ id, head }) => ({
      id,
      name: t('markup.arrow'),
      position: describePosition(head),
    })),
  ];
}
