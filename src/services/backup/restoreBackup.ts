import { chunk } from 'es-toolkit';
import { getParents } from '../../../protocol/records/metadata';
import { ROWS_PER_STATEMENT } from '../../db/bulkSql';
import type { Transaction } from '../../db/database';
import { restoreRecords } from '../../db/writeRecords';
import type { AccountContext } from '../accountContext';
import { commitPendingDeletion } from '../deletion/deleteRecords';
import { enforceRules } from '../enforceRules';
import { enforceUniqueStepNumbers } from '../entries/stepNumbers';
import { enqueueUploads } from '../photos/enqueuePhotos';
import { BACKUP_TABLES } from './backupFormat';
import { reportProgress, type JobOptions } from './jobProgress';
import type { Backup } from './openBackup';
import { planRestore, type PlannedRecord } from './planRestore';
import { createPhotoExtractor, linkPhotoFiles } from './restorePhotos';

interface RestoreOptions extends JobOptions {
  /** Syncs, and resolves to whether the device now has all of the server's changes. */
  trySync: () => Promise<boolean>;
}

/**
 * Returns the changed records with their ancestors. Without a sync, any other record may have been deleted
 * elsewhere, so those are sent too, except where that would bring back a photo without its file.
 */
function selectRecordsToSend(plan: PlannedRecord[], backup: Backup, isSynced: boolean): PlannedRecord[] {
  const missingPhotoIds = new Set(backup.manifest.missingPhotoIds);
  const selectedIds = new Set<string>();
  for (const { table, id, fields, outcome } of [...plan].reverse()) {
    const requiredIds = [id, ...getParents(table, fields).map((parent) => parent.id)];
    const needsResend = !isSynced && !requiredIds.some((requiredId) => missingPhotoIds.has(requiredId));
    if (outcome !== 'unchanged' || needsResend || selectedIds.has(id)) {
      requiredIds.forEach((requiredId) => selectedIds.add(requiredId));
    }
  }
  return plan.filter((record) => selectedIds.has(record.id));
}

async function writeRecords(tx: Transaction, records: PlannedRecord[], options: JobOptions): Promise<void> {
  for (const table of BACKUP_TABLES) {
    const tableRecords = records.filter((record) => record.table === table);
    for (const batch of chunk(tableRecords, ROWS_PER_STATEMENT)) {
      await reportProgress(options, 1);
      await restoreRecords(tx, table, batch);
    }
  }
}

function listTaskIds(plan: PlannedRecord[]): string[] {
  return plan.filter((record) => record.table === 'tasks').map((task) => task.id);
}

function listInsertedPhotoIds(plan: PlannedRecord[], { photoIds }: Backup): string[] {
  const insertedRecords = plan.filter(({ outcome }) => outcome === 'added' || outcome === 'undeleted');
  const insertedIds = new Set(insertedRecords.map((record) => record.id));
  return photoIds.filter((id) => insertedIds.has(id));
}

/** Restores everything in one transaction. If it fails or is cancelled, no record or file is left of it. */
export async function restoreBackup(
  account: AccountContext,
  backup: Backup,
  { trySync, ...options }: RestoreOptions,
): Promise<void> {
  const extractor = createPhotoExtractor(account, backup);
  // Committed any later, the deletion would remove the files that are extracted for its records.
  await account.database.write(commitPendingDeletion);

  try {
    await extractor.extractAbsentPhotos(options);
    await reportProgress(options, 1);
    const isSynced = await trySync();

    await account.database.write(async (tx) => {
      // A deletion that was pulled meanwhile has removed its photos.
      await extractor.extractAbsentPhotos();
      const plan = await planRestore(tx.db, backup);
      await writeRecords(tx, selectRecordsToSend(plan, backup, isSynced), options);
      await linkPhotoFiles(tx, backup.photoIds);
      await enqueueUploads(tx, listInsertedPhotoIds(plan, backup));
      await enforceUniqueStepNumbers(tx, listTaskIds(plan));
      await enforceRules(tx);
      await reportProgress(options, 1);
    });
  } catch (error) {
    await extractor.deleteUnusedPhotos();
    throw error;
  }
}
