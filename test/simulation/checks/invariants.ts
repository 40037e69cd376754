import { difference, groupBy, xor } from 'es-toolkit';
import { getFields } from '../../../protocol/records/metadata';
import { getPhotoPath } from '../../../src/services/photos/photoFiles';
import { getNextOccurrenceId } from '../../../src/services/repeats/occurrenceIds';
import { readRows } from '../device/readCopy';
import { findReachableRows, toRecordFact, type Copy, type Row } from '../ledger/facts';
import type { World } from '../world';

const QUEUE_TABLES = ['outbox', 'syncQueue', 'pendingDeletions', 'retainedRecords', 'entryDrafts'];

interface HealedState {
  world: World;
  serverCopy: Copy;
  /** The rows of the new device. */
  rows: Row[];
}

const filterRows = (rows: Row[], table: Row['table']) => rows.filter((row) => row.table === table);
const describeRow = ({ table, id }: Row) => `${table} ${id}`;

function serializeRow(row: Row): string {
  const fields = Object.keys(getFields(row.table)).map((name) => {
    // SQLite stores a boolean as an integer and an object as JSON.
    const value = typeof row[name] === 'boolean' ? Number(row[name]) : (row[name] ?? null);
    return `${name}=${typeof value === 'string' ? value : JSON.stringify(value)}`;
  });
  return `${describeRow(row)} ${fields.join()}`;
}

function findDuplicates(rows: Row[], getKey: (row: Row) => string): string[] {
  const groups = Object.values(groupBy(rows, getKey)).filter((group) => group.length > 1);
  return groups.map((group) => group.map(describeRow).join(', '));
}

function findUnequalCopies({ world, serverCopy }: HealedState): string[] {
  const serverRows = serverCopy.rows.map(serializeRow);
  return world.devices.flatMap((device) => {
    const deviceRows = readRows(device).map(serializeRow);
    return [
      ...difference(deviceRows, serverRows).map((row) => `${device.name} has ${row}`),
      ...difference(serverRows, deviceRows).map((row) => `${device.name} lacks ${row}`),
    ];
  });
}

function findQueuedItems({ world }: HealedState): string[] {
  return world.devices.flatMap(({ name, disk }) =>
    QUEUE_TABLES.flatMap((table) =>
      disk.readTable(table).map((row) => `${name} ${table} ${JSON.stringify(row)}`),
    ),
  );
}

function findDeviceFileMismatches({ world }: HealedState): string[] {
  return world.devices.flatMap((device) => {
    const expectedPaths = readRows(device, ['attachments'])
      .filter((photo) => photo.localUri)
      .flatMap(({ id, localUri }) => [localUri, getPhotoPath(device.account.userId, id, 'thumbnail')]);
    return xor(expectedPaths, [...device.disk.files.keys()]).map((path) => `${device.name} ${path}`);
  });
}

function findCorruptPhotos({ world }: HealedState): string[] {
  const filesByPath = groupBy(
    world.devices.flatMap(({ disk }) => [...disk.files]),
    ([path]) => path,
  );
  return Object.keys(filesByPath).filter(
    (path) => new Set(filesByPath[path].map(([, bytes]) => bytes.join())).size > 1,
  );
}

function findOrphanedServerFiles({ world, serverCopy, rows }: HealedState): string[] {
  const attachmentIds = filterRows(rows, 'attachments').map((photo) => photo.id);
  // The server keeps a file whose record it has never seen. It cannot know that a restore destroyed the record.
  const isRecordDestroyed = (id: string) =>
    !serverCopy.deletedIds.includes(id) && !world.ledger.addedFacts.has(toRecordFact(id));
  const orphanedIds = difference(serverCopy.photoIds, attachmentIds).filter((id) => !isRecordDestroyed(id));
  return [...orphanedIds, ...world.server.listStagedFileNames()];
}

function findInvalidTimers({ rows }: HealedState): string[] {
  const openSessions = filterRows(rows, 'timeSessions').filter((session) => session.endedAt === null);
  const isOnDoneTask = ({ taskId }: Row) => rows.some(({ id, status }) => id === taskId && status === 'done');
  return openSessions.filter((session) => openSessions.length > 1 || isOnDoneTask(session)).map(describeRow);
}

function findInvalidCompletions({ rows }: HealedState): string[] {
  const isValid = ({ status, progress, completedAt }: Row) =>
    status === 'done' ? progress === 100 && completedAt !== null : completedAt === null;
  return filterRows(rows, 'tasks')
    .filter((task) => !isValid(task))
    .map(describeRow);
}

function findReusableStepNumbers({ world, rows }: HealedState): string[] {
  return filterRows(rows, 'entries')
    .filter((entry) => !world.ledger.uncountedEntryIds.has(entry.id))
    .filter((entry) =>
      rows.some((task) => task.id === entry.taskId && task.lastStepNumber < entry.stepNumber),
    )
    .map(describeRow);
}

/** A completed repeat has its next task, unless a user deleted it or a restore destroyed it. */
function findMissingOccurrences({ world, serverCopy, rows }: HealedState): string[] {
  const knownIds = [...rows.map((row) => row.id), ...serverCopy.deletedIds];
  const hasNextTask = ({ id, hasRepeated }: Row) =>
    hasRepeated && (world.ledger.hasRestore || knownIds.includes(getNextOccurrenceId(id)));
  return filterRows(rows, 'tasks')
    .filter((task) => task.repeat && task.status === 'done' && !hasNextTask(task))
    .map(describeRow);
}

/** Each check holds for any healed state, whatever its history, and returns its violations. */
export const INVARIANT_CHECKS: Record<string, (state: HealedState) => string[]> = {
  'unequal copies': findUnequalCopies,
  'queued or refused item': findQueuedItems,
  'orphaned or missing device file': findDeviceFileMismatches,
  'orphaned server file': findOrphanedServerFiles,
  'corrupt photo': findCorruptPhotos,
  'record without parent': ({ rows }) => difference(rows, findReachableRows(rows)).map(describeRow),
  'invalid timer': findInvalidTimers,
  'invalid completion': findInvalidCompletions,
  'missing occurrence': findMissingOccurrences,
  'reusable step number': findReusableStepNumbers,
  'duplicate step number': ({ rows }) =>
    findDuplicates(filterRows(rows, 'entries'), (entry) =>
      [entry.taskId, entry.stepNumber, entry.stepSuffix].join(),
    ),
  'duplicate tag': ({ rows }) => findDuplicates(filterRows(rows, 'tags'), (tag) => tag.name.toLowerCase()),
  'server error': ({ world }) => world.server.takeLoggedErrors(),
};
