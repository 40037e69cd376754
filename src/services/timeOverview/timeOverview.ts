import { parseISO } from 'date-fns/parseISO';
import { sql } from 'drizzle-orm';
import { groupBy, sortBy, uniqBy } from 'es-toolkit';
import { selectJsonList } from '../../db/jsonSql';
import { definePreparedQuery } from '../../db/preparedQuery';
import { projects, tasks, timeSessions } from '../../db/schema/syncedTables';
import { selectSingleRow } from '../../db/singleRow';
import type { CalendarDay } from '../../utils/calendarDay';
import type { AccountContext } from '../accountContext';
import { apportionMinutes } from './apportionMinutes';
import { getDayEnd, splitAtMidnight, sumDurations, type DaySegment } from './daySegments';
import { listDays, type Period } from './periods';

export interface SessionSegment extends DaySegment {
  sessionId: string;
  taskId: string;
  taskTitle: string;
  projectId: string;
  projectName: string;
  manual: boolean;
  /** The segment ends now, and its timer has not been stopped. */
  isRunning: boolean;
}

export interface ProjectTotal {
  id: string;
  name: string;
  durationMs: number;
  /** The project's index by its time in the whole period, longest first. */
  rank: number;
}

export interface DayTotal {
  day: CalendarDay;
  durationMs: number;
  projects: (ProjectTotal & { segments: SessionSegment[] })[];
}

export interface TimeOverview {
  period: Period;
  durationMs: number;
  /** By the start of their session. */
  segments: SessionSegment[];
  /** In whole minutes that add up to the period's. */
  projects: ProjectTotal[];
  /** Every day of the period, with or without time. */
  days: DayTotal[];
}

const getSessionsQuery = definePreparedQuery((db) => {
  const { id, startedAt, endedAt, manual, taskId } = timeSessions;
  const parentColumns = {
    taskId,
    taskTitle: tasks.title,
    projectId: tasks.projectId,
    projectName: projects.name,
  };
  const source = sql`timeSessions
    CROSS JOIN tasks ON tasks.id = taskId
    CROSS JOIN projects ON projects.id = projectId
    WHERE startedAt < ${sql.placeholder('periodEnd')}
      AND (endedAt IS NULL OR endedAt > ${sql.placeholder('periodStart')})`;
  const sessions = selectJsonList({ sessionId: id, startedAt, endedAt, manual, ...parentColumns }, source, [
    startedAt,
    id,
  ]);
  return selectSingleRow(db, { sessions });
});

async function listSegments({ database, clock }: AccountContext, period: Period): Promise<SessionSegment[]> {
  const periodStart = parseISO(period.firstDay).getTime();
  const periodEnd = getDayEnd(period.lastDay);
  const { sessions } = await database.read((db) => getSessionsQuery(db).get({ periodStart, periodEnd }));

  const now = clock.now();
  return sessions.flatMap((row) =>
    splitAtMidnight({
      startedAt: Math.max(row.startedAt, periodStart),
      endedAt: Math.min(row.endedAt ?? now, periodEnd),
    }).map((segment) => ({ ...row, ...segment, isRunning: row.endedAt === null && segment.endedAt === now })),
  );
}

function rankProjects(segments: SessionSegment[]): ProjectTotal[] {
  const segmentsByProject = groupBy(segments, (segment) => segment.projectId);
  const totals = uniqBy(segments, (segment) => segment.projectId).map(({ projectId, projectName }) => ({
    id: projectId,
    name: projectName,
    durationMs: sumDurations(segmentsByProject[projectId] ?? []),
  }));
  const sortedTotals = sortBy(totals, [(total) => -total.durationMs]);
  const roundedDurations = apportionMinutes(sortedTotals.map((total) => total.durationMs));
  return sortedTotals.map((total, rank) => ({ ...total, rank, durationMs: roundedDurations[rank] ?? 0 }));
}

function summarizeDay(day: CalendarDay, daySegments: SessionSegment[], ranking: ProjectTotal[]): DayTotal {
  const segmentsByProject = groupBy(daySegments, (segment) => segment.projectId);
  return {
    day,
    durationMs: sumDurations(daySegments),
    projects: ranking.flatMap((project) => {
      const segments = segmentsByProject[project.id];
      return segments ? [{ ...project, segments, durationMs: sumDurations(segments) }] : [];
    }),
  };
}

/** Includes archived projects, and a running session up to now. */
export async function getTimeOverview(account: AccountContext, period: Period): Promise<TimeOverview> {
  const segments = await listSegments(account, period);
  const segmentsByDay = groupBy(segments, (segment) => segment.day);
  const ranking = rankProjects(segments);
  return {
    period,
    segments,
    durationMs: sumDurations(segments),
    projects: ranking,
    days: listDays(period).map((day) => summarizeDay(day, segmentsByDay[day] ?? [], ranking)),
  };
}
