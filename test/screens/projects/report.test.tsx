import { act, screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { getPhotoPath } from '../../../src/services/photos/photoFiles';
import { addStep, storeJpeg } from '../../support/sampleJob';
import { addTask, readRows } from '../../support/sampleRecords';
import { pressButton, renderSeededApp } from './support';

async function openReportSheet() {
  const jpeg = await sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const app = await renderSeededApp(async (account) =>
    addStep(account, await addTask(account), { photos: [await storeJpeg(account, jpeg)] }),
  );
  await pressButton('More actions for Coolant pump');
  await pressButton('Job report');
  await screen.findByText('1 step · 1 photo');
  return app;
}

test.each(['Cancel', 'Close'])('%s during rendering shares nothing', async (buttonName) => {
  const { services } = await openReportSheet();
  let finishRendering;
  services.pdfRenderer.renderPdf.mockReturnValue(new Promise((resolve) => (finishRendering = resolve)));
  await pressButton('Create PDF');
  await waitFor(() => expect(services.pdfRenderer.renderPdf).toHaveBeenCalled());

  await pressButton(buttonName);
  await act(async () => finishRendering('file:///cache/report.pdf'));

  expect(services.sharer.shareFile).not.toHaveBeenCalled();
});

test('a failure is shown with the options', async () => {
  const { services } = await openReportSheet();
  services.pdfRenderer.renderPdf.mockRejectedValue(new Error('No space left on device'));

  await pressButton('Create PDF');

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeEnabled();
});

test('a report with a missing photo is shared only on request', async () => {
  const { account, services } = await openReportSheet();
  const [{ id }] = await readRows(account, 'attachments');
  await account.files.writeBytes(getPhotoPath(account.userId, id, 'full'), new Uint8Array(8));

  await pressButton('Create PDF');
  await screen.findByText('Remove impeller · Step 1 · Photo 1 of 1');
  expect(services.sharer.shareFile).not.toHaveBeenCalled();

  await pressButton('Share PDF');
  await waitFor(() => expect(services.sharer.shareFile).toHaveBeenCalled());
  expect(services.sharer.shareFile).toHaveBeenCalledWith({
    uri: 'file:///cache/report.pdf',
    fileName: 'Job report 2026-06-15 Coolant pump.pdf',
    mimeType: 'application/pdf',
  });
});
