import { expect, type Page } from '@playwright/test';
import type { Device } from './device';
import type { FakeCamera } from './fakeCamera';
import { printPages } from './labelImages';
import { getButton, getHeading } from './projectPages';

/** Starts and ends on Projects. Returns the images of the 10 labels that a roll prints by default. */
export async function printBlankLabels(device: Device): Promise<Buffer[]> {
  const { page } = device;
  await getButton(page, /^Settings/).click();
  await getButton(page, /^Blank labels/).click();
  const html = await device.receivePrintedHtml(getButton(page, 'Print'));
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  return (await printPages(page.context(), html)).map(({ image }) => image);
}

/** Starts and ends on Task detail. `label` is the image of a blank label. */
export async function addBaggedStep(
  page: Page,
  camera: FakeCamera,
  label: Buffer,
  note: string,
): Promise<void> {
  await camera.showImage(label);
  await getButton(page, 'Scan a label').click();
  await page.getByRole('textbox', { name: 'Note' }).fill(note);
  await camera.removeImage();
  await getButton(page, 'Save').click();
  await expect(getHeading(page, 'New step')).toBeHidden();
}
