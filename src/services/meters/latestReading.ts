import { desc, eq, sql } from 'drizzle-orm';
import type { MeterUnit } from '../../../protocol/records/repeatRule';
import type { Db } from '../../db/database';
import type { Row } from '../../db/rows';
import { meterReadings, projects, tasks } from '../../db/schema/syncedTables';

export type MeterReading = Row<'meterReadings'>;

/** Where a task stands against its project's meter. */
export interface MeterStatus {
  meterUnit: MeterUnit | null;
  dueMeter: number | null;
  meterReading: number | null;
}

/** The latest reading of the `projects` row in the enclosing query. */
export const PROJECT_METER_READING = sql<number | null>`(
  SELECT value FROM meterReadings AS reading WHERE reading.projectId = projects.id
  ORDER BY reading.createdAt DESC, value DESC LIMIT 1)`;

/** Selects a `MeterStatus` from a join of `tasks` and `projects`. */
export const METER_STATUS_COLUMNS = {
  meterUnit: projects.meterUnit,
  dueMeter: tasks.dueMeter,
  meterReading: PROJECT_METER_READING,
};

export async function selectLatestReadings(
  db: Db,
  projectId: string,
  limit: number,
): Promise<MeterReading[]> {
  return db
    .select()
    .from(meterReadings)
    .where(eq(meterReadings.projectId, projectId))
    .orderBy(desc(meterReadings.createdAt), desc(meterReadings.value))
    .limit(limit);
}

export async function findLatestReading(db: Db, projectId: string): Promise<MeterReading | undefined> {
  const [reading] = await selectLatestReadings(db, projectId, 1);
  return reading;
}
