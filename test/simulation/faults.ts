import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { Device } from './device/device';
import { readCopy, readUnsentRows } from './device/readCopy';
import type { World } from './world';

export const CLOCK_OFFSETS_MS = [0, 365 * millisecondsInDay, -365 * millisecondsInDay];
/** Past the lifetime of an access token, of an unreferenced upload, and of a refresh token. */
const IDLE_PERIODS_MS = [16 * millisecondsInMinute, 40 * millisecondsInDay, 200 * millisecondsInDay];

/** A fault between two steps. Those of a single request are in network/network.ts. */
export interface Fault {
  weight: number;
  inject(device: Device): unknown;
}

async function recordRestore({ ledger, server, devices }: World): Promise<void> {
  ledger.recordRestore([await server.readCopy(), ...devices.map(readCopy)]);
}

function startPartition(device: Device) {
  device.connectivity = device.world.random.pickItem(['offline', 'unreachable'] as const);
}

function scheduleKill(device: Device) {
  device.operationsUntilKill = device.world.random.drawInteger(1, 60);
}

function fillDisk(device: Device) {
  device.writesUntilDiskFull = device.world.random.drawInteger(0, 20);
}

function changeClock(device: Device) {
  const { random, ledger } = device.world;
  device.clockOffsetMs = random.pickItem(CLOCK_OFFSETS_MS);
  ledger.hasClockChange = true;
  ledger.markEditTimesUnknown(readUnsentRows(device));
}

async function expireTokens({ world }: Device) {
  world.clock.advance(world.random.pickItem(IDLE_PERIODS_MS));
  await world.server.runSweep();
}

export function backUpPhone(device: Device) {
  const restoreDisk = device.disk.createBackup();
  const pendingDeletion = device.disk.readTable('pendingDeletions').length > 0 && device.undoableDeletion;
  device.restoreBackup = () => {
    restoreDisk();
    // The backup predates any Undo, so the next launch completes the deletion.
    if (pendingDeletion) pendingDeletion.isUndone = false;
  };
}

async function restorePhone(device: Device) {
  device.restoreBackup!();
  await device.launchApp();
  await recordRestore(device.world);
}

function backUpServer({ world }: Device) {
  return world.server.createBackup();
}

async function restoreServer({ world }: Device) {
  await world.server.restoreDatabase();
  if (world.random.drawBoolean(0.8)) world.server.restoreMedia();
  await recordRestore(world);
}

/** A history enables or disables each group as a whole. */
export const FAULT_GROUPS: Fault[][] = [
  [{ weight: 3, inject: startPartition }],
  [{ weight: 3, inject: scheduleKill }],
  [{ weight: 2, inject: fillDisk }],
  [{ weight: 1, inject: changeClock }],
  [{ weight: 1, inject: expireTokens }],
  [
    { weight: 3, inject: backUpPhone },
    { weight: 2, inject: restorePhone },
  ],
  [
    { weight: 1, inject: backUpServer },
    { weight: 2, inject: restoreServer },
  ],
];
