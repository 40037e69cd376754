import type { TFunction } from 'i18next';
import type { MeterUnit, RepeatRule } from '../../protocol/records/repeatRule';

/** `unit` is `null` while a pull has delivered a task but not yet its project's meter. */
export function formatMeterValue(t: TFunction, value: number, unit: MeterUnit | null): string {
  return t('meters.value', { value, symbol: unit ? t(`meters.symbols.${unit}`) : '' }).trim();
}

/** "Every 3 months or 250 h". */
export function formatRepeatRule(t: TFunction, rule: RepeatRule, meterUnit: MeterUnit | null): string {
  const { calendarInterval, meterInterval } = rule;
  const meter = meterInterval === null ? '' : formatMeterValue(t, meterInterval, meterUnit);
  if (!calendarInterval) return t('repeats.every.meter', { meter });
  const calendar = t(`repeats.every.${calendarInterval.unit}`, { count: calendarInterval.count });
  return meter ? t('repeats.every.both', { calendar, meter }) : calendar;
}
