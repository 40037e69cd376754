import { range } from 'es-toolkit';
import {
  drawBox,
  drawDisc,
  drawDot,
  drawLine,
  drawPicture,
  drawRing,
  drawShape,
  getPolarPosition,
  placeAt,
  type Position,
} from './canvas';
import { drawBoltHead, drawCable, drawCrossHead, drawGrooves, drawLooseBolt, drawNut } from './hardware';

const CENTER: Position = [520, 420];
const getBoltPosition = (degrees: number) => getPolarPosition(CENTER, 268, degrees);

export const PUMP_POSITIONS = {
  drainPlug: [[300, 545]],
  terminalNuts: [
    [450, 330],
    [600, 330],
    [750, 330],
  ],
  earthScrew: [[850, 540]],
  guardScrews: [
    [470, 335],
    [630, 335],
    [470, 555],
    [630, 555],
  ],
  shortBolts: [60, 120, 240, 300].map(getBoltPosition),
  longBolts: [0, 180].map(getBoltPosition),
  bracketBolts: [
    [700, 240],
    [700, 560],
  ],
  impellerNut: [CENTER],
  wearRing: [getPolarPosition(CENTER, 165, 300)],
  shaftKey: [[1020, 420]],
  sealSpring: [[360, 400]],
  sealFace: [[670, 400]],
  sealSeat: [[900, 400]],
} satisfies Record<string, Position[]>;

const PUMP_SET = [
  drawBox([620, 640], 1000, 44, 'iron'),
  drawBox([880, 590], 300, 60, 'bluePaint'),
  drawBox([540, 410], 340, 44, 'steel'),
  drawBox([880, 410], 380, 310, 'bluePaint', 36),
  drawGrooves([870, 410], 300, 240, 30),
  drawBox([1085, 410], 70, 290, 'black', 26),
  drawBox([860, 225], 160, 70, 'bluePaint'),
  drawBox([300, 190], 100, 130, 'bluePaint'),
  drawBox([300, 125], 190, 34, 'bluePaint'),
  drawBox([170, 410], 120, 120, 'bluePaint'),
  drawBox([110, 410], 34, 210, 'bluePaint'),
  drawBox([300, 420], 200, 400, 'bluePaint', 70),
  drawLine('M345 235V605', 4),
];
const GUARD = [
  drawBox([550, 450], 240, 330, 'yellowPaint', 22),
  drawGrooves([550, 445], 150, 120, 30),
  PUMP_POSITIONS.guardScrews.map((position) => drawCrossHead(position)),
];
const CASING = [
  drawBox([520, 90], 190, 130, 'bluePaint'),
  drawBox([520, 40], 300, 40, 'bluePaint'),
  drawShape('M330 640H710L760 770H280Z', 'bluePaint'),
  drawDisc(CENTER, 322, 'bluePaint'),
];
const OPEN_CASING = [
  CASING,
  drawRing(CENTER, 300, 236, 'steel'),
  drawDot(CENTER, 235),
  range(0, 360, 60).map((degrees) => drawDot(getBoltPosition(degrees), 15)),
];
const VANE = drawShape('M0 -55Q95 -85 118 -172L134 -160Q112 -58 14 -36Z', 'bronze');

export const PUMP_PICTURES = {
  drainPlug: drawPicture(
    'grey',
    [PUMP_SET, GUARD],
    [
      drawLine('M300 570V720', 12, '#7be08a'),
      drawShape('M160 700H440L415 780H185Z', 'black'),
      drawLine('M182 714H418', 16, '#7be08a'),
      PUMP_POSITIONS.drainPlug.map((position) => drawNut(position, 28, 'bronze')),
    ],
  ),
  terminalBox: drawPicture(
    'grey',
    [drawBox([600, 400], 1300, 600, 'bluePaint'), drawGrooves([600, 400], 1200, 520, 52)],
    [drawBox([600, 400], 740, 560, 'bluePaint', 44), drawBox([600, 400], 660, 480, 'black', 26)],
    [
      drawBox([600, 330], 480, 160, 'steel', 16),
      drawCable('M570 700C570 520 450 540 450 340', '#8a5230', 24),
      drawCable('M595 700C595 560 600 500 600 340', '#30343b', 24),
      drawCable('M620 700C620 500 750 540 750 340', '#9aa1a9', 24),
      drawCable('M640 700C650 580 760 600 850 540', '#8cc63f'),
      PUMP_POSITIONS.terminalNuts.map((position) => drawNut(position, 32, 'bronze')),
      PUMP_POSITIONS.earthScrew.map((position) => drawCrossHead(position, 28, 'bronze')),
      drawBox([605, 780], 90, 140, 'black'),
      drawBox([605, 690], 160, 70, 'iron'),
    ],
  ),
  couplingGuard: drawPicture('grey', PUMP_SET, [
    GUARD,
    PUMP_POSITIONS.drainPlug.map((position) => drawDot(position, 18)),
  ]),
  cover: drawPicture(
    'grey',
    CASING,
    [drawDisc(CENTER, 308, 'bluePaint'), drawLooseBolt([960, 300], 150), drawLooseBolt([1070, 300], 240)],
    [
      drawDisc(CENTER, 200, 'bluePaint'),
      drawDisc(CENTER, 128, 'steel'),
      drawDot(CENTER, 84),
      range(0, 360, 60).map((degrees) => drawBoltHead(getBoltPosition(degrees))),
    ],
  ),
  sensorLead: drawPicture(
    'grey',
    [drawBox([480, 400], 1100, 640, 'bluePaint', 120), drawLine('M120 90V710', 5)],
    [
      drawCable('M300 420C480 420 520 380 700 400S960 560 1240 520', '#e2762d', 24),
      drawNut([280, 420], 62, 'bronze'),
      drawBox([320, 420], 130, 56, 'black', 20),
    ],
    [
      drawBox([700, 400], 130, 440, 'steel', 22),
      drawLine('M638 330H762M638 470H762', 4),
      PUMP_POSITIONS.bracketBolts.map((position) => drawBoltHead(position)),
    ],
  ),
  impeller: drawPicture(
    'grey',
    [OPEN_CASING, drawDisc(CENTER, 214, 'bronze')],
    [
      range(0, 360, 60).map((degrees) => placeAt(CENTER, VANE, degrees)),
      drawDisc(CENTER, 78, 'bronze'),
      drawNut(CENTER, 48),
    ],
  ),
  wearRing: drawPicture(
    'grey',
    [OPEN_CASING, drawDisc(CENTER, 225, 'black')],
    [
      drawRing(CENTER, 185, 145, 'bronze'),
      drawDot(getPolarPosition(CENTER, 165, 0), 11),
      drawDisc(CENTER, 48, 'steel'),
      drawBox([520, 385], 24, 26, 'black', 2),
      PUMP_POSITIONS.shaftKey.map((position) => drawBox(position, 36, 170, 'steel', 18)),
    ],
  ),
  shaftSeal: drawPicture('grey', drawBox([600, 400], 1300, 90, 'steel'), [
    drawBox([200, 400], 40, 250, 'iron'),
    range(235, 480, 48).map((x) => drawCable(`M${x} 295L${x + 34} 505`, '#aab3bd', 16)),
    drawBox([620, 400], 70, 240, 'steel', 14),
    drawBox([675, 400], 56, 280, 'black'),
    drawBox([900, 400], 64, 300, 'steel'),
    drawLine('M872 258V542', 12, '#fbf7ee'),
    drawCable('M942 262V538', '#a4452f', 20),
  ]),
};
