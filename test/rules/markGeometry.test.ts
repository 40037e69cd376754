import fc from 'fast-check';
import type { Point } from '../../protocol/records/partValues';
import { findHandle, moveMark } from '../../src/services/marks/markEditing';
import { layOutMarks, numberPins } from '../../src/services/marks/markShapes';
import {
  containsPoint,
  getAspectRatio,
  getDistance,
  placePhoto,
  toFramePoint,
  toPhotoPoint,
} from '../../src/services/marks/photoGeometry';
import {
  applyViewport,
  INITIAL_VIEWPORT,
  panViewport,
  zoomViewport,
} from '../../src/services/marks/viewport';

const OPTIONS = { seed: 1, numRuns: 300 };
const PHOTO = { id: 'photo', width: 400, height: 200, rotation: 0 as const, pins: [], arrows: [] };
const PLACEMENT = placePhoto(PHOTO, PHOTO);

const length = fc.integer({ min: 200, max: 2048 });
const fraction = fc.nat(10_000).map((value) => value / 10_000);
const distance = fc.integer({ min: -3000, max: 3000 });
const points = fc.record({ x: fraction, y: fraction });
const offsets = fc.record({ x: distance, y: distance });
const frames = fc.record({ width: length, height: length });
const photos = fc.record({ width: length, height: length, rotation: fc.constantFrom(0, 90, 180, 270) });
const scales = fc.integer({ min: 1, max: 8 });
const placements = fc
  .tuple(photos, frames, scales, offsets)
  .map(([photo, frame, scale, offset]) => applyViewport(placePhoto(photo, frame), { scale, ...offset }));

function expectSamePoint(actual: Point, expected: Point) {
  expect(getDistance(actual, expected)).toBeLessThan(0.001);
}

describe('placement', () => {
  test.each([
    [0, { x: 0, y: 100 }],
    [90, { x: 300, y: 0 }],
    [180, { x: 400, y: 300 }],
    [270, { x: 100, y: 400 }],
  ] as const)("a rotation of %i puts the file's top left corner at %j", (rotation, expected) => {
    const placement = placePhoto({ ...PHOTO, rotation }, { width: 400, height: 400 });
    expect(toFramePoint({ x: 0, y: 0 }, placement)).toEqual(expected);
  });

  test('a placed photo keeps its aspect ratio', () => {
    const property = fc.property(photos, frames, (photo, frame) => {
      const { width, height } = placePhoto(photo, frame);
      expect(width / height).toBeCloseTo(getAspectRatio(photo));
    });
    fc.assert(property, OPTIONS);
  });

  test('toPhotoPoint inverts toFramePoint at any rotation and zoom', () => {
    const property = fc.property(points, placements, (point, placement) => {
      expectSamePoint(toPhotoPoint(toFramePoint(point, placement), placement), point);
    });
    fc.assert(property, OPTIONS);
  });

  test('any touch maps to a point inside the photo', () => {
    const property = fc.property(offsets, placements, (touchPoint, placement) =>
      containsPoint({ x: 0, y: 0, width: 1, height: 1 }, toPhotoPoint(touchPoint, placement)),
    );
    fc.assert(property, OPTIONS);
  });
});

describe('viewport', () => {
  test('zooming keeps the focal point on the same photo point', () => {
    const property = fc.property(points, scales, scales, (point, firstFactor, secondFactor) => {
      const focalPoint = toFramePoint(point, PLACEMENT);
      const firstViewport = zoomViewport(PLACEMENT, INITIAL_VIEWPORT, firstFactor, focalPoint);
      const viewport = zoomViewport(PLACEMENT, firstViewport, secondFactor, focalPoint);
      expectSamePoint(toFramePoint(point, applyViewport(PLACEMENT, viewport)), focalPoint);
    });
    fc.assert(property, OPTIONS);
  });

  test("panning keeps the photo over the frame's centre", () => {
    const property = fc.property(photos, frames, scales, offsets, (photo, frame, scale, offset) => {
      const fitted = placePhoto(photo, frame);
      const placement = applyViewport(fitted, panViewport(fitted, { ...INITIAL_VIEWPORT, scale }, offset));
      return containsPoint(placement, { x: frame.width / 2, y: frame.height / 2 });
    });
    fc.assert(property, OPTIONS);
  });
});

describe('editing', () => {
  const arrow = { id: 'arrow', tail: { x: 0.25, y: 0.5 }, head: { x: 0.75, y: 0.5 } };
  const pin = { id: 'pin', partId: 'bolt', position: { x: 0.4, y: 0.55 } };
  const photo = { ...PHOTO, pins: [pin], arrows: [arrow] };

  test.each([
    ['a pin before the shaft under it', { x: 160, y: 100 }, ['pin', undefined]],
    ["an arrow's head", { x: 310, y: 110 }, ['arrow', 'head']],
    ["an arrow's shaft", { x: 230, y: 90 }, ['arrow', undefined]],
    ['nothing beyond the touch radius', { x: 230, y: 70 }, [undefined, undefined]],
  ])('findHandle returns %s', (_description, touchPoint, expected) => {
    const handle = findHandle(photo, touchPoint, PLACEMENT);
    expect([handle?.markId, handle?.end]).toEqual(expected);
  });

  test("moving an arrow's head leaves its tail", () => {
    const { arrows } = moveMark(photo, { markId: 'arrow', end: 'head' }, { x: 40, y: -20 }, PLACEMENT);
    expect(arrows).toEqual([{ ...arrow, head: { x: 0.85, y: 0.4 } }]);
  });

  test('a moved arrow keeps its length and direction, even at an edge', () => {
    const property = fc.property(points, points, offsets, placements, (tail, head, offset, placement) => {
      const arrows = [{ id: 'arrow', tail, head }];
      const [moved] = moveMark({ ...PHOTO, arrows }, { markId: 'arrow' }, offset, placement).arrows;
      expectSamePoint(moved.head, { x: moved.tail.x + head.x - tail.x, y: moved.tail.y + head.y - tail.y });
    });
    fc.assert(property, OPTIONS);
  });
});

describe('drawing', () => {
  test("a pin's number is never cut off by the photo's edge", () => {
    const property = fc.property(points, (position) => {
      const pins = [{ id: 'pin', partId: 'bolt', number: 1, position }];
      const {
        pins: [{ badgeCenter }],
        badgeRadius: inset,
      } = layOutMarks({ pins, arrows: [] }, PLACEMENT);
      return containsPoint(
        { x: inset, y: inset, width: 400 - 2 * inset, height: 200 - 2 * inset },
        badgeCenter,
      );
    });
    fc.assert(property, OPTIONS);
  });

  test('a pin is hidden until its part has been pulled', () => {
    const pins = ['nut', 'washer'].map((partId) => ({ id: partId, partId, position: { x: 0, y: 0 } }));
    expect(numberPins({ ...PHOTO, pins }, [{ id: 'bolt' }, { id: 'nut' }]).pins).toEqual([
      { ...pins[0], number: 2 },
    ]);
  });
});
