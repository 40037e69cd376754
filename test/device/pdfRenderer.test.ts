import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { pdfRenderer } from '../../src/services/device/pdfRenderer';

jest.mock('expo-print');

const JOB = {
  html: '<head></head>',
  fileName: 'Pump.pdf',
  pageWidthMm: 210,
  pageHeightMm: 297,
  marginMm: 16,
};
const renderedFile = new File(Paths.cache, 'rendered.pdf');

beforeEach(() => {
  renderedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: renderedFile.uri });
});

test('passes the margins only in the form that the platform reads', async () => {
  await pdfRenderer.renderPdf(JOB);
  const marginOptions = Platform.select({
    ios: { html: JOB.html, margins: { top: 45.35, right: 45.35, bottom: 45.35, left: 45.35 } },
    android: { html: expect.stringMatching(/@page {[^}]*margin: 16mm/) },
  });
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    width: expect.closeTo(595, 0),
    height: expect.closeTo(842, 0),
    textZoom: 100,
    ...marginOptions,
  });
});

test('moves the PDF to a file of the requested name', async () => {
  const file = new File(await pdfRenderer.renderPdf(JOB));
  expect([file.name, file.textSync(), renderedFile.exists]).toEqual(['Pump.pdf', '%PDF', false]);
});
