import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { printer } from '../../src/services/device/printer';
import { createCodedError } from './support/createCodedError';

jest.mock('expo-print');

const JOB = { html: '<p>Step 1</p>', pageWidthMm: 50, pageHeightMm: 25 };
const renderedFile = new File(Paths.cache, 'rendered.pdf');

beforeEach(() => {
  renderedFile.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: renderedFile.uri });
  printAsync.mockResolvedValue(undefined);
});

test.each([
  [50, 25, { ios: [141.73, 70.87], android: [142, 71] }],
  [210, 297, { ios: [595.28, 841.89], android: [595, 842] }],
  [215.9, 279.4, { ios: [612, 792], android: [612, 792] }],
])('renders %d × %d mm on the nearest page size in points', async (pageWidthMm, pageHeightMm, sizes) => {
  const [width, height] = Platform.select(sizes);
  await printer.printHtml({ html: JOB.html, pageWidthMm, pageHeightMm });
  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: JOB.html, width, height, textZoom: 100 });
});

test('submits the PDF in the orientation of its pages', async () => {
  await printer.printHtml(JOB);
  expect(printAsync).toHaveBeenLastCalledWith({
    uri: expect.stringMatching(/\/temporary\/.+\/Benchtag\.pdf$/),
    orientation: 'landscape',
  });
});

test('reports a job as submitted only where the system confirms it', async () => {
  expect(await printer.printHtml(JOB)).toBe(Platform.select({ ios: 'submitted', android: 'unknown' }));
});

test('reports a dismissed dialog as cancelled', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINT_INCOMPLETE'));
  expect(await printer.printHtml(JOB)).toBe('cancelled');
});

test('rejects when the print job fails', async () => {
  printAsync.mockRejectedValue(createCodedError('ERR_PRINTING_JOB_FAILED'));
  await expect(printer.printHtml(JOB)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
