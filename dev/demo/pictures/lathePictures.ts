import { drawBox, drawDisc, drawDot, drawLine, drawPicture, placeAt, type Position } from './canvas';
import { drawGear, drawGrooves, drawNut, drawSocketHead } from './hardware';

export const LATHE_POSITIONS = {
  coverScrews: [
    [220, 170],
    [600, 170],
    [980, 170],
    [220, 630],
    [600, 630],
  ],
  sealedScrew: [[980, 630]],
  driveGear: [[220, 400]],
  idlerGear: [[540, 400]],
  outputGear: [[900, 400]],
  circlip: [[190, 400]],
  thrustWasher: [[350, 400]],
  clusterGear: [[660, 400]],
  spacer: [[960, 400]],
} satisfies Record<string, Position[]>;

const { coverScrews, sealedScrew, driveGear, idlerGear, outputGear } = LATHE_POSITIONS;
const LEVER = [
  drawBox([0, -70], 26, 150, 'steel'),
  drawDisc([0, 0], 54, 'steel'),
  drawDisc([0, -150], 38, 'black'),
];
const PAINT_MARK_COLOR = '#e5383b';

export const LATHE_PICTURES = {
  cover: drawPicture(
    'tan',
    drawBox([600, 400], 980, 680, 'greenPaint', 40),
    drawBox([600, 400], 880, 580, 'greenPaint', 50),
    [
      coverScrews.map((position) => drawSocketHead(position)),
      sealedScrew.map((position) => [drawDisc(position, 40, 'bronze'), drawSocketHead(position)]),
      placeAt([400, 470], LEVER, -30),
      placeAt([660, 470], LEVER, -30),
      drawDisc([870, 420], 58, 'steel'),
      drawDisc([870, 420], 42, 'yellowPaint'),
      drawLine('M832 420H908', 4),
    ],
  ),
  changeGears: drawPicture(
    'tan',
    [drawBox([600, 400], 1120, 640, 'greenPaint', 50), drawBox([600, 400], 1050, 560, 'black', 30)],
    [
      driveGear.map((position) => drawGear(position, 24, 'steel')),
      idlerGear.map((position) => drawGear(position, 40, 'bronze', 0.5)),
      outputGear.map((position) => drawGear(position, 32, 'steel')),
      [...driveGear, ...idlerGear, ...outputGear].map((position) => drawNut(position, 32)),
      [316, 374, 706, 770].map((x) => drawDot([x, 400], 11, PAINT_MARK_COLOR)),
    ],
  ),
  layshaft: drawPicture(
    'tan',
    [drawBox([620, 400], 1040, 84, 'steel', 14), drawGrooves([680, 400], 760, 44, 22)],
    [
      drawBox([190, 400], 16, 150, 'black'),
      drawBox([350, 400], 30, 220, 'bronze'),
      drawBox([660, 400], 240, 160, 'iron'),
      drawBox([570, 400], 100, 480, 'steel'),
      drawGrooves([570, 400], 88, 448, 28),
      drawBox([750, 400], 100, 310, 'steel'),
      drawGrooves([750, 400], 88, 280, 28),
      drawBox([960, 400], 130, 140, 'iron'),
    ],
  ),
};
