import { minBy } from 'es-toolkit';
import fc from 'fast-check';
import {
  COMPARISON_DELAY_MS,
  createFrameFilter,
  DETECTION_TIMEOUT_MS,
  OUTSIDE_FRAME_DELAY_MS,
} from '../../src/services/scanner/frameFilter';
import { createManualClock } from '../support/testAccount';

const FRAME = { x: 75, y: 300, width: 240, height: 240 };
const CODE_SIZE = 40;

/** The offsets are from the frame's centre. */
function createPosition(offsetX, offsetY = 0) {
  const x = FRAME.x + (FRAME.width - CODE_SIZE) / 2 + offsetX;
  const y = FRAME.y + (FRAME.height - CODE_SIZE) / 2 + offsetY;
  return { frame: FRAME, bounds: { x, y, width: CODE_SIZE, height: CODE_SIZE } };
}

function createCamera({ reportsEveryCode = true } = {}) {
  const clock = createManualClock();
  const classifyCode = createFrameFilter(clock, { reportsEveryCode });
  /** Reports one video frame after `delayMs`, and returns the decision on each of its codes. */
  return function reportFrame(positionByText, delayMs = 0) {
    clock.advance(delayMs);
    return Object.entries(positionByText).map(([text, position]) => classifyCode(text, position));
  };
}

test('a code without bounds is accepted at once', () => {
  expect(createCamera()({ first: null })).toEqual(['accept']);
});

test("a code over the frame's centre is accepted at once", () => {
  expect(createCamera()({ first: createPosition(0, 200), second: createPosition(10) })).toEqual([
    'ignore',
    'accept',
  ]);
});

test('a lone code outside the frame is accepted after a delay', () => {
  const reportFrame = createCamera();
  const codes = { first: createPosition(0, 200) };
  expect(reportFrame(codes)).toEqual(['ignore']);
  expect(reportFrame(codes, OUTSIDE_FRAME_DELAY_MS)).toEqual(['accept']);
});

test('a code outside the frame is refused if the camera may be omitting others', () => {
  const reportFrame = createCamera({ reportsEveryCode: false });
  const codes = { first: createPosition(0, 200) };
  reportFrame(codes);
  expect(reportFrame(codes, OUTSIDE_FRAME_DELAY_MS)).toEqual(['outsideFrame']);
});

test('of two codes outside the frame, neither is accepted', () => {
  const reportFrame = createCamera();
  const codes = { first: createPosition(0, 200), second: createPosition(0, -250) };
  reportFrame(codes);
  expect(reportFrame(codes, OUTSIDE_FRAME_DELAY_MS)).toEqual(['outsideFrame', 'outsideFrame']);
});

test('a nearer code that has left the view stops blocking another', () => {
  const reportFrame = createCamera();
  const second = createPosition(90);
  reportFrame({ first: createPosition(0), second });
  expect(reportFrame({ second }, DETECTION_TIMEOUT_MS)).toEqual(['ignore']);
  expect(reportFrame({ second }, 1)).toEqual(['accept']);
});

test('a slow decoder still gets the nearest code accepted', () => {
  const reportFrame = createCamera();
  const codes = { first: createPosition(-100), second: createPosition(50) };
  reportFrame(codes);
  expect(reportFrame(codes, 2 * DETECTION_TIMEOUT_MS)).toEqual(['ignore', 'accept']);
});

test('on a sheet of labels only the nearest is accepted, in any reporting order', () => {
  const cells = [-1, 0, 1].flatMap((column) => [-2, -1, 0, 1, 2].map((row) => ({ column, row })));
  const offset = fc.integer({ min: -39, max: 39 });
  const property = fc.property(
    fc.shuffledSubarray(cells, { minLength: cells.length }),
    offset,
    offset,
    (orderedCells, x, y) => {
      const codes = orderedCells.map(({ column, row }) => ({
        text: `${column},${row}`,
        x: x + 80 * column,
        y: y + 80 * row,
      }));
      const positions = Object.fromEntries(codes.map((code) => [code.text, createPosition(code.x, code.y)]));
      const reportFrame = createCamera();
      const frames = [0, COMPARISON_DELAY_MS, OUTSIDE_FRAME_DELAY_MS].map((delayMs) =>
        reportFrame(positions, delayMs),
      );
      const acceptedCodes = codes.filter((_, index) =>
        frames.some((decisions) => decisions[index] === 'accept'),
      );
      expect(acceptedCodes).toEqual([minBy(codes, (code) => Math.hypot(code.x, code.y))]);
    },
  );
  fc.assert(property, { seed: 1 });
});
