import { expect, type Locator, type Page } from '@playwright/test';

interface PartOptions {
  name: string;
  count?: string;
  torque?: string;
}

/** In points from the centre of the markup canvas. */
type Offset = [x: number, y: number];

async function fillPart(container: Locator, { name, count = '1', torque = '' }: PartOptions) {
  await container.getByRole('textbox', { name: 'Name or size' }).fill(name);
  await container.getByRole('textbox', { name: 'Count' }).fill(count);
  await container.getByRole('textbox', { name: 'Torque' }).fill(torque);
}

/** Fills in and submits the open part sheet of the markup screen. */
export async function submitNewPart(page: Page, part: PartOptions) {
  const sheet = page.getByRole('dialog');
  await fillPart(sheet, part);
  await sheet.getByRole('button', { name: 'Add part' }).click();
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
}

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export async function getCanvasPoint(page: Page, [x, y]: Offset) {
  const center = await getCenter(page.getByRole('img', { name: /^Photo\./ }));
  return { x: center.x + x, y: center.y + y };
}

export async function tapCanvas(page: Page, offset: Offset) {
  const { x, y } = await getCanvasPoint(page, offset);
  await page.touchscreen.tap(x, y);
}

/** Moves one finger along each path, all at the same time. */
export async function dragOnCanvas(page: Page, ...paths: [start: Offset, end: Offset][]) {
  const stepCount = 10;
  const center = await getCanvasPoint(page, [0, 0]);
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step += 1) {
    const touchPoints = paths.map(([[startX, startY], [endX, endY]], id) => ({
      id,
      x: center.x + startX + ((endX - startX) * step) / stepCount,
      y: center.y + startY + ((endY - startY) * step) / stepCount,
    }));
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export function getMarks(page: Page, kind: 'pin' | 'arrow'): Locator {
  return page.getByTestId(kind).filter({ visible: true });
}
