import type { Page } from '@playwright/test';
import type { Device } from './support/device';
import { fillEntry, getNoteInput, openNewTask, openStep, reopenTask, saveEntry } from './support/entryPages';
import type { FakeCamera } from './support/fakeCamera';
import { expect, test } from './support/fixtures';
import { printPages } from './support/labelImages';
import { submitNewPart, tapCanvas } from './support/partPages';
import { createPhoto } from './support/photos';
import { getButton, getHeading } from './support/projectPages';

const STEPS = [
  { name: 'Guard screw', torque: '8', storageLocation: 'Tray A' },
  { name: 'Cover bolt', torque: '24', storageLocation: 'Tray A' },
  { name: 'Sensor clip', torque: '2', storageLocation: 'Tray B' },
  { name: 'Impeller nut', torque: '80', storageLocation: 'Tray B' },
  { name: 'Ring screw', torque: '6', storageLocation: 'Tray C' },
  { name: 'Gland bolt', torque: '12', storageLocation: 'Tray C' },
];

/** Starts and ends on Task detail. Returns an image of each label as the printer makes it. */
async function printBlankLabels(device: Device): Promise<Buffer[]> {
  const { page } = device;
  await getButton(page, 'More actions').click();
  await getButton(page, /^Print labels/).click();
  await getButton(page, /^Blank labels/).click();
  const html = await device.receivePrintedHtml(getButton(page, /^Print/));
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  return (await printPages(page.context(), html)).map(({ image }) => image);
}

async function bagStep(device: Device, camera: FakeCamera, label: Buffer, step: (typeof STEPS)[number]) {
  const { page } = device;
  await camera.showImage(label);
  await getButton(page, 'Scan a label').click();
  await expect(getNoteInput(page)).toBeVisible();
  await fillEntry(device, {
    note: `${step.name} out`,
    photos: [await createPhoto({ width: 400, height: 300 })],
  });
  await getButton(page, 'Photo 1 of 1').click();
  await getButton(page, 'Pins and arrows').click();
  await tapCanvas(page, [40, 20]);
  await submitNewPart(page, step);
  await getButton(page, 'Done').click();
  await getButton(page, /Parts and place/).click();
  await page.getByRole('textbox', { name: 'Place' }).fill(step.storageLocation);
  await saveEntry(page);
}

function expectNextStep(page: Page, stepNumber: number) {
  return expect(page.getByTestId('next-step')).toContainText(`${STEPS[stepNumber - 1].name} out`);
}

test('reassembly', async ({ page, device, account, camera }) => {
  test.slow();
  await openNewTask(device, account);
  await device.goOffline();
  const labels = await test.step('print blanks', () => printBlankLabels(device));

  async function scanBag(stepNumber: number) {
    await camera.showImage(labels[stepNumber - 1]);
    await getButton(page, 'Scan bag').click();
  }

  await test.step('bag six steps with pins and storage locations', async () => {
    for (const [index, step] of STEPS.entries()) await bagStep(device, camera, labels[index], step);
  });

  await test.step('the last step comes first, with its pin, torque and storage location', async () => {
    await getButton(page, 'Reassemble').click();
    await expectNextStep(page, 6);
    const card = page.getByTestId('next-step');
    await expect(card.getByTestId('pin')).toBeVisible();
    await expect(card).toContainText('12 N·m');
    await expect(card).toContainText('Tray C');
  });

  await test.step('scan in order', async () => {
    await scanBag(6);
    await expectNextStep(page, 5);
  });

  await test.step('scan one bag out of order', async () => {
    await scanBag(4);
    await expect(page.getByRole('dialog')).toContainText(/1 step goes on first.*Step 5.*You scanned.*Step 4/);
    await getButton(page, 'Go ahead').click();
    await expect(page.getByText('2 of 6')).toBeVisible();
    await expectNextStep(page, 5);
    await scanBag(5);
    await expectNextStep(page, 3);
  });

  await test.step('progress survives a restart', async () => {
    await page.reload();
    await reopenTask(page);
    await getButton(page, 'Reassemble').click();
    await expect(page.getByText('3 of 6')).toBeVisible();
  });

  await test.step('the end lists the step that is left over', async () => {
    await getButton(page, 'Skip for now').click();
    for (const stepNumber of [2, 1]) {
      await expectNextStep(page, stepNumber);
      await scanBag(stepNumber);
    }
    await expect(getHeading(page, '1 step is left over')).toBeVisible();
    await expect(page.getByTestId('step-row')).toContainText([/Step 3 · Sensor clip.*Tray B/]);
  });

  await test.step('Entry detail shows when a step was refitted', async () => {
    await getButton(page, 'Done').click();
    await openStep(page, 1);
    await expect(page.getByText(/^Refitted .*\d:\d\d/)).toBeVisible();
  });
});
