import type { DemoJob, DemoStep } from '../demoJob';
import { LAPTOP_PICTURES as PICTURES, LAPTOP_POSITIONS as POSITIONS } from '../pictures/laptopPictures';

const OPENING_STEPS: DemoStep[] = [
  {
    note: 'The three long screws go along the hinge. One of them at the front would come through the palm rest.',
    picture: PICTURES.bottomCover,
    tags: ['screws'],
    parts: [
      { name: 'M2×4 screw', positions: POSITIONS.shortScrews, torqueNm: 0.2 },
      { name: 'M2×8 screw', positions: POSITIONS.longScrews, torqueNm: 0.2 },
    ],
    storageLocation: 'Magnetic mat',
    bagCount: 2,
  },
  {
    note: 'Battery unplugged first, so it is plugged in last. Red wires to the left.',
    picture: PICTURES.battery,
    arrows: [{ tail: [400, 410], head: [545, 400] }],
    tags: ['wiring', 'screws'],
    parts: [{ name: 'M2×3 screw', positions: POSITIONS.batteryScrews, torqueNm: 0.15 }],
    storageLocation: 'Magnetic mat',
    bagCount: 1,
  },
];

const HINGE_STEP: DemoStep = {
  note: 'The frame has cracked beside the inner screw. The display cable passes over the hinge pin.',
  picture: PICTURES.hinge,
  arrows: [{ tail: [480, 740], head: [590, 590] }],
  tags: ['wiring', 'screws'],
  parts: [{ name: 'M2.5×5 screw', positions: POSITIONS.hingeScrews, torqueNm: 0.35 }],
  storageLocation: 'Drawer 3',
  bagCount: 1,
};

export const LAPTOP_JOB: DemoJob = {
  name: 'Laptop hinge repair',
  description: 'The 14-inch from the front office. The case lifts when the lid opens.',
  createdDaysAgo: 13,
  tasks: [
    {
      title: 'Open the case',
      status: 'done',
      priority: 'medium',
      sessions: [{ daysAgo: 12, startHour: 11, minutes: 25, steps: OPENING_STEPS }],
    },
    {
      title: 'Remove the hinge',
      status: 'done',
      priority: 'medium',
      sessions: [{ daysAgo: 12, startHour: 13, minutes: 65, steps: [HINGE_STEP] }],
    },
    { title: 'Bond the cracked frame', notes: 'The epoxy needs 24 hours.', status: 'todo', priority: 'low' },
  ],
};
