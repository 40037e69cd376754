import { count, countDistinct, eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { isInList } from '../../db/bulkSql';
import { getRow, selectRows } from '../../db/readRecords';
import type { Project, Task } from '../../db/rows';
import { attachments, entries, tasks, timeSessions } from '../../db/schema/syncedTables';
import type { AccountContext } from '../accountContext';
import { sortInLoggingOrder } from '../entries/loggingOrder';
import { findTimelineEntries, type TimelineEntry } from '../entries/timelineEntries';
import { splitAtMidnight, type DaySegment } from '../timeOverview/daySegments';
import type { ReportCounts, ReportScope } from './reportOptions';

export type ReportTask = Task & { steps: TimelineEntry[]; timeSegments: DaySegment[] };

export interface ReportData {
  title: string;
  createdAt: number;
  project: Project;
  /** The subject of a report on one task, otherwise `null`. */
  task: Task | null;
  /** In their manual order. */
  tasks: ReportTask[];
}

function isInReport({ projectId, taskId }: ReportScope) {
  return taskId ? eq(tasks.id, taskId) : eq(tasks.projectId, projectId);
}

export async function getReportCounts(
  { database }: AccountContext,
  scope: ReportScope,
): Promise<ReportCounts> {
  const [counts] = await database.read((db) =>
    db
      .select({ stepCount: countDistinct(entries.id), photoCount: count(attachments.id) })
      .from(tasks)
      .innerJoin(entries, eq(entries.taskId, tasks.id))
      .leftJoin(attachments, eq(attachments.entryId, entries.id))
      .where(isInReport(scope)),
  );
  return counts ?? { stepCount: 0, photoCount: 0 };
}

/** A running session counts up to now. */
export function loadReportData({ database, clock }: AccountContext, scope: ReportScope): Promise<ReportData> {
  return database.read(async (db) => {
    const createdAt = clock.now();
    const project = await getRow(db, 'projects', scope.projectId);
    const task = scope.taskId ? await getRow(db, 'tasks', scope.taskId) : null;
    const taskRows = await db
      .select()
      .from(tasks)
      .where(isInReport(scope))
      .orderBy(tasks.sortIndex, tasks.id);
    const taskIds = taskRows.map((row) => row.id);
    const entryRows = await db
      .select({ id: entries.id })
      .from(entries)
      .where(isInList(entries.taskId, taskIds));
    const sessions = await selectRows(db, 'timeSessions', isInList(timeSessions.taskId, taskIds));

    const entryIds = entryRows.map((row) => row.id);
    const steps = sortInLoggingOrder(await findTimelineEntries(db, entryIds));
    const stepsByTask = groupBy(steps, (step) => step.taskId);
    const sessionsByTask = groupBy(sessions, (session) => session.taskId);
    return {
      title: task?.title ?? project.name,
      createdAt,
      project,
      task,
      tasks: taskRows.map((row) => ({
        ...row,
        steps: stepsByTask[row.id] ?? [],
        timeSegments: (sessionsByTask[row.id] ?? []).flatMap(({ startedAt, endedAt }) =>
          splitAtMidnight({ startedAt, endedAt: endedAt ?? createdAt }),
        ),
      })),
    };
  });
}
