import { getCalendars, Weekday } from 'expo-localization';
import { getFirstWeekday } from '../../src/services/device/firstWeekday';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

test.each([
  [Weekday.SUNDAY, 0],
  [Weekday.SATURDAY, 6],
  [null, 1],
])('converts the calendar’s first weekday %p to %i', (firstWeekday, expected) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);
  expect(getFirstWeekday()).toBe(expected);
});
