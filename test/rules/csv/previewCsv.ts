import {
  previewImport,
  suggestImportOptions,
  type ImportOptions,
} from '../../../src/services/csv/previewImport';
import { readCsvFile } from '../../../src/services/csv/readCsvFile';
import { createPickedFile } from '../../support/nodeTransferFiles';

export async function previewCsv(content: string | Uint8Array, options: Partial<ImportOptions> = {}) {
  const table = await readCsvFile(createPickedFile('tasks.csv', content));
  return previewImport(table, { ...suggestImportOptions(table), ...options });
}
