import type { DemoJob, DemoStep } from '../demoJob';
import { LATHE_PICTURES as PICTURES, LATHE_POSITIONS as POSITIONS } from '../pictures/lathePictures';

const COVER_STEP: DemoStep = {
  note: 'Both levers to the left, or the cover will not come off. The bottom right screw is below the oil level and has a copper washer.',
  picture: PICTURES.cover,
  tags: ['screws', 'seals'],
  parts: [
    { name: 'M6×20 cap screw', positions: POSITIONS.coverScrews, torqueNm: 10 },
    { name: 'M6×25 with washer', positions: POSITIONS.sealedScrew, torqueNm: 12 },
  ],
  storageLocation: 'Red bin',
  bagCount: 1,
};

const CHANGE_GEAR_STEP: DemoStep = {
  note: 'Marked both meshes with red paint before lifting the gears. The bronze idler goes in the middle.',
  picture: PICTURES.changeGears,
  tags: ['gears', 'orientation'],
  parts: [
    { name: '24-tooth gear', positions: POSITIONS.driveGear, torqueNm: 35 },
    { name: '40-tooth idler', positions: POSITIONS.idlerGear, torqueNm: 35 },
    { name: '32-tooth gear', positions: POSITIONS.outputGear, torqueNm: 35 },
  ],
  storageLocation: 'Shelf 2',
  bagCount: 3,
};

const LAYSHAFT_STEP: DemoStep = {
  note: 'Layshaft from the chuck end: circlip, thrust washer, cluster with its big gear first, spacer.',
  picture: PICTURES.layshaft,
  tags: ['gears'],
  parts: [
    { name: '20 mm circlip', positions: POSITIONS.circlip },
    { name: 'Thrust washer', positions: POSITIONS.thrustWasher },
    { name: 'Cluster gear', positions: POSITIONS.clusterGear },
    { name: 'Spacer', positions: POSITIONS.spacer },
  ],
  storageLocation: 'Shelf 2',
  bagCount: 0,
};

export const LATHE_JOB: DemoJob = {
  name: 'Lathe gearbox',
  description: 'The toolroom lathe. Its feed gearbox knocks in the two slowest ranges.',
  createdDaysAgo: 40,
  meterReadings: [
    { daysAgo: 40, value: 1810, unit: 'hours' },
    { daysAgo: 24, value: 1902, unit: 'hours' },
    { daysAgo: 9, value: 1985, unit: 'hours' },
  ],
  tasks: [
    {
      title: 'Open the gearbox',
      status: 'done',
      priority: 'medium',
      sessions: [{ daysAgo: 9, startHour: 10, minutes: 40, steps: [COVER_STEP] }],
    },
    {
      title: 'Strip the gear train',
      status: 'in_progress',
      priority: 'high',
      progress: 60,
      dueInDays: 6,
      sessions: [
        { daysAgo: 8, startHour: 9, minutes: 95, steps: [CHANGE_GEAR_STEP] },
        { daysAgo: 2, startHour: 14, minutes: 110, steps: [LAYSHAFT_STEP] },
      ],
    },
    { title: 'Press in new bushes', status: 'todo', priority: 'medium', dueInDays: 10 },
    {
      title: 'Change the headstock oil',
      notes: 'ISO VG 68, to the middle of the sight glass.',
      status: 'todo',
      priority: 'low',
      dueInDays: 21,
      dueMeter: 2000,
      repeat: { origin: 'completion', calendarInterval: { count: 6, unit: 'month' }, meterInterval: 500 },
    },
  ],
};
