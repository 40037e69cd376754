import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileSharer } from '../../src/services/device/fileSharer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const capture = new File(Paths.cache, 'capture.png');

async function shareContent(content, overrides = {}) {
  capture.write(content);
  await fileSharer.shareFile({
    uri: capture.uri,
    fileName: 'label.png',
    mimeType: 'image/png',
    ...overrides,
  });
  return new File(shareAsync.mock.lastCall[0]);
}

test('shares the file under the requested name and type', async () => {
  await shareContent('label');
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/label\.png$/), {
    mimeType: 'image/png',
  });
});

test('replaces an earlier file of the same name', async () => {
  await shareContent('small label');
  const sharedFile = await shareContent('large label');
  expect(await sharedFile.text()).toBe('large label');
});

test('accepts a path without a scheme', async () => {
  const sharedFile = await shareContent('from a path', { uri: capture.uri.replace('file://', '') });
  expect(await sharedFile.text()).toBe('from a path');
});

test('replaces path and URI delimiters in the file name', async () => {
  const sharedFile = await shareContent('label', { fileName: '../3/4#50%.png' });
  expect(sharedFile.name).toBe('..-3-4-50-.png');
});
