import { groupBy } from 'es-toolkit';
import { toRecordFact, type Fact, type Row } from '../ledger/facts';
import type { Deletion, Edit, Ledger } from '../ledger/ledger';
import { LEDGER_TABLES } from '../ledger/tables';

/** What a new device holds once the history has healed. */
interface Outcome {
  ledger: Ledger;
  rows: Row[];
  facts: Set<Fact>;
}

const wasDeleted = (ledger: Ledger, id: string) =>
  ledger.deletions.some(({ recordIds }) => recordIds.includes(id));

function wasRemovedByUser(ledger: Ledger, fact: Fact): boolean {
  return ledger.removedFacts.has(fact) || ledger.deletions.some(({ seenFacts }) => seenFacts.has(fact));
}

/** Returns the ids of the tags that a merge may have replaced, and of their links. */
function findMergeableIds({ createdRows, tagAliases }: Ledger): string[] {
  const tags = createdRows.filter((row) => row.table === 'tags');
  const isMergeable = (id: string) =>
    tags.some((tag) => tag.id !== id && tagAliases.findReachable([id]).has(tag.id));
  return createdRows.filter((row) => isMergeable(row.tagId ?? row.id)).map((row) => row.id);
}

/** Returns the ids of the records that the deletion of an ancestor may have removed unseen. */
function findCascadedIds(ledger: Ledger): string[] {
  return ledger.createdRows
    .filter((row) => LEDGER_TABLES[row.table].isDeletedWithParent)
    .map((row) => row.id)
    .filter((id) =>
      [...ledger.parents.findReachable([id])].some((ancestorId) => wasDeleted(ledger, ancestorId)),
    );
}

/** No record, word or photo is gone unless a user who had seen it removed it. */
function findLostWork({ ledger, facts }: Outcome): string[] {
  const linkIds = ledger.createdRows.filter((row) => row.table === 'entryTags').map((row) => row.id);
  const excusedFacts = [...findMergeableIds(ledger), ...linkIds, ...findCascadedIds(ledger)].map(
    toRecordFact,
  );
  return [...ledger.addedFacts].filter(
    (fact) => !facts.has(fact) && !wasRemovedByUser(ledger, fact) && !excusedFacts.includes(fact),
  );
}

/** An entry keeps each of its tags, or the tag that it was merged into. */
function findLostTagLinks({ ledger, rows }: Outcome): string[] {
  const deletedIds = ledger.deletions.flatMap((deletion) => deletion.recordIds);
  const accountedIds = new Set([...rows.map((row) => row.id), ...deletedIds]);
  return ledger.createdRows
    .filter((row) => row.table === 'entryTags' && ledger.addedFacts.has(toRecordFact(row.id)))
    .filter(({ entryId }) => !wasDeleted(ledger, entryId))
    .filter(
      ({ entryId, tagId }) =>
        ![...ledger.tagAliases.findReachable([tagId])].some((alias) =>
          accountedIds.has(`${entryId}_${alias}`),
        ),
    )
    .map((link) => link.id);
}

/** `edits` are those of one field, oldest first. */
function findWrongWinner({ ledger, facts }: Outcome, edits: Edit[]): string[] {
  const latestIndex = edits.findLastIndex((edit) => !edit.isDestroyed);
  const latestEdit = edits[latestIndex];
  if (!latestEdit || edits.slice(latestIndex).some(({ fact }) => facts.has(fact))) return [];

  const isOrderKnown = !edits.some((edit) => edit.isTimeUnknown);
  const actualFact = edits.find(({ fact }) => facts.has(fact))?.fact ?? 'nothing';
  const mustWin = wasDeleted(ledger, latestEdit.recordId)
    ? isOrderKnown && latestEdit.isWork && !wasRemovedByUser(ledger, latestEdit.fact)
    : isOrderKnown ||
      (ledger.replacedValues.findReachable([latestEdit.fact]).has(actualFact) && isUnique(edits, actualFact));
  return mustWin ? [`expected ${latestEdit.fact}, found ${actualFact}`] : [];
}

/** A user who sees a fact that was written twice may have seen either write. */
function isUnique(writes: { fact: Fact }[], fact: Fact): boolean {
  return writes.filter((write) => write.fact === fact).length === 1;
}

/** The later edit of a field stands. One made after seeing another beats it, whatever the clocks say. */
function findWrongWinners(outcome: Outcome): string[] {
  const mergeableIds = findMergeableIds(outcome.ledger);
  const removedIds = findCascadedIds(outcome.ledger).filter((id) => !outcome.facts.has(toRecordFact(id)));
  const edits = outcome.ledger.edits.filter(
    ({ recordId }) => ![...mergeableIds, ...removedIds].includes(recordId),
  );
  const editsByField = groupBy(edits, ({ recordId, field }) => `${recordId}.${field}`);
  return Object.values(editsByField).flatMap((fieldEdits) => findWrongWinner(outcome, fieldEdits));
}

/** Whether the deleting user had seen all the work that was ever done on or under the record. */
function coversAllWork(ledger: Ledger, deletion: Deletion, recordId: string): boolean {
  const creations = ledger.createdRows
    .filter(({ table, id }) => id === recordId || !LEDGER_TABLES[table].isDeletedWithParent)
    .map(({ id }) => ({ recordId: id, fact: toRecordFact(id) }));
  const writes = [...creations, ...ledger.edits.filter((edit) => edit.isWork)].filter((write) =>
    ledger.parents.findReachable([write.recordId]).has(recordId),
  );
  return writes.every((write) => {
    const deletions = deletion.knownDeletedIds.includes(write.recordId)
      ? ledger.deletions.filter(({ recordIds }) => recordIds.includes(write.recordId))
      : [deletion];
    return (
      deletions.every(({ seenFacts }) => seenFacts.has(write.fact)) &&
      isUnique(writes, write.fact) &&
      !ledger.destroyedDeletionIds.has(write.recordId)
    );
  });
}

function listDeletedSurvivors({ ledger, rows }: Outcome): Row[] {
  const mergeableIds = findMergeableIds(ledger);
  const createdIds = ledger.createdRows.map((row) => row.id);
  return rows.filter(
    ({ id }) => wasDeleted(ledger, id) && createdIds.includes(id) && !mergeableIds.includes(id),
  );
}

/** What was deleted on one device and untouched on the others stays deleted. */
function findResurrections(outcome: Outcome): string[] {
  const { ledger } = outcome;
  return listDeletedSurvivors(outcome)
    .filter(({ id }) => {
      const deletions = ledger.deletions.filter(({ recordIds }) => recordIds.includes(id));
      const isCovering = (deletion: Deletion) => coversAllWork(ledger, deletion, id);
      // A restore may have destroyed all but one of the record's deletions.
      return ledger.hasRestore ? deletions.every(isCovering) : deletions.some(isCovering);
    })
    .map(({ table, id }) => `${table} ${id}`);
}

/** The user is told of each record that survived its deletion, unless a restore undid the deletion. */
function findSilentRescues(outcome: Outcome): string[] {
  const { ledger, rows } = outcome;
  if (ledger.hasRestore) return [];
  const announcedIds = rows.filter((row) => row.table === 'rescues').map((notice) => notice.recordId);
  return listDeletedSurvivors(outcome)
    .filter(
      ({ table, id }) =>
        table !== 'entryTags' && !announcedIds.includes(id) && !ledger.dismissedRescueIds.has(id),
    )
    .map(({ table, id }) => `${table} ${id}`);
}

/** Each check compares the outcome with the ledger and returns its violations. */
export const ORACLE_CHECKS = {
  'lost work': findLostWork,
  'lost tag link': findLostTagLinks,
  'wrong winner': findWrongWinners,
  'resurrected record': findResurrections,
  'silent rescue': findSilentRescues,
};
