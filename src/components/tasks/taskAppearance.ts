import type { TFunction } from 'i18next';
import {
  TASK_PRIORITIES,
  TASK_STATUSES,
  type TaskPriority,
  type TaskStatus,
} from '../../../protocol/records/tables';
import type { Tone } from '../../theme';
import type { ChoiceOption } from '../ChoiceRow';
import type { IconName } from '../Icon';

export const STATUS_APPEARANCES: Record<TaskStatus, { tone: Tone; icon: IconName }> = {
  todo: { tone: 'neutral', icon: 'ellipse-outline' },
  in_progress: { tone: 'primary', icon: 'play' },
  blocked: { tone: 'danger', icon: 'hand-left' },
  done: { tone: 'accent', icon: 'checkmark' },
};

export const PRIORITY_TONES: Record<TaskPriority, Tone> = {
  low: 'neutral',
  medium: 'warning',
  high: 'primary',
  critical: 'danger',
};

export function getStatusOptions(
  t: TFunction,
  statuses: readonly TaskStatus[] = TASK_STATUSES,
): ChoiceOption<TaskStatus>[] {
  return statuses.map((value) => ({
    value,
    label: t(`tasks.statuses.${value}`),
    ...STATUS_APPEARANCES[value],
  }));
}

export function getPriorityOptions(t: TFunction): ChoiceOption<TaskPriority>[] {
  return TASK_PRIORITIES.map((value) => ({
    value,
    label: t(`tasks.priorities.${value}`),
    icon: 'flag',
    tone: PRIORITY_TONES[value],
  }));
}
