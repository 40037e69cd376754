import { z } from 'zod';
import { LIMITS } from '../limits';

export const CALENDAR_UNITS = ['day', 'week', 'month', 'year'] as const;
export const METER_UNITS = ['hours', 'km', 'miles', 'cycles'] as const;
export const REPEAT_ORIGINS = ['due', 'completion'] as const;

export type MeterUnit = (typeof METER_UNITS)[number];

export const meterValueSchema = z.number().min(0).max(LIMITS.meterValue);
export const meterIntervalSchema = z.number().min(1).max(LIMITS.meterValue);

export const calendarIntervalSchema = z.object({
  count: z.int().min(1).max(LIMITS.repeatCount),
  unit: z.enum(CALENDAR_UNITS),
});

export type CalendarInterval = z.infer<typeof calendarIntervalSchema>;

/** With both intervals, the task is due at whichever comes first. */
export const repeatRuleSchema = z
  .object({
    origin: z.enum(REPEAT_ORIGINS),
    calendarInterval: calendarIntervalSchema.nullable(),
    meterInterval: meterIntervalSchema.nullable(),
  })
  .refine((rule) => rule.calendarInterval !== null || rule.meterInterval !== null);

export type RepeatRule = z.infer<typeof repeatRuleSchema>;
