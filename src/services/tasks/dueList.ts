import { and, eq, inArray, isNotNull, lt, or, sql, type SQL } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';
import { TASK_STATUSES } from '../../../protocol/records/tables';
import { projects, tasks } from '../../db/schema/syncedTables';
import type { CalendarDay } from '../../utils/calendarDay';
import type { AccountContext } from '../accountContext';
import { PROJECT_METER_READING } from '../meters/latestReading';
import { createDueWindowFilter } from './dueDates';
import { filterTasks, sortTasks, type TaskFilters } from './taskFilters';
import { createTagCondition, selectTaskSummaries, type TaskSummary } from './taskList';

export const OPEN_STATUSES = TASK_STATUSES.filter((status) => status !== 'done');

const DUE_GROUPS = ['overdue', 'today', 'week', 'later', 'none'] as const;

export interface DueSection {
  key: (typeof DUE_GROUPS)[number];
  data: TaskSummary[];
}

const IS_OPEN_AND_ACTIVE = and(eq(projects.archived, false), inArray(tasks.status, OPEN_STATUSES));

function groupTasks(summaries: TaskSummary[], today: CalendarDay): DueSection[] {
  const windows = (['overdue', 'today', 'week'] as const).map((key) => ({
    key,
    includesTask: createDueWindowFilter(key, today),
  }));

  function getGroup(task: TaskSummary): DueSection['key'] {
    if (task.dueDate === null && task.dueMeter === null) return 'none';
    return windows.find(({ includesTask }) => includesTask(task))?.key ?? 'later';
  }

  const tasksByGroup = groupBy(summaries, getGroup);
  return DUE_GROUPS.filter((key) => key in tasksByGroup).map((key) => ({ key, data: tasksByGroup[key] }));
}

function createScheduleCondition({ dueWindow }: TaskFilters): SQL | undefined {
  return dueWindow === 'none' ? undefined : or(isNotNull(tasks.dueDate), isNotNull(tasks.dueMeter));
}

/** Lists the open tasks of active projects. Unscheduled ones appear only under the `none` due window. */
export async function listDueSections(
  { database }: AccountContext,
  filters: TaskFilters,
  today: CalendarDay,
): Promise<DueSection[]> {
  const condition = and(
    IS_OPEN_AND_ACTIVE,
    createScheduleCondition(filters),
    createTagCondition(filters.tagIds),
  );
  const summaries = await database.read((db) => selectTaskSummaries(db, condition));
  return groupTasks(sortTasks(filterTasks(summaries, filters, today), 'due'), today);
}

/** Counts the `overdue` section of `listDueSections` from indexes, without loading its tasks. */
export async function countOverdueTasks({ database }: AccountContext, today: CalendarDay): Promise<number> {
  const isOverdue = or(lt(tasks.dueDate, today), lt(tasks.dueMeter, PROJECT_METER_READING));
  const [row] = await database.read((db) =>
    db
      .select({ taskCount: sql<number>`count(*)` })
      .from(projects)
      .innerJoin(tasks, eq(tasks.projectId, projects.id))
      .where(and(IS_OPEN_AND_ACTIVE, isOverdue)),
  );
  return row?.taskCount ?? 0;
}
