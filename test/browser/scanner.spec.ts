import { toBuffer } from 'qrcode';
import { getTextField } from './support/accountPages';
import { addEntry, deleteOpenStep, openStep, readShortCode } from './support/entryPages';
import { expect, test } from './support/fixtures';
import { printPages } from './support/labelImages';
import { createFirstStep, exportLabel, openScanner } from './support/labelPages';
import { createPhoto } from './support/photos';
import { getButton, getHeading } from './support/projectPages';

test('acceptance 9: QR scan', async ({ page, context, device, account, camera }) => {
  await createFirstStep(device, account);
  const shortCode = await readShortCode(page);
  await getButton(page, 'QR label').click();
  const [printedLabel] = await printPages(context, await device.receivePrintedHtml(getButton(page, 'Print')));

  await openScanner(page, 4);
  await camera.showImage(printedLabel.image);

  await expect(getHeading(page, 'Step 1')).toBeVisible();
  expect(await readShortCode(page)).toBe(shortCode);
});

test('acceptance 10: deleted entry', async ({ page, device, account, camera }) => {
  await createFirstStep(device, account);
  const label = await exportLabel(device);
  await deleteOpenStep(page);
  await expect(getHeading(page, 'Remove impeller')).toBeVisible();

  await openScanner(page, 2);
  await camera.showImage(label);

  await expect(page.getByText('Label not recognised or entry deleted', { exact: true })).toBeVisible();
});

test('acceptance 11: camera denied', async ({ page, device, account }) => {
  await createFirstStep(device, account);
  const shortCode = await readShortCode(page);
  await device.denyCamera();

  await openScanner(page, 3);
  await expect(getHeading(page, 'Camera access is off')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await getTextField(page, 'Short code').fill(shortCode);
  await getButton(page, 'Open step').click();

  await expect(getHeading(page, 'Step 1')).toBeVisible();
});

test('a code typed over the camera opens its step offline', async ({ page, device, account }) => {
  await createFirstStep(device, account);
  const shortCode = await readShortCode(page);
  await device.goOffline();

  await openScanner(page, 3);
  await getButton(page, 'Type a code').click();
  await expect(getTextField(page, 'Short code')).toBeFocused();
  await page.keyboard.type(`${shortCode.toLowerCase().replace(' ', '-')}\n`);

  await expect(getHeading(page, 'Step 1')).toBeVisible();
});

test('a QR code in another format gets a hint', async ({ page, device, account, camera }) => {
  await device.openSignedIn(account);

  await openScanner(page);
  await camera.showImage(await toBuffer('https://example.com'));

  await expect(page.getByText('Not a label from this app', { exact: true })).toBeVisible();
});

test('going back with label A in view stays on the scanner, which then opens B', async ({
  page,
  device,
  account,
  camera,
}) => {
  await createFirstStep(device, account);
  await camera.showImage(await exportLabel(device));
  await getButton(page, 'Back').click();
  await addEntry(device, { note: 'Sensor lead' });
  await openStep(page, 2);
  const shortCodeQr = await toBuffer(await readShortCode(page));
  await openScanner(page, 3);
  await expect(getHeading(page, 'Step 1')).toBeVisible();

  await getButton(page, 'Back').click();
  await expect(page.getByText('You just scanned this label')).toBeVisible();
  await camera.showImage(shortCodeQr);

  await expect(getHeading(page, 'Step 2')).toBeVisible();
});

test('a label made on one phone opens with its photos on a new phone', async ({
  page,
  device,
  account,
  camera,
  addDevice,
}) => {
  const photos = await Promise.all([800, 1000].map((width) => createPhoto({ width, height: 600 })));
  await createFirstStep(device, account, { photos });
  await expect(page.getByText('2 uploaded').filter({ visible: true })).toBeVisible();
  await camera.showImage(await exportLabel(device));

  const newPhone = await addDevice();
  await newPhone.openSignedIn(account);
  await openScanner(newPhone.page);

  await expect(getHeading(newPhone.page, 'Step 1')).toBeVisible();
  const readImageWidths = () =>
    newPhone.page
      .locator('img')
      .evaluateAll((images: HTMLImageElement[]) => images.map((image) => image.naturalWidth));
  await expect.poll(readImageWidths).toEqual(expect.arrayContaining([800, 1000]));
});
