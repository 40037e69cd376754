import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { METER_UNITS, meterValueSchema } from '../../../protocol/records/repeatRule';
import { findRows, getRow } from '../../db/readRecords';
import type { Project } from '../../db/rows';
import { tasks } from '../../db/schema/syncedTables';
import { insertRecords, updateRecord } from '../../db/writeRecords';
import { createQuantitySchema } from '../../utils/parseQuantity';
import type { AccountContext } from '../accountContext';
import { deleteRecords } from '../deletion/deleteRecords';
import { enforceRepeatRules } from '../repeats/repeatRules';
import { findLatestReading, selectLatestReadings, type MeterReading } from './latestReading';

const LISTED_READING_COUNT = 20;

export const readingFormSchema = z.object({
  value: createQuantitySchema(meterValueSchema),
  unit: z.enum(METER_UNITS),
});

type ReadingValues = z.output<typeof readingFormSchema>;

export interface Meter {
  project: Project;
  /** The latest readings, newest first. */
  readings: MeterReading[];
}

/** Resolves to `null` if the project does not exist. */
export function findMeter({ database }: AccountContext, projectId: string): Promise<Meter | null> {
  return database.read(async (db) => {
    const [project] = await findRows(db, 'projects', [projectId]);
    if (!project) return null;
    return { project, readings: await selectLatestReadings(db, projectId, LISTED_READING_COUNT) };
  });
}

/** The new reading becomes the current one, even if it is lower. Returns its id. */
export function addMeterReading(
  { database }: AccountContext,
  projectId: string,
  { value, unit }: ReadingValues,
): Promise<string> {
  return database.write(async (tx) => {
    const project = await getRow(tx.db, 'projects', projectId);
    const previous = await findLatestReading(tx.db, projectId);
    // The previous reading may come from a device whose clock is ahead.
    const createdAt = Math.max(tx.now, (previous?.createdAt ?? 0) + 1);
    const id = tx.random.createUuid();
    await updateRecord(tx, 'projects', project, { meterUnit: unit, updatedAt: tx.now });
    await insertRecords(tx, 'meterReadings', [{ id, projectId, value, createdAt }]);
    await enforceRepeatRules(tx, eq(tasks.projectId, projectId));
    return id;
  });
}

export function deleteMeterReading({ database }: AccountContext, readingId: string): Promise<void> {
  return database.write((tx) => deleteRecords(tx, 'meterReadings', [readingId]));
}
