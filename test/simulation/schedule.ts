import { ACTIONS, runAction } from './actions';
import { addEntry } from './actions/entries';
import { addProject } from './actions/projects';
import { addTask } from './actions/tasks';
import type { Device } from './device/device';
import { runJobs, type JobName } from './device/jobs';
import { backUpPhone, CLOCK_OFFSETS_MS, FAULT_GROUPS } from './faults';
import type { RequestFault, World } from './world';

const MIN_STEP_COUNT = 20;
const MAX_STEP_COUNT = 50;
const PAGE_SIZES = [undefined, undefined, 2, 5];
const REQUEST_FAULTS: RequestFault[] = [
  'lost request',
  'lost reply',
  'repeated',
  'late',
  'killed',
  'interleaved',
];
const JOB_SEQUENCES: JobName[][] = [
  ['records'],
  ['records'],
  ['uploads'],
  ['uploads', 'records'],
  ['records', 'downloads'],
  ['records', 'uploads', 'downloads'],
];

/** While a request is in flight, the user keeps working, and other jobs and devices keep syncing. */
export async function interleaveWork(device: Device): Promise<void> {
  const { random, devices } = device.world;
  const actingDevice = random.pickItem([device, device, ...devices]);
  if (random.drawBoolean(0.8)) await runAction(actingDevice, ACTIONS);
  if (random.drawBoolean()) await runJobs(actingDevice, random.pickItem(JOB_SEQUENCES));
}

/** Gives all devices the same few records to collide on, and makes the first backups. */
export async function setUpSharedRecords({ devices, server, random }: World): Promise<void> {
  for (const device of devices) {
    device.clockOffsetMs = random.pickItem([0, ...CLOCK_OFFSETS_MS]);
    await device.launchApp();
  }
  for (const run of [addProject, addTask, addTask, addEntry, addEntry]) {
    await runAction(devices[0], [{ weight: 1, run }]);
  }

  const isFirstBackupEmpty = random.drawBoolean(0.3);
  if (isFirstBackupEmpty) await server.createBackup();
  for (const device of devices) {
    await runJobs(device, ['uploads', 'records']);
    backUpPhone(device);
  }
  if (!isFirstBackupEmpty) await server.createBackup();
}

/** Each history draws its own mix of actions and faults, which reaches rare states sooner than one mix. */
export async function runRandomSteps(world: World): Promise<void> {
  const { random, devices } = world;
  const actions = ACTIONS.map((action) => ({
    ...action,
    weight: action.weight * random.pickItem([0.2, 1, 3]),
  }));
  const faults = FAULT_GROUPS.filter(() => random.drawBoolean()).flat();
  world.pageSize = random.pickItem(PAGE_SIZES);
  world.requestFaults = [
    { fault: null, weight: 50 },
    ...REQUEST_FAULTS.map((fault) => ({
      fault,
      weight: random.pickItem(fault === 'interleaved' ? [2, 10] : [0, 1, 4]),
    })),
  ];

  for (
    let remainingSteps = random.drawInteger(MIN_STEP_COUNT, MAX_STEP_COUNT);
    remainingSteps > 0;
    remainingSteps -= 1
  ) {
    const device = random.pickItem(devices);
    if (random.drawBoolean(0.2)) device.endFaults();
    if (random.drawBoolean(0.2)) await world.lateRequests.shift()?.();

    if (faults.length > 0 && random.drawBoolean(0.17)) {
      const { inject } = random.pickWeighted(faults);
      device.logEvent(`FAULT ${inject.name}`);
      await inject(device);
    } else if (random.drawBoolean(0.62)) {
      await runAction(device, actions);
    } else {
      device.logEvent('sync');
      await runJobs(device, random.pickItem(JOB_SEQUENCES));
    }

    for (const killedDevice of devices.filter(({ isKilled }) => isKilled)) await killedDevice.launchApp();
  }
}
