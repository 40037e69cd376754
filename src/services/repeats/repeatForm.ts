import { pick } from 'es-toolkit';
import { z } from 'zod';
import {
  CALENDAR_UNITS,
  calendarIntervalSchema,
  meterIntervalSchema,
  meterValueSchema,
  REPEAT_ORIGINS,
  type RepeatRule,
} from '../../../protocol/records/repeatRule';
import type { Task } from '../../db/rows';
import { formatDecimalInput } from '../../i18n/formatDecimalInput';
import type { CalendarDay } from '../../utils/calendarDay';
import { createQuantitySchema } from '../../utils/parseQuantity';
import { DEFAULT_TASK_VALUES, taskFormSchema, type TaskValues } from '../tasks/tasks';
import { getNextScheduledDay, type ScheduledDay } from './nextDue';

export const REPEAT_BASES = ['calendar', 'meter', 'both'] as const;

const PREVIEW_DAY_COUNT = 3;

/** The repeat fields as they are typed. Hidden ones keep their text and are not validated. */
const repeatInputSchema = z.object({
  isEnabled: z.boolean(),
  basis: z.enum(REPEAT_BASES),
  origin: z.enum(REPEAT_ORIGINS),
  calendarInterval: z.object({ count: z.string(), unit: z.enum(CALENDAR_UNITS) }),
  meterInterval: z.string(),
  dueMeter: z.string(),
});

type RepeatInput = z.infer<typeof repeatInputSchema>;

const typedIntervalSchema = calendarIntervalSchema.extend({
  count: createQuantitySchema(calendarIntervalSchema.shape.count),
});

const visibleFieldsSchema = z.object({
  origin: z.enum(REPEAT_ORIGINS),
  calendarInterval: typedIntervalSchema.nullable(),
  meterInterval: createQuantitySchema(meterIntervalSchema).nullable(),
  dueMeter: createQuantitySchema(meterValueSchema).nullable(),
});

function pickVisibleFields(input: RepeatInput): z.input<typeof visibleFieldsSchema> | null {
  if (!input.isEnabled) return null;
  const usesMeter = input.basis !== 'calendar';
  return {
    origin: input.origin,
    calendarInterval: input.basis === 'meter' ? null : input.calendarInterval,
    meterInterval: usesMeter ? input.meterInterval : null,
    dueMeter: usesMeter && input.dueMeter.trim() ? input.dueMeter : null,
  };
}

interface TaskEditorOptions {
  task: Task | undefined;
  hasMeter: boolean;
  today: CalendarDay;
}

/** The Task form with its repeat fields. */
export function createTaskEditorSchema({ task, hasMeter, today }: TaskEditorOptions) {
  const repeatSchema = repeatInputSchema
    .refine(({ isEnabled, basis }) => !isEnabled || basis === 'calendar' || hasMeter, {
      path: ['meterInterval'],
      error: 'repeats.form.meterRequired',
    })
    .transform(pickVisibleFields)
    .pipe(visibleFieldsSchema.nullable());

  return taskFormSchema.extend({ repeat: repeatSchema }).transform(({ repeat, ...values }): TaskValues => {
    // The series is edited on its latest occurrence.
    if (task?.hasRepeated) return values;
    if (!repeat) return { ...values, repeat: null, dueMeter: null };
    const { dueMeter, ...rule } = repeat;
    const dueDate = values.dueDate ?? (rule.calendarInterval ? today : null);
    return { ...values, dueDate, dueMeter, repeat: rule };
  });
}

type TaskEditorInput = z.input<ReturnType<typeof createTaskEditorSchema>>;

function getRepeatBasis(rule: RepeatRule | null): RepeatInput['basis'] {
  if (!rule?.meterInterval) return 'calendar';
  return rule.calendarInterval ? 'both' : 'meter';
}

export function getTaskEditorInput(task: Task | undefined): TaskEditorInput {
  const rule = task && !task.hasRepeated ? task.repeat : null;
  const { count = 1, unit = 'month' } = rule?.calendarInterval ?? {};
  return {
    ...pick(task ?? DEFAULT_TASK_VALUES, taskFormSchema.keyof().options),
    repeat: {
      isEnabled: rule !== null,
      basis: getRepeatBasis(rule),
      origin: rule?.origin ?? 'due',
      calendarInterval: { count: String(count), unit },
      meterInterval: formatDecimalInput(rule?.meterInterval),
      dueMeter: formatDecimalInput(task?.dueMeter),
    },
  };
}

/** Returns the first due dates of a schedule, or none while `typedInterval` is invalid. */
export function previewDueDates(
  start: ScheduledDay,
  typedInterval: RepeatInput['calendarInterval'],
): CalendarDay[] {
  const { data: interval } = typedIntervalSchema.safeParse(typedInterval);
  if (!interval) return [];
  const dueDates: CalendarDay[] = [];
  for (let day = start; dueDates.length < PREVIEW_DAY_COUNT; day = getNextScheduledDay(day, interval)) {
    dueDates.push(day.dueDate);
  }
  return dueDates;
}
