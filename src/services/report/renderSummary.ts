import { groupBy, sumBy, uniq } from 'es-toolkit';
import { i18n } from '../../i18n';
import { formatDuration } from '../../i18n/formatDuration';
import { createAppMarkSvg } from '../../theme/appMark';
import { getCalendarDay } from '../../utils/calendarDay';
import { apportionMinutes } from '../timeOverview/apportionMinutes';
import { sumDurations, type DaySegment } from '../timeOverview/daySegments';
import { markup, type Markup, type RenderContext } from './markup';
import { getBreakClass, renderNote, renderStatus, renderTable } from './renderBlocks';
import type { ReportData, ReportTask } from './reportQueries';

/** From the first to the last day with a step or logged time. */
function describeWorkPeriod(tasks: ReportTask[], { formatters }: RenderContext): string | null {
  const days = tasks.flatMap(({ steps, timeSegments }) => [
    ...steps.map((step) => getCalendarDay(step.createdAt)),
    ...timeSegments.map((segment) => segment.day),
  ]);
  const [start = null, ...laterDays] = uniq(days)
    .sort()
    .map((day) => formatters.formatDate(day, 'dayWithYear'));
  const end = laterDays.at(-1);
  return end ? i18n.t('time.sessions.range', { start, end }) : start;
}

function renderFigure(label: string, value: string | number): Markup {
  return markup`<div><span class="label">${label}</span><strong>${value}</strong></div>`;
}

function renderCompletion({ task, tasks }: ReportData): Markup {
  if (task) return renderFigure(i18n.t('tasks.fields.status'), i18n.t(`tasks.statuses.${task.status}`));
  const done = tasks.filter(({ status }) => status === 'done').length;
  return renderFigure(
    i18n.t('report.document.tasksDone'),
    i18n.t('report.document.doneOfTotal', { done, total: tasks.length }),
  );
}

function renderFigures(report: ReportData, { options }: RenderContext): Markup {
  const steps = report.tasks.flatMap((task) => task.steps);
  const durationMs = sumBy(report.tasks, (task) => sumDurations(task.timeSegments));
  return markup`
    <div class="figures unbreakable">
      ${renderCompletion(report)}
      ${options.hours && renderFigure(i18n.t('time.total'), formatDuration(durationMs))}
      ${renderFigure(i18n.t('report.document.steps'), steps.length)}
      ${options.photos && renderFigure(i18n.t('photos.title'), steps.flatMap((step) => step.photos).length)}
    </div>`;
}

function createHoursColumn(segmentsByRow: DaySegment[][]) {
  return {
    title: i18n.t('report.sections.hours'),
    cells: apportionMinutes(segmentsByRow.map(sumDurations)).map(formatDuration),
    total: formatDuration(sumDurations(segmentsByRow.flat())),
  };
}

function renderTaskTable(tasks: ReportTask[], { options }: RenderContext): Markup {
  const table = renderTable(
    {
      title: i18n.t('timeOverview.timesheet.columns.task'),
      cells: tasks.map((task) => task.title),
      total: i18n.t('report.document.total'),
    },
    { title: i18n.t('tasks.fields.status'), cells: tasks.map((task) => renderStatus(task.status)) },
    {
      title: i18n.t('report.document.steps'),
      cells: tasks.map((task) => task.steps.length),
      total: sumBy(tasks, (task) => task.steps.length),
    },
    options.hours && createHoursColumn(tasks.map((task) => task.timeSegments)),
  );
  return markup`<section><h2>${i18n.t('report.document.tasks')}</h2>${table}</section>`;
}

function renderHoursByDay(tasks: ReportTask[], { formatters }: RenderContext): Markup | null {
  const segmentsByDay = groupBy(
    tasks.flatMap((task) => task.timeSegments),
    (segment) => segment.day,
  );
  const days = Object.keys(segmentsByDay).sort();
  if (days.length === 0) return null;
  const table = renderTable(
    {
      title: i18n.t('timeOverview.timesheet.columns.date'),
      cells: days.map((day) => formatters.formatDate(day, 'dayWithYear')),
      total: i18n.t('report.document.total'),
    },
    createHoursColumn(days.map((day) => segmentsByDay[day] ?? [])),
  );
  return markup`
    <section class="${getBreakClass(days.length)}"><h2>${i18n.t('timeOverview.byDay')}</h2>${table}</section>`;
}

export function renderSummary(report: ReportData, context: RenderContext): Markup {
  const { project, task, tasks } = report;
  const { options, formatters } = context;
  const subtitle = [task && project.name, describeWorkPeriod(tasks, context)].filter(Boolean).join(' · ');
  return markup`
    <header class="masthead">
      ${{ html: createAppMarkSvg() }}
      <strong>${i18n.t('report.title')}</strong>
      <span class="muted">${formatters.formatDate(report.createdAt, 'dayWithYear')}</span>
    </header>
    <h1>${report.title}</h1>
    <p class="subtitle">${subtitle}</p>
    ${options.notes && renderNote(task ? task.notes : project.description)}
    ${renderFigures(report, context)}
    ${!task && tasks.length > 0 && renderTaskTable(tasks, context)}
    ${options.hours && renderHoursByDay(tasks, context)}`;
}
