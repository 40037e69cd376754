import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { useDurationText } from '../../../src/hooks/time/useDurationText';
import { ServicesContext } from '../../../src/hooks/useServices';
import { useToday } from '../../../src/hooks/time/useToday';
import { formatDuration } from '../../../src/i18n/formatDuration';

function renderClockHook(useValue: () => string, isFocused = true) {
  const services: any = { clock: { now: () => Date.now() } };
  const navigation: any = { isFocused: () => isFocused, addListener: () => () => {} };
  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <NavigationContext value={navigation}>{children}</NavigationContext>
      </ServicesContext>
    );
  }
  return renderHook(useValue, { wrapper: Providers }).result;
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-06-15T23:59') }));
afterEach(() => jest.useRealTimers());

test('today changes at midnight', () => {
  const today = renderClockHook(useToday);

  act(() => jest.advanceTimersByTime(60_000));

  expect(today.current).toBe('2026-06-16');
});

test('today changes when the app returns to the foreground', () => {
  const today = renderClockHook(useToday);
  const [, notifyAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  jest.setSystemTime(new Date('2026-06-18T08:00'));
  act(() => notifyAppState('active'));

  expect(today.current).toBe('2026-06-18');
});

test.each([
  { isFocused: true, expectedText: '0:01' },
  { isFocused: false, expectedText: '0:00' },
])('a duration ticks only on a focused screen (isFocused: $isFocused)', ({ isFocused, expectedText }) => {
  const time = { closedMs: 0, runningSince: Date.now() };
  const text = renderClockHook(() => useDurationText(time, formatDuration), isFocused);

  act(() => jest.advanceTimersByTime(60_000));

  expect(text.current).toBe(expectedText);
});
