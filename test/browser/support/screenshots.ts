import type { Page } from '@playwright/test';
import sharp from 'sharp';

const VARIANTS = [
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 390, height: 844 },
] as const;
const LAYOUT_DELAY_MS = 400;

/** Saves one PNG of the current screen in both themes at two sizes. Leaves the page dark, at 390 × 844. */
export async function saveScreenshots(page: Page, outputPath: string): Promise<void> {
  const screenshots: Buffer[] = [];
  for (const { colorScheme, ...viewportSize } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewportSize);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    screenshots.push(await page.screenshot());
  }
  const join = { across: VARIANTS.length, shim: 12, background: '#808080' };
  await sharp(screenshots, { join }).toFile(outputPath);
}
