import { sql } from 'drizzle-orm';
import { keyBy, pick } from 'es-toolkit';
import { getFields, getParents, getReferenceFieldNames } from '../../../protocol/records/metadata';
import type { TableName } from '../../../protocol/records/tables';
import { isInList } from '../../db/bulkSql';
import type { Db } from '../../db/database';
import { findSubtrees, findWithAncestors, flattenRows, selectRows } from '../../db/readRecords';
import type { Row, RowsByTable } from '../../db/rows';
import { formatStepNumber } from '../entries/stepNumbers';
import { BACKUP_TABLES } from './backupFormat';

/** In UTF-16 code units, each of which takes at most three bytes. */
const RECORD_FILE_LENGTH = 2_000_000;

export interface PhotoLocation {
  id: string;
  project: string;
  task: string;
  step: string;
}

async function findProjectRows(db: Db, projectId: string): Promise<RowsByTable> {
  const subtree = flattenRows(await findSubtrees(db, 'projects', [projectId]));
  const subtreeIds = subtree.map(({ row }) => row.id);
  const recordIds = new Set(subtreeIds);
  for (const table of BACKUP_TABLES) {
    for (const fieldName of getReferenceFieldNames(table)) {
      const referringRows = await selectRows(db, table, isInList(sql.identifier(fieldName), subtreeIds));
      referringRows.forEach((row) => recordIds.add(row.id));
    }
  }
  return findWithAncestors(db, [...recordIds]);
}

/** Returns the whole account, or a project's subtree with the records that refer to it, and all their parents. */
export async function readBackupRows(db: Db, projectId?: string): Promise<RowsByTable> {
  const projectRows = projectId === undefined ? null : await findProjectRows(db, projectId);
  const rowsByTable = new Map<TableName, Row[]>();
  const includedIds = new Set<string>();

  for (const table of BACKUP_TABLES) {
    const allRows: Row[] = projectRows ? (projectRows[table] ?? []) : await selectRows(db, table);
    // An unfinished pull can leave a child without its parent.
    const rows = allRows.filter((row) => getParents(table, row).every(({ id }) => includedIds.has(id)));
    rows.forEach((row) => includedIds.add(row.id));
    rowsByTable.set(table, rows);
  }
  return Object.fromEntries(rowsByTable);
}

/** Yields the text of each record file: a JSON array with one record a line. */
export function* serializeRecordFiles(table: TableName, rows: Record<string, unknown>[]): Generator<string> {
  // `remotePath` is valid on one server only.
  const fieldNames = Object.keys(getFields(table)).filter((name) => name !== 'remotePath');
  let lines: string[] = [];
  let fileLength = 0;

  for (const [index, row] of rows.entries()) {
    const line = JSON.stringify(pick(row, ['id', ...fieldNames, 'stamps']));
    lines.push(line);
    fileLength += line.length;
    if (fileLength < RECORD_FILE_LENGTH && index < rows.length - 1) continue;
    yield `[\n${lines.join(',\n')}\n]\n`;
    lines = [];
    fileLength = 0;
  }
}

export function locatePhotos(rows: RowsByTable, photos: Row<'attachments'>[]): PhotoLocation[] {
  const entryById = keyBy(rows.entries ?? [], (entry) => entry.id);
  const taskById = keyBy(rows.tasks ?? [], (task) => task.id);
  const projectById = keyBy(rows.projects ?? [], (project) => project.id);

  return photos.flatMap(({ id, entryId }) => {
    const entry = entryById[entryId];
    const task = entry && taskById[entry.taskId];
    const project = task && projectById[task.projectId];
    return project ? [{ id, project: project.name, task: task.title, step: formatStepNumber(entry) }] : [];
  });
}
