import type { TableName } from '../../../protocol/records/tables';
import { getRow } from '../../../src/db/readRecords';
import { retainRecord } from '../../../src/services/openForms';
import type { Device } from '../device/device';
import { runJobs } from '../device/jobs';
import { readCopy, readRows } from '../device/readCopy';
import { findReachableRows, splitWords, type Row } from '../ledger/facts';

/** How often a user picks the first record of a table, so that devices collide on it. */
const COLLISION_PROBABILITY = 0.6;

export type ActionContext = ReturnType<typeof createActionContext>;

/** Something that a user does. It calls a use case and, if that succeeds, tells the ledger. */
export interface Action {
  weight: number;
  /** The action is available only while the device shows a record of this table. */
  requires?: TableName;
  run(context: ActionContext): Promise<void>;
}

export function createActionContext(device: Device) {
  const { account, world } = device;
  const { random, ledger } = world;
  const shownRows = findReachableRows(readRows(device));
  ledger.recordCopiedTasks(shownRows);
  const listRows = (table: TableName) => shownRows.filter((row) => row.table === table);
  const createWord = () => `w${ledger.createUniqueNumber()}`;

  /** Call it between opening a form and saving it. */
  async function syncSometimes(): Promise<void> {
    if (random.drawBoolean(0.25)) await runJobs(device, ['records']);
    // Another user may have saved meanwhile, and the ledger cannot order edits with equal times.
    world.clock.advance(1);
  }

  return {
    device,
    account,
    random,
    ledger,
    listRows,
    createWord,
    syncSometimes,

    async pickRow<Table extends TableName>(table: Table) {
      const rows = listRows(table);
      const { id } = random.drawBoolean(COLLISION_PROBABILITY) ? rows[0] : random.pickItem(rows);
      return { ...(await account.database.read((db) => getRow(db, table, id))), table };
    },

    /** Adds a unique word, and sometimes removes others. */
    editText(text: string): string {
      const keptWords = splitWords(text).filter(() => random.drawBoolean(0.8));
      return [...keptWords, createWord()].join(' ');
    },

    /** Runs `submitForm` for a form that retains its record, as the editing screens do. */
    async runForm<Result>(recordId: string, submitForm: () => Promise<Result>): Promise<Result> {
      const releaseRecord = retainRecord(account, recordId);
      await syncSometimes();
      return submitForm().finally(releaseRecord);
    },

    recordCreation(row: Row): void {
      device.logEvent(`  created ${JSON.stringify(row)}`);
      ledger.recordCreation(row);
    },

    recordEdit(baseline: Row, values: object): void {
      device.logEvent(`  edited ${baseline.table} ${baseline.id} ${JSON.stringify(values)}`);
      ledger.recordEdit(baseline, values);
    },

    /** Runs `deleteRecord`, and records what the device showed of the record until then. */
    async recordDeletion({ table, id }: Row, deleteRecord: () => Promise<unknown>) {
      const copy = readCopy(device);
      await deleteRecord();
      device.logEvent(`  deleted ${table} ${id}`);
      return ledger.recordDeletion(copy, id);
    },
  };
}
