import type { Page } from '@playwright/test';
import axe from 'axe-core';

const FAILING_IMPACTS = ['serious', 'critical'];
const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR = ':is(button, [role=button], [role=radio], [role=checkbox], [role=switch]):visible';

/** Returns one line for each element with a serious or critical violation. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate<axe.Result[]>(
    `axe.run({ resultTypes: ['violations'], iframes: false, preload: false }).then((results) => results.violations)`,
  );
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact!))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

export function findSmallTargets(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.isConnected)
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map(
          (control) =>
            `${control.ariaLabel ?? control.innerText}: ${control.offsetWidth} × ${control.offsetHeight}`,
        ),
    MIN_TARGET_SIZE,
  );
}

/** Resolves once the app has rendered in `colorScheme`. */
export async function setColorScheme(page: Page, colorScheme: 'dark' | 'light'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(
    () =>
      new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 1000 }))),
  );
}
