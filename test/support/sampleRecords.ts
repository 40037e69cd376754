import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import sharp from 'sharp';
import type { TableName } from '../../protocol/records/tables';
import { getRow, selectRows } from '../../src/db/readRecords';
import { openDraft } from '../../src/services/entries/drafts';
import { saveEntry } from '../../src/services/entries/saveEntry';
import { getPhotoDirectory, importPhoto } from '../../src/services/photos/photoFiles';
import { createProject, DEFAULT_PROJECT_VALUES } from '../../src/services/projects/projects';
import { createDraftTag } from '../../src/services/tags/draftTags';
import { createTask, DEFAULT_TASK_VALUES, updateTask } from '../../src/services/tasks/tasks';
import type { TestAccount } from './testAccount';

export function readRows<Table extends TableName>(account: TestAccount, table: Table) {
  return account.database.read((db) => selectRows(db, table));
}

export function readRow<Table extends TableName>(account: TestAccount, table: Table, id: string) {
  return account.database.read((db) => getRow(db, table, id));
}

export function listPhotoFileNames(account: TestAccount) {
  return account.files.listFileNames(getPhotoDirectory(account.userId));
}

export function addProject(account: TestAccount, values = {}) {
  return createProject(account, { ...DEFAULT_PROJECT_VALUES, name: 'Coolant pump', ...values });
}

/** Adds a task, in a new project unless `projectId` is given. */
export async function addTask(account: TestAccount, { projectId = '', ...values }: Record<string, any> = {}) {
  const taskValues = { ...DEFAULT_TASK_VALUES, title: 'Remove impeller', ...values };
  return createTask(account, projectId || (await addProject(account)), taskValues);
}

export async function editTask(account: TestAccount, taskId: string, values: object) {
  await updateTask(account, await readRow(account, 'tasks', taskId), values);
}

export async function importSamplePhoto(account: TestAccount) {
  const sourcePath = join(account.directory, `${randomUUID()}.jpg`);
  await sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } }).toFile(sourcePath);
  return importPhoto(account, sourcePath);
}

export async function addEntry(
  account: TestAccount,
  taskId: string,
  { note = 'Cover off', tagNames = [] as string[], photoCount = 0 } = {},
) {
  const draft = await openDraft(account, { taskId, entryId: null });
  const photos = await Promise.all(Array.from({ length: photoCount }, () => importSamplePhoto(account)));
  return saveEntry(account, {
    ...draft,
    note,
    photos,
    tags: tagNames.map((name) => createDraftTag(name, [])),
  });
}

export async function openEntryDraft(account: TestAccount, entryId: string) {
  const { taskId } = await readRow(account, 'entries', entryId);
  return openDraft(account, { taskId, entryId });
}

export async function editEntry(account: TestAccount, entryId: string, content: object) {
  await saveEntry(account, { ...(await openEntryDraft(account, entryId)), ...content });
}
