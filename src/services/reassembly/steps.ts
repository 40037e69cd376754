import { getTableColumns, sql } from 'drizzle-orm';
import { groupBy, pick, unionBy } from 'es-toolkit';
import type { Db } from '../../db/database';
import { selectJsonList } from '../../db/jsonSql';
import { definePreparedQuery } from '../../db/preparedQuery';
import type { Entry } from '../../db/rows';
import { bagScans, entries, tasks } from '../../db/schema/syncedTables';
import { selectSingleRow } from '../../db/singleRow';
import { getScopeKey, getScopeSource, type EntryScope, type ScopeKey } from '../entries/entryScope';
import { addBags, getOwnBag, selectAttachedBags, type Bag } from '../labels/bags';
import { sortForReassembly, type OrderedFields, type Ranked } from './order';

/** More than a row can show. Whole notes would make a large project slow to load. */
const NOTE_EXCERPT_LENGTH = 200;

const PART_NAMES = sql<string | null>`(
  SELECT group_concat(name, ', ')
  FROM (SELECT name FROM parts WHERE parts.entryId = entries.id ORDER BY parts."order", parts.id))`;

export type StepStatus = 'pending' | 'refitted' | NonNullable<Entry['skipReason']>;

export interface StepBag extends Bag {
  scannedAt: number | null;
}

interface StepRow
  extends
    Ranked<OrderedFields>,
    Pick<Entry, 'shortCode' | 'printedAt' | 'storageLocation' | 'refittedAt' | 'skipReason'> {
  taskTitle: string;
  noteExcerpt: string;
  /** Separated by commas. `null` for a step without parts. */
  partNames: string | null;
}

export interface ReassemblyStep extends StepRow {
  status: StepStatus;
  bags: StepBag[];
}

const STEP_COLUMNS = {
  id: entries.id,
  taskId: entries.taskId,
  stepNumber: entries.stepNumber,
  stepSuffix: entries.stepSuffix,
  createdAt: entries.createdAt,
  reassemblyRank: entries.reassemblyRank,
  shortCode: entries.shortCode,
  printedAt: entries.printedAt,
  storageLocation: entries.storageLocation,
  refittedAt: entries.refittedAt,
  skipReason: entries.skipReason,
  taskTitle: tasks.title,
  noteExcerpt: sql<string>`substr(${entries.note}, 1, ${NOTE_EXCERPT_LENGTH})`,
  partNames: PART_NAMES,
};

const getStepsQuery = definePreparedQuery((db, key: ScopeKey) => {
  const source = getScopeSource(key);
  const hasEntryInScope = sql`entryId IN (SELECT entries.id FROM ${source})`;
  return selectSingleRow(db, {
    steps: selectJsonList(STEP_COLUMNS, source),
    bags: selectAttachedBags(hasEntryInScope),
    scans: selectJsonList(
      pick(getTableColumns(bagScans), ['entryId', 'bagId', 'createdAt']),
      sql`bagScans WHERE ${hasEntryInScope}`,
    ),
  });
});

/** Returns when the last bag was scanned, or `null` if there is none or one is missing. */
function getLastScanTime(bags: StepBag[]): number | null {
  const scanTimes = bags.flatMap((bag) => bag.scannedAt ?? []);
  return bags.length > 0 && scanTimes.length === bags.length ? Math.max(...scanTimes) : null;
}

function joinScans(row: StepRow & { bags: Bag[] }, scans: { bagId: string; createdAt: number }[]): StepBag[] {
  const scanTimeByBag = new Map(scans.map((scan) => [scan.bagId, scan.createdAt]));
  // A scan proves that the entry's own label exists, even if it was shared as an image or copied by hand.
  const scannedOwnBags = scanTimeByBag.has(row.id) ? [getOwnBag(row)] : [];
  const bags = unionBy(scannedOwnBags, row.bags, (bag) => bag.id);
  return bags.map((bag) => ({ ...bag, scannedAt: scanTimeByBag.get(bag.id) ?? null }));
}

/** In reassembly order. */
export async function selectSteps(db: Db, scope: EntryScope): Promise<ReassemblyStep[]> {
  const rows = await getStepsQuery(db, getScopeKey(scope)).get(scope);
  const scansByEntry = groupBy(rows.scans, (scan) => scan.entryId);
  return addBags(sortForReassembly(rows.steps), rows.bags).map((row) => {
    const bags = joinScans(row, scansByEntry[row.id] ?? []);
    // If two devices each scanned some of the bags, neither has set `refittedAt`.
    const refittedAt = row.refittedAt ?? getLastScanTime(bags);
    return {
      ...row,
      bags,
      refittedAt,
      status: refittedAt === null ? (row.skipReason ?? 'pending') : 'refitted',
    };
  });
}

export async function selectStep(db: Db, entryId: string): Promise<ReassemblyStep | null> {
  const [step] = await selectSteps(db, { entryId });
  return step ?? null;
}

export function isFinished({ status }: ReassemblyStep): boolean {
  return status === 'refitted' || status === 'nothingToRefit';
}

/** Whether starting over would change the step. */
export function hasProgress({ status, bags }: ReassemblyStep): boolean {
  return status === 'refitted' || status === 'leftOver' || bags.some((bag) => bag.scannedAt !== null);
}
