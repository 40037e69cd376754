import type { ParseKeys } from 'i18next';
import type { TaskPriority, TaskStatus } from '../../../protocol/records/tables';
import { i18n } from '../../i18n';
import { foldSearchText } from '../../utils/foldText';

export const TASK_FIELDS = ['title', 'notes', 'status', 'priority', 'dueDate', 'progress'] as const;

export type TaskField = (typeof TASK_FIELDS)[number];

/** Best match first. "Description" is the title only in a file that has no other. */
const HEADER_ALIASES: Record<TaskField, string[]> = {
  title: ['task', 'task name', 'task title', 'tasks', 'summary', 'subject', 'name', 'job', 'description'],
  notes: ['note', 'description', 'details', 'comments', 'comment', 'remarks'],
  status: ['state', 'task status'],
  priority: ['prio', 'importance', 'urgency'],
  dueDate: ['due', 'due on', 'due by', 'date due', 'deadline', 'target date'],
  progress: ['percent complete', '% complete', 'percent done', '% done', 'progress %'],
};

const STATUS_ALIASES: Record<TaskStatus, string[]> = {
  todo: ['open', 'backlog', 'new', 'not started', 'planned', 'pending'],
  in_progress: ['testing', 'started', 'doing', 'ongoing', 'wip'],
  blocked: ['on hold', 'waiting', 'paused'],
  done: ['complete', 'completed', 'closed', 'finished'],
};

const PRIORITY_ALIASES: Record<TaskPriority, string[]> = {
  low: ['none', 'lowest', 'minor'],
  medium: ['normal', 'med'],
  high: ['major'],
  critical: ['urgent', 'highest'],
};

/** Ignores case, accents, spaces and punctuation: `IN_PROGRESS` and `In progress` give one keyword. */
export function convertToKeyword(text: string): string {
  return foldSearchText(text).replace(/[\s_\-.:*()]/g, '');
}

/** The app's own label counts too, in English and in the current language. */
function listKeywords(labelKey: ParseKeys, aliases: string[]): string[] {
  const labels = i18n.languages.map((lng) => i18n.t(labelKey, { lng }));
  return [...labels, ...aliases].map(convertToKeyword);
}

export function listHeaderKeywords(field: TaskField): string[] {
  return listKeywords(`tasks.fields.${field}`, HEADER_ALIASES[field]);
}

export function listStatusKeywords(status: TaskStatus): string[] {
  return listKeywords(`tasks.statuses.${status}`, STATUS_ALIASES[status]);
}

export function listPriorityKeywords(priority: TaskPriority): string[] {
  return listKeywords(`tasks.priorities.${priority}`, PRIORITY_ALIASES[priority]);
}
