import { range } from 'es-toolkit';
import { createScanFilter, OUT_OF_VIEW_TIMEOUT_MS } from '../../src/services/labels/scanFilter';
import { createManualClock } from '../support/testAccount';

function setUpFilter() {
  const clock = createManualClock();
  const filter = createScanFilter(clock);
  function scanAfter(delayMs: number, text: string) {
    clock.advance(delayMs);
    return filter.acceptScan(text);
  }
  return { clock, filter, scanAfter };
}

test.each([2, 1000])('a code seen 5 times, %d ms apart, is accepted once', (intervalMs) => {
  const { scanAfter } = setUpFilter();
  expect(range(5).map(() => scanAfter(intervalMs, 'A'))).toEqual([true, false, false, false, false]);
});

test('two codes that alternate in view are accepted once each', () => {
  const { scanAfter } = setUpFilter();
  expect([...'ABAB'].map((text) => scanAfter(30, text))).toEqual([true, true, false, false]);
});

test('a code is accepted again after it has left the view', () => {
  const { scanAfter } = setUpFilter();
  scanAfter(0, 'A');
  expect(scanAfter(OUT_OF_VIEW_TIMEOUT_MS, 'A')).toBe(true);
});

test('a pause in scanning does not count as time out of view', () => {
  const { clock, filter, scanAfter } = setUpFilter();
  scanAfter(0, 'A');
  clock.advance(60_000);
  filter.restartLastTimeout();
  expect(scanAfter(500, 'A')).toBe(false);
});

test('the time spent on a code does not count as time out of view', () => {
  const { clock, filter, scanAfter } = setUpFilter();
  scanAfter(0, 'A');
  clock.advance(4000);
  filter.extendTimeouts(4000);
  expect(scanAfter(500, 'A')).toBe(false);
});

test('a code leaves the view while others are scanned in quick succession', () => {
  const { filter, scanAfter } = setUpFilter();
  for (const text of 'ABC') {
    scanAfter(1500, text);
    filter.extendTimeouts(50);
  }
  expect(scanAfter(1500, 'A')).toBe(true);
});

test('an earlier code is accepted again straight after a pause', () => {
  const { clock, filter, scanAfter } = setUpFilter();
  scanAfter(0, 'A');
  scanAfter(1000, 'B');
  clock.advance(60_000);
  filter.restartLastTimeout();
  expect(scanAfter(500, 'A')).toBe(true);
});
