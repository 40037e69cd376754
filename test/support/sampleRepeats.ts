import type { RepeatRule } from '../../protocol/records/repeatRule';
import { addMeterReading } from '../../src/services/meters/meterReadings';
import type { TestAccount } from './testAccount';

export const MONTHLY: RepeatRule = {
  origin: 'due',
  calendarInterval: { count: 1, unit: 'month' },
  meterInterval: null,
};
export const EVERY_250_HOURS: RepeatRule = { origin: 'due', calendarInterval: null, meterInterval: 250 };

export function addReading(account: TestAccount, projectId: string, value: number) {
  return addMeterReading(account, projectId, { value, unit: 'hours' });
}
