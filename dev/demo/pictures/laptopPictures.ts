import { range } from 'es-toolkit';
import { drawBox, drawDisc, drawLine, drawPicture, drawShape, placeAt, type Position } from './canvas';
import { drawCable, drawCrossHead, drawGrooves } from './hardware';

export const LAPTOP_POSITIONS = {
  shortScrews: [
    [160, 400],
    [1040, 400],
    [160, 670],
    [600, 670],
    [1040, 670],
  ],
  longScrews: [
    [160, 135],
    [600, 135],
    [1040, 135],
  ],
  batteryScrews: [
    [215, 480],
    [985, 480],
    [215, 640],
    [985, 640],
  ],
  hingeScrews: [
    [330, 430],
    [520, 430],
    [330, 600],
  ],
} satisfies Record<string, Position[]>;

const { shortScrews, longScrews, batteryScrews, hingeScrews } = LAPTOP_POSITIONS;
const CHASSIS = [drawBox([600, 85], 760, 50, 'black', 20), drawBox([600, 405], 1000, 640, 'steel', 44)];
const FAN_CENTER: Position = [300, 260];

export const LAPTOP_PICTURES = {
  bottomCover: drawPicture('blue', [
    CHASSIS,
    drawGrooves([600, 320], 600, 110, 22),
    [205, 600].map((y) => drawBox([600, y], 720, 20, 'black', 10)),
    [...shortScrews, ...longScrews].map((position) => drawCrossHead(position, 18, 'iron')),
  ]),
  battery: drawPicture(
    'blue',
    [CHASSIS, drawBox([600, 405], 950, 590, 'black', 26), drawBox([740, 260], 600, 250, 'board')],
    [
      drawDisc(FAN_CENTER, 115, 'iron'),
      range(0, 360, 15).map((degrees) => placeAt(FAN_CENTER, drawLine('M0 -45Q22 -75 14 -105', 6), degrees)),
      drawDisc(FAN_CENTER, 42, 'black'),
      range(820, 1000, 60).map((x) => drawBox([x, 230], 44, 110, 'black', 3)),
      drawBox([660, 215], 120, 110, 'steel'),
      drawCable('M400 175H520Q560 175 580 200T680 215', '#c8793f', 26),
      ['#d64541', '#d64541', '#f2f2f2', '#30343b', '#30343b'].map((color, index) =>
        drawCable(`M${560 + index * 20} 360V450`, color, 10),
      ),
      drawBox([600, 350], 130, 44, 'steel', 4),
      batteryScrews.map((position) => [drawBox(position, 80, 56, 'iron'), drawCrossHead(position)]),
      drawBox([600, 560], 700, 240, 'black', 14),
      drawBox([450, 560], 280, 150, 'steel', 4),
      drawGrooves([450, 560], 220, 96, 24),
    ],
  ),
  hinge: drawPicture(
    'blue',
    [
      drawBox([720, 60], 1200, 220, 'steel', 50),
      drawBox([720, 620], 1200, 680, 'steel', 60),
      drawBox([750, 650], 1170, 660, 'black', 30),
      drawBox([1030, 680], 520, 380, 'board'),
      drawLine('M560 490l38 30l-14 34l46 26l-6 44', 6, '#c9ced4'),
    ],
    [
      drawShape('M260 250H590V495H400V665H260Z', 'iron'),
      drawBox([700, 230], 380, 46, 'steel', 20),
      drawBox([425, 230], 350, 104, 'steel', 26),
      drawLine('M340 182V278M425 182V278M510 182V278', 4),
      hingeScrews.map((position) => drawCrossHead(position, 34)),
      drawCable('M800 150C800 330 700 330 740 420S900 470 920 570', '#3a3f47', 26),
      drawBox([920, 590], 150, 56, 'bronze', 5),
    ],
  ),
};
