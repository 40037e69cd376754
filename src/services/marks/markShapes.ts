import type { Point } from '../../../protocol/records/partValues';
import { darkPalette, type Tone } from '../../theme/palettes';
import type { MarkedPhoto, PhotoWithMarks } from '../../types/marks';
import { getDistance, toFramePoint, type PhotoPlacement } from './photoGeometry';

/** In points, at a `markScale` of 1. */
const MARK_SIZES = { ringRadius: 14, badgeRadius: 10, badgeOffset: 15, fontSize: 13, stroke: 3, barb: 16 };
const BARB_ANGLE = Math.PI / 6;
const PART_TONES = ['accent', 'warning', 'primary', 'danger'] as const;

/** Marks lie on a photo, so their colours do not follow the theme. */
export const MARK_COLORS = { arrow: darkPalette.text, outline: darkPalette.onFill };

export function getPartTone(partNumber: number): Tone {
  return PART_TONES[(partNumber - 1) % PART_TONES.length] ?? 'accent';
}

/** Numbers each pin by its part's position in `parts`. Omits a pin whose part is not there. */
export function numberPins<Photo extends PhotoWithMarks>(
  { pins, ...photo }: Photo,
  parts: { id: string }[],
): Omit<Photo, 'pins'> & Pick<MarkedPhoto, 'pins'> {
  const partIds = parts.map((part) => part.id);
  const numberedPins = pins.map((pin) => ({ ...pin, number: partIds.indexOf(pin.partId) + 1 }));
  return { ...photo, pins: numberedPins.filter((pin) => pin.number > 0) };
}

/** The badge sits above and to the right of the ring, unless the photo's edge would cut it off there. */
function placeBadge(center: Point, placement: PhotoPlacement, markScale: number): Point {
  const offset = MARK_SIZES.badgeOffset * markScale;
  const extent = offset + MARK_SIZES.badgeRadius * markScale;
  return {
    x: center.x + (center.x + extent <= placement.x + placement.width ? offset : -offset),
    y: center.y + (center.y - extent >= placement.y ? -offset : offset),
  };
}

function createArrowPath(tail: Point, head: Point, markScale: number): string {
  const direction = Math.atan2(head.y - tail.y, head.x - tail.x);
  const length = Math.min(MARK_SIZES.barb * markScale, getDistance(tail, head));
  const [leftBarb, rightBarb] = [direction - BARB_ANGLE, direction + BARB_ANGLE].map(
    (angle) => `${head.x - length * Math.cos(angle)} ${head.y - length * Math.sin(angle)}`,
  );
  return `M ${tail.x} ${tail.y} L ${head.x} ${head.y} M ${leftBarb} L ${head.x} ${head.y} L ${rightBarb}`;
}

/**
 * Returns the marks as SVG shapes in the units of `placement`. Stroke each ring and arrow twice, first
 * with `outlineWidth` in the outline colour, so that it shows on any photo.
 */
export function layOutMarks(
  { pins, arrows }: Pick<MarkedPhoto, 'pins' | 'arrows'>,
  placement: PhotoPlacement,
  markScale = 1,
) {
  return {
    ringRadius: MARK_SIZES.ringRadius * markScale,
    badgeRadius: MARK_SIZES.badgeRadius * markScale,
    fontSize: MARK_SIZES.fontSize * markScale,
    strokeWidth: MARK_SIZES.stroke * markScale,
    outlineWidth: MARK_SIZES.stroke * markScale * 2,
    pins: pins.map(({ id, number, position }) => {
      const center = toFramePoint(position, placement);
      const color = darkPalette[getPartTone(number)].fill;
      return { id, number, color, center, badgeCenter: placeBadge(center, placement, markScale) };
    }),
    arrows: arrows.map(({ id, tail, head }) => ({
      id,
      path: createArrowPath(toFramePoint(tail, placement), toFramePoint(head, placement), markScale),
    })),
  };
}
