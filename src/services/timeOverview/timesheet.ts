import { millisecondsInHour } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { round, sortBy } from 'es-toolkit';
import { i18n } from '../../i18n';
import { formatDurationWithSeconds } from '../../i18n/formatDuration';
import type { AccountContext } from '../accountContext';
import type { CsvCell } from '../csv/formatCsv';
import { getDayEnd } from './daySegments';
import type { Period } from './periods';
import { getTimeOverview, type SessionSegment } from './timeOverview';

const COLUMNS = ['date', 'project', 'task', 'start', 'end', 'duration', 'hours', 'source'] as const;
const TIME_FORMAT = 'HH:mm:ss';
// Unlike 00:00:00, it is later than the row's start in a spreadsheet.
const END_OF_DAY = '24:00:00';

function describeSource({ isRunning, manual }: SessionSegment): string {
  if (isRunning) return i18n.t('timeOverview.timesheet.running');
  return i18n.t(manual ? 'time.sessions.manual' : 'time.sessions.timed');
}

function createRow(segment: SessionSegment): CsvCell[] {
  const { day, startedAt, endedAt } = segment;
  const durationMs = endedAt - startedAt;
  const cells = {
    date: day,
    project: segment.projectName,
    task: segment.taskTitle,
    start: lightFormat(startedAt, TIME_FORMAT),
    end: endedAt === getDayEnd(day) ? END_OF_DAY : lightFormat(endedAt, TIME_FORMAT),
    duration: formatDurationWithSeconds(durationMs),
    hours: round(durationMs / millisecondsInHour, 4),
    source: describeSource(segment),
  };
  return COLUMNS.map((column) => cells[column]);
}

/** Returns a header, then one row for each session and day, oldest first. */
export async function createTimesheet(account: AccountContext, period: Period) {
  const { segments } = await getTimeOverview(account, period);
  const header = COLUMNS.map((column) => i18n.t(`timeOverview.timesheet.columns.${column}`));
  return {
    fileName: `${i18n.t('timeOverview.timesheet.fileName', { ...period })}.csv`,
    rows: [header, ...sortBy(segments, ['startedAt']).map(createRow)],
  };
}
