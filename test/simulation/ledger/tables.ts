import type { TableName } from '../../../protocol/records/tables';

/** The simulation must give the fields named here values that are unique within their record. */
interface LedgerTable {
  /** The fields that hold the ids of the record's parents. */
  parents?: string[];
  /** No word of these fields may be lost, and an edit outlives a deletion that had not seen it. */
  texts?: string[];
  /** The later edit wins, and outlives a deletion that had not seen it. */
  work?: string[];
  /** The later edit wins. */
  settings?: string[];
  /** The record rescues nothing: an ancestor's deletion removes it even if it had not seen it. */
  isDeletedWithParent?: boolean;
}

/** What the product promises about each table, parents first. It is not derived from the protocol. */
export const LEDGER_TABLES: Record<TableName, LedgerTable> = {
  projects: { texts: ['description'], work: ['name'] },
  tasks: { parents: ['projectId'], texts: ['notes'], work: ['title'], settings: ['dueDate'] },
  timeSessions: { parents: ['taskId'], work: ['startedAt', 'endedAt'] },
  entries: {
    parents: ['taskId'],
    texts: ['note'],
    settings: ['stepNumber', 'shortCode', 'storageLocation', 'printedAt'],
  },
  attachments: { parents: ['entryId'] },
  parts: { parents: ['entryId'], work: ['name', 'count', 'torque'] },
  pins: { parents: ['attachmentId', 'partId'], settings: ['position'], isDeletedWithParent: true },
  arrows: { parents: ['attachmentId'], settings: ['tail', 'head'], isDeletedWithParent: true },
  tags: { work: ['name'] },
  entryTags: { parents: ['entryId', 'tagId'] },
  meterReadings: { parents: ['projectId'], settings: ['value'] },
  preprintedLabels: { settings: ['shortCode'] },
  labelClaims: { parents: ['labelId'] },
  bagScans: { parents: ['entryId'] },
  textConflicts: { parents: ['recordId'], texts: ['text'] },
  rescues: { parents: ['recordId'] },
};

export const LEDGER_TABLE_NAMES = Object.keys(LEDGER_TABLES) as TableName[];

export function listTrackedFields(table: TableName): string[] {
  const { texts = [], work = [], settings = [] } = LEDGER_TABLES[table];
  return [...texts, ...work, ...settings];
}
