import { omit, pick, sortBy } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import { getFields, TABLE_NAMES } from '../../protocol/records/metadata';
import { createBackup } from '../../src/services/backup/createBackup';
import { openBackup } from '../../src/services/backup/openBackup';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import { createNodeServices } from './nodeServices';
import { createPickedFile } from './nodeTransferFiles';
import { readRows } from './sampleRecords';
import type { TestAccount } from './testAccount';

export async function backUpAccount(account: TestAccount, options = {}) {
  const { temporaryFiles } = createNodeServices(account.directory);
  const file = await createBackup(account, { temporaryFiles, ...options });
  return { ...file, bytes: await readFile(file.uri) };
}

export function openBackupBytes({ bytes }: { bytes: Uint8Array }) {
  return openBackup(createPickedFile('bench.zip', bytes));
}

export async function restoreAccount(account: TestAccount, file: { bytes: Uint8Array }, options = {}) {
  await restoreBackup(account, await openBackupBytes(file), { trySync: async () => true, ...options });
}

/** Returns every declared field of every record, and the bytes of each photo that is on the device. */
export async function dumpAccount(account: TestAccount) {
  const dump: Record<string, any[]> = { photos: [] };
  for (const table of TABLE_NAMES) {
    const fieldNames = ['id', ...Object.keys(omit(getFields(table), ['remotePath']))];
    const rows = sortBy<any>(await readRows(account, table), ['id']);
    dump[table] = rows.map((row) => pick(row, fieldNames));
    for (const { localUri } of rows.filter((row) => row.localUri)) {
      dump.photos.push(await readFile(await account.files.resolveUri(localUri), 'base64'));
    }
  }
  return dump;
}
