import { difference, differenceBy, intersection } from 'es-toolkit';
import {
  findSubtree,
  listCopyFacts,
  listDraftFacts,
  listParentIds,
  listRowFacts,
  listValueFacts,
  listWordFacts,
  toPhotoFact,
  toRecordFact,
  toValueFact,
  type Copy,
  type Fact,
  type Row,
} from './facts';
import { Graph } from './graph';
import { LEDGER_TABLES, listTrackedFields } from './tables';

export interface Edit {
  recordId: string;
  field: string;
  fact: Fact;
  /** The edit must outlive a deletion that had not seen it. */
  isWork: boolean;
  /** A fault made it impossible for the server to tell when the edit was made. */
  isTimeUnknown?: boolean;
  /** No copy held the value after a restore. */
  isDestroyed?: boolean;
}

export interface Deletion {
  recordIds: string[];
  /** The records that the device already knew to be deleted. */
  knownDeletedIds: string[];
  /** What the deleted records showed on the device, and the values that those had replaced. */
  seenFacts: Set<Fact>;
  isUndone: boolean;
}

/** What the users did and saw, in true order. It knows nothing of stamps, generations or merging. */
export class Ledger {
  /** The facts that users added, less those whose last copy a restore destroyed. */
  readonly addedFacts = new Set<Fact>();
  /** The facts that a user saw and removed, other than by deleting a record. */
  readonly removedFacts = new Set<Fact>();
  readonly createdRows: Row[] = [];
  readonly edits: Edit[] = [];
  /** The records whose deletion no copy held after a restore. */
  readonly destroyedDeletionIds = new Set<string>();
  /** The entries whose task no copy held with their step number counted, after a restore. */
  readonly uncountedEntryIds = new Set<string>();
  readonly dismissedRescueIds = new Set<string>();
  /** From a record's id to its parents' ids. */
  readonly parents = new Graph();
  /** From a value to the one that its author saw and replaced. */
  readonly replacedValues = new Graph();
  /** Joins the ids and names of tags that may have been merged. */
  readonly tagAliases = new Graph();
  hasRestore = false;
  hasClockChange = false;
  private readonly allDeletions: Deletion[] = [];
  private valueCount = 0;

  get deletions(): Deletion[] {
    return this.allDeletions.filter((deletion) => !deletion.isUndone);
  }

  createUniqueNumber(): number {
    this.valueCount += 1;
    return this.valueCount;
  }

  recordReplacement(previousFacts: Fact[], nextFacts: Fact[]): void {
    difference(nextFacts, previousFacts).forEach((fact) => this.addedFacts.add(fact));
    difference(previousFacts, nextFacts).forEach((fact) => this.removedFacts.add(fact));
  }

  recordCreation(row: Row): void {
    this.createdRows.push(row);
    this.addedFacts.add(toRecordFact(row.id));
    listParentIds(row).forEach((parentId) => this.parents.addEdge(row.id, parentId));
    this.recordEdit({ table: row.table, id: row.id }, row);
  }

  /** Records the tasks that a repeat or a repeated job created, which can also happen during a pull. */
  recordCopiedTasks(rows: Row[]): void {
    const copiedTasks = rows.filter((row) => row.earlierTaskId);
    for (const { table, id, projectId } of differenceBy(copiedTasks, this.createdRows, (row) => row.id)) {
      this.recordCreation({ table, id, projectId });
    }
  }

  /** `baseline` is the record as the user saw it. */
  recordEdit(baseline: Row, values: Record<string, any>): void {
    const { table, id } = baseline;
    this.recordReplacement(listWordFacts(baseline), listWordFacts({ ...baseline, ...values }));
    if (table === 'tags') this.recordTagAlias(id, values.name.toLowerCase());

    for (const field of listTrackedFields(table)) {
      if ((values[field] ?? baseline[field]) === baseline[field]) continue;
      const fact = toValueFact(id, field, values[field]);
      this.edits.push({ recordId: id, field, fact, isWork: !LEDGER_TABLES[table].settings?.includes(field) });
      this.replacedValues.addEdge(fact, toValueFact(id, field, baseline[field]));
    }
  }

  recordTagAlias(first: string, second: string): void {
    this.tagAliases.addEdge(first, second);
    this.tagAliases.addEdge(second, first);
  }

  /** `copy` is the deleting device just before the deletion. */
  recordDeletion(copy: Copy, rootId: string): Deletion {
    const rows = findSubtree(copy.rows, rootId);
    const recordIds = rows.map((row) => row.id);
    const drafts = copy.drafts.filter((draft) => recordIds.includes(draft.entryId ?? draft.taskId));
    const shownFacts = [
      ...rows.flatMap(listRowFacts),
      ...recordIds.map(toPhotoFact),
      ...drafts.flatMap(listDraftFacts),
    ];
    const deletion = {
      recordIds,
      knownDeletedIds: copy.deletedIds,
      seenFacts: this.replacedValues.findReachable(shownFacts),
      isUndone: false,
    };
    this.allDeletions.push(deletion);
    return deletion;
  }

  markEditTimesUnknown(unsentRows: Row[]): void {
    const facts = new Set(unsentRows.flatMap(listValueFacts));
    for (const edit of this.edits) edit.isTimeUnknown ||= facts.has(edit.fact);
  }

  /** Excuses what none of `copies`, which are the server and all devices after a restore, holds. */
  recordRestore(copies: Copy[]): void {
    this.hasRestore = true;
    const survivingRows = copies.flatMap(({ rows, unsentRows }) => [...rows, ...unsentRows]);
    for (const { id, taskId, stepNumber } of this.createdRows.filter((row) => row.table === 'entries')) {
      const isCounted = survivingRows.some((row) => row.id === taskId && row.lastStepNumber >= stepNumber);
      if (!isCounted) this.uncountedEntryIds.add(id);
    }

    // A file is no copy of a photo once no device can learn of it.
    const recordIds = survivingRows.map((row) => row.id);
    const survivingFacts = new Set(
      copies.flatMap((copy) => listCopyFacts({ ...copy, photoIds: intersection(copy.photoIds, recordIds) })),
    );
    for (const fact of this.addedFacts) if (!survivingFacts.has(fact)) this.addedFacts.delete(fact);
    for (const edit of this.edits) {
      edit.isDestroyed ||= !survivingFacts.has(edit.fact);
      // An edit that is sent again is dated with the device's current clock offset.
      edit.isTimeUnknown ||= this.hasClockChange;
    }

    const deletedIds = this.allDeletions.flatMap((deletion) => deletion.recordIds);
    const survivingIds = copies.flatMap((copy) => copy.deletedIds);
    difference(deletedIds, survivingIds).forEach((id) => this.destroyedDeletionIds.add(id));
  }
}
