import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer, text } from 'node:stream/consumers';
import { chunk, range } from 'es-toolkit';
import { createApi, createJpegBytes } from '../support/serverRequests';
import { createTestBucket, hasTestObjectStore } from '../support/testBucket';
import { startTestServer } from '../support/testServer';

describe('the disk media store', () => defineContractTests(async () => undefined));
(hasTestObjectStore ? describe : describe.skip)('the S3 media store', () =>
  defineContractTests(createTestBucket),
);

function defineContractTests(createBucket) {
  let bucket;
  let server;
  let store;
  let directory;
  let key;

  beforeAll(async () => {
    bucket = await createBucket();
    server = await startTestServer({ config: { s3: bucket?.config } });
    store = server.context.mediaStore;
  });
  beforeEach(() => {
    directory = randomUUID();
    key = `${directory}/photo.jpg`;
  });
  afterAll(async () => {
    await server?.stop();
    await bucket?.remove();
  });

  async function saveContent(fileKey, content: string | Buffer = 'content') {
    const sourcePath = path.join(server.mediaDirectory, randomUUID());
    await writeFile(sourcePath, content);
    await store.saveFile(fileKey, sourcePath);
  }

  test('returns the saved bytes and their count', async () => {
    const content = createJpegBytes(10_000_000);
    await saveContent(key, content);
    const { stream, byteCount } = await store.openFile(key);
    expect(byteCount).toBe(content.length);
    expect(content.equals(await buffer(stream))).toBe(true);
  });

  test('replaces an existing file', async () => {
    await saveContent(key, 'first version');
    await saveContent(key, 'second');
    expect(await text((await store.openFile(key)).stream)).toBe('second');
  });

  test('keeps the existing file when a save fails', async () => {
    await saveContent(key, 'original');
    await expect(store.saveFile(key, path.join(server.mediaDirectory, 'absent'))).rejects.toThrow('ENOENT');
    expect(await text((await store.openFile(key)).stream)).toBe('original');
  });

  test('returns null for a missing file', async () => {
    expect(await store.openFile(key)).toBeNull();
  });

  test('lists the files of one directory with their sizes', async () => {
    await saveContent(key, 'four');
    await saveContent(`${directory}2/photo.jpg`);
    expect(await store.listFiles(directory)).toEqual([{ key, byteCount: 4 }]);
  });

  test('lists no files for a missing directory', async () => {
    expect(await store.listFiles(directory)).toEqual([]);
  });

  test('removes only the given file', async () => {
    await saveContent(key);
    await saveContent(`${directory}/other.jpg`);
    await store.removeFile(key);
    expect(await store.hasFile(key)).toBe(false);
    expect(await store.hasFile(`${directory}/other.jpg`)).toBe(true);
  });

  test('removes a directory but not one whose name starts with the same text', async () => {
    await saveContent(key);
    await saveContent(`${directory}2/photo.jpg`);
    await store.removeDirectory(directory);
    expect(await store.hasFile(key)).toBe(false);
    expect(await store.hasFile(`${directory}2/photo.jpg`)).toBe(true);
  });

  test('removes a directory with more files than one listing page holds', async () => {
    const batches = chunk(
      range(1001).map((index) => `${directory}/${index}.jpg`),
      50,
    );
    for (const batch of batches) await Promise.all(batch.map((fileKey) => saveContent(fileKey)));
    await store.removeDirectory(directory);
    for (const batch of batches) expect(await Promise.all(batch.map(store.hasFile))).not.toContain(true);
  });

  test('ignores the removal of what does not exist', async () => {
    await expect(store.removeFile(key)).resolves.toBeUndefined();
    await expect(store.removeDirectory(directory)).resolves.toBeUndefined();
  });

  test('serves a photo uploaded over HTTP', async () => {
    const api = createApi(server, await server.registerAccount());
    const [attachmentId, photo] = [randomUUID(), createJpegBytes()];
    await api.uploadPhoto(attachmentId, photo).expect(201);
    await api.downloadPhoto(attachmentId).expect(200, photo);
  });
}
