import { readdirSync } from 'node:fs';
import path from 'node:path';
import { uniq } from 'es-toolkit';
import { findAxeViolations, findSmallTargets, setColorScheme } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { TOURS } from './tours';
import { runTour } from './tours/tour';

const SCREEN_DIRECTORY = path.join(__dirname, '../../src/screens');
const TOUR_TIMEOUT_MS = 600_000;

test.use({ isFirstLaunch: true, contextOptions: { reducedMotion: 'reduce' } });

test('the tours visit every screen', () => {
  const visitedFiles = Object.values(TOURS).flatMap((stops) =>
    stops.map(({ screen }) => `${screen}Screen.tsx`),
  );
  expect(uniq(visitedFiles).sort()).toEqual(readdirSync(SCREEN_DIRECTORY).sort());
});

for (const [tourName, stops] of Object.entries(TOURS)) {
  test(`the ${tourName} tour is accessible in both themes`, async ({ page, device, site, account }) => {
    test.setTimeout(TOUR_TIMEOUT_MS);
    await runTour(stops, { device, site, account, language: 'en' }, async (stopName) => {
      expect.soft(await findSmallTargets(page), `touch targets of ${stopName}`).toEqual([]);
      for (const colorScheme of ['light', 'dark'] as const) {
        await setColorScheme(page, colorScheme);
        expect.soft(await findAxeViolations(page), `${stopName}, ${colorScheme}`).toEqual([]);
      }
    });
  });
}
