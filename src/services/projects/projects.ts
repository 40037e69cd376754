import type { z } from 'zod';
import { getRecordSchema } from '../../../protocol/records/metadata';
import type { Transaction } from '../../db/database';
import { findRows, getRow } from '../../db/readRecords';
import type { Project } from '../../db/rows';
import { insertRecords, updateRecord } from '../../db/writeRecords';
import type { AccountContext } from '../accountContext';

export const projectFormSchema = getRecordSchema('projects').pick({
  name: true,
  description: true,
  archived: true,
});

export type ProjectFormValues = z.infer<typeof projectFormSchema>;

export const DEFAULT_PROJECT_VALUES: ProjectFormValues = { name: '', description: '', archived: false };

export async function findProject({ database }: AccountContext, projectId: string): Promise<Project | null> {
  const [project] = await database.read((db) => findRows(db, 'projects', [projectId]));
  return project ?? null;
}

export async function insertProject(
  tx: Transaction,
  values: ProjectFormValues & Pick<Project, 'meterUnit'>,
): Promise<string> {
  const id = tx.random.createUuid();
  await insertRecords(tx, 'projects', [{ ...values, id, createdAt: tx.now, updatedAt: tx.now }]);
  return id;
}

export function createProject({ database }: AccountContext, values: ProjectFormValues): Promise<string> {
  return database.write((tx) => insertProject(tx, { ...values, meterUnit: null }));
}

/** `baseline` is the project when the form was opened. Only fields that differ from it are written. */
export function updateProject(
  { database }: AccountContext,
  baseline: Project,
  values: Partial<ProjectFormValues>,
): Promise<void> {
  return database.write((tx) => updateRecord(tx, 'projects', baseline, { ...values, updatedAt: tx.now }));
}

export function setProjectArchived(
  { database }: AccountContext,
  projectId: string,
  archived: boolean,
): Promise<void> {
  return database.write(async (tx) => {
    const project = await getRow(tx.db, 'projects', projectId);
    await updateRecord(tx, 'projects', project, { archived, updatedAt: tx.now });
  });
}
