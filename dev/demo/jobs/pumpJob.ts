import type { DemoJob, DemoStep } from '../demoJob';
import { PUMP_PICTURES as PICTURES, PUMP_POSITIONS as POSITIONS } from '../pictures/pumpPictures';

const ISOLATION_STEPS: DemoStep[] = [
  {
    note: 'Supply locked off. Brown, black, grey from left to right. Swap any two and the pump runs backwards.',
    picture: PICTURES.terminalBox,
    tags: ['wiring'],
    parts: [
      { name: 'M5 brass nut', positions: POSITIONS.terminalNuts, torqueNm: 2.5 },
      { name: 'Earth screw', positions: POSITIONS.earthScrew, torqueNm: 2 },
    ],
    storageLocation: 'Tray A',
    bagCount: 1,
  },
  {
    note: 'Drained about 4 litres through the bottom plug. Fit a new copper washer before refilling.',
    picture: PICTURES.drainPlug,
    tags: ['seals'],
    parts: [{ name: 'Drain plug', positions: POSITIONS.drainPlug, torqueNm: 18 }],
    storageLocation: 'Tray A',
    bagCount: 1,
  },
  {
    note: 'Coupling guard off. The slots face the walkway.',
    picture: PICTURES.couplingGuard,
    tags: ['screws'],
    parts: [{ name: 'M6×12 screw', positions: POSITIONS.guardScrews, torqueNm: 8 }],
    storageLocation: 'Tray A',
    bagCount: 1,
  },
];

const IMPELLER_STEPS: DemoStep[] = [
  {
    note: 'Cover off. The two long bolts sit at 12 and 6 o’clock. Tighten crosswise.',
    picture: PICTURES.cover,
    tags: ['screws'],
    parts: [
      { name: 'M8×25 bolt', positions: POSITIONS.shortBolts, torqueNm: 24 },
      { name: 'M8×40 bolt', positions: POSITIONS.longBolts, torqueNm: 24 },
    ],
    storageLocation: 'Tray B',
    bagCount: 2,
  },
  {
    note: 'Sensor lead runs behind the bracket, not over it.',
    picture: PICTURES.sensorLead,
    arrows: [{ tail: [1000, 230], head: [790, 390] }],
    tags: ['wiring'],
    parts: [{ name: 'M6×16 bolt', positions: POSITIONS.bracketBolts, torqueNm: 10 }],
    storageLocation: 'Tray B',
    bagCount: 1,
  },
  {
    note: 'Left-hand thread. Dished side of the washer faces the impeller.',
    picture: PICTURES.impeller,
    tags: ['orientation'],
    parts: [{ name: 'M16 nut and washer', positions: POSITIONS.impellerNut, torqueNm: 80 }],
    storageLocation: 'Tray B',
    bagCount: 1,
  },
  {
    note: 'Wear ring out. Its dowel hole goes at 12 o’clock. The key is loose in its slot, so hold it with grease.',
    picture: PICTURES.wearRing,
    arrows: [{ tail: [760, 130], head: [550, 240] }],
    tags: ['orientation'],
    parts: [
      { name: 'Wear ring', positions: POSITIONS.wearRing },
      { name: 'Shaft key', positions: POSITIONS.shaftKey },
    ],
    storageLocation: 'Tray B',
    bagCount: 1,
  },
];

const SEAL_STEP: DemoStep = {
  note: 'Spring, carbon face, then the seat with its white side to the carbon. Keep fingers off both faces.',
  picture: PICTURES.shaftSeal,
  tags: ['seals', 'orientation'],
  parts: [
    { name: 'Spring', positions: POSITIONS.sealSpring },
    { name: 'Carbon face', positions: POSITIONS.sealFace },
    { name: 'Ceramic seat', positions: POSITIONS.sealSeat },
  ],
  storageLocation: 'Clean box',
  bagCount: 1,
};

export const PUMP_JOB: DemoJob = {
  name: 'Coolant pump overhaul',
  description: 'Feeds the grinding line. It leaks at the shaft and has lost about a fifth of its pressure.',
  createdDaysAgo: 6,
  tasks: [
    {
      title: 'Drain and isolate',
      status: 'done',
      priority: 'high',
      sessions: [{ daysAgo: 5, startHour: 8, minutes: 35, steps: ISOLATION_STEPS }],
    },
    {
      title: 'Remove impeller',
      status: 'done',
      priority: 'high',
      sessions: [{ daysAgo: 4, startHour: 9, minutes: 132, steps: IMPELLER_STEPS }],
    },
    {
      title: 'Replace shaft seal',
      status: 'done',
      priority: 'critical',
      sessions: [{ daysAgo: 3, startHour: 13, minutes: 50, steps: [SEAL_STEP] }],
    },
    {
      title: 'Rebuild the pump',
      notes: 'Half of it is back together. Choose Reassemble in the project’s menu to carry on.',
      status: 'in_progress',
      priority: 'high',
      progress: 50,
      dueInDays: 0,
      sessions: [{ daysAgo: 1, startHour: 15, minutes: 85, refitCount: 4 }],
    },
    {
      title: 'Fit new coupling insert',
      notes: 'The supplier sent the wrong size. A replacement is on its way.',
      status: 'blocked',
      priority: 'critical',
      dueInDays: -2,
    },
    { title: 'Pressure test', status: 'todo', priority: 'medium', dueInDays: 3 },
  ],
};
