import { sortBy } from 'es-toolkit';
import type { Copy, Row } from '../ledger/facts';
import { LEDGER_TABLE_NAMES } from '../ledger/tables';
import type { Device } from './device';

/** Returns the synced rows, parents first. It bypasses the app's queries and the injected faults. */
export function readRows({ disk }: Device, tables = LEDGER_TABLE_NAMES): Row[] {
  return tables.flatMap((table) =>
    sortBy(disk.readTable(table), ['id']).map((row) => ({ ...row, id: row.id, table })),
  );
}

export function readUnsentRows({ disk }: Device): Row[] {
  return disk
    .readTable('outbox')
    .map(({ table, recordId, fields }) => ({ ...JSON.parse(fields), table, id: recordId }));
}

export function readDrafts({ disk }: Device): Copy['drafts'] {
  return disk.readTable('entryDrafts').map(({ draft }) => JSON.parse(draft));
}

/** Returns the rows that Undo would put back. */
function readHiddenRows({ disk }: Device): Row[] {
  const [deletion] = disk.readTable('pendingDeletions');
  const rowsByTable = JSON.parse(deletion?.rows ?? '{}');
  return LEDGER_TABLE_NAMES.flatMap(
    (table) => rowsByTable[table]?.map((row: Row) => ({ ...row, table })) ?? [],
  );
}

export function readCopy(device: Device): Copy {
  const rows = readRows(device);
  const hiddenRows = readHiddenRows(device);
  return {
    rows,
    unsentRows: [...readUnsentRows(device), ...hiddenRows],
    drafts: readDrafts(device),
    deletedIds: [...device.disk.readTable('tombstones'), ...hiddenRows].map((row) => row.id),
    photoIds: [...rows, ...hiddenRows]
      .filter((row) => device.disk.files.has(row.localUri))
      .map((row) => row.id),
  };
}
