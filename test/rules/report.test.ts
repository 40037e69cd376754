import { range, sum } from 'es-toolkit';
import fc from 'fast-check';
import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { LIMITS } from '../../protocol/limits';
import { attachments } from '../../src/db/schema/syncedTables';
import { insertRecords } from '../../src/db/writeRecords';
import { NetworkError } from '../../src/services/api/errors';
import { getPhotoPath } from '../../src/services/photos/photoFiles';
import { createReport } from '../../src/services/report/createReport';
import { encodePhotos } from '../../src/services/report/encodePhotos';
import {
  describeExceededLimit,
  getDefaultReportOptions,
  REPORT_LIMITS,
} from '../../src/services/report/reportOptions';
import { createDraftTag } from '../../src/services/tags/draftTags';
import { startTimer } from '../../src/services/time/timer';
import { apportionMinutes } from '../../src/services/timeOverview/apportionMinutes';
import { addStep, createPart, createReportContext, storeJpeg } from '../support/sampleJob';
import { addEntry, addProject, addTask, importSamplePhoto, readRows } from '../support/sampleRecords';
import { DAY_MS, MINUTE_MS, openTestAccount } from '../support/testAccount';

const DEFAULT_OPTIONS = getDefaultReportOptions('DE');

let account;
let context;
let projectId;
let taskId;

beforeEach(async () => {
  account = await openTestAccount();
  projectId = await addProject(account);
  taskId = await addTask(account, { projectId, notes: 'Use the puller' });
  context = {
    ...createReportContext(account),
    pdfRenderer: { renderPdf: jest.fn().mockResolvedValue('report.pdf') },
    downloadPhoto: jest.fn().mockRejectedValue(new NetworkError('unreachable')),
    onProgress: jest.fn(),
  };
});
afterEach(() => account.dispose());

async function runReport(options = {}, scope = { projectId }) {
  const result = await createReport(context, scope, { ...DEFAULT_OPTIONS, ...options });
  return { ...result, html: context.pdfRenderer.renderPdf.mock.lastCall?.[0].html };
}

function markPhotosAsRemote() {
  return account.database.write((tx) =>
    tx.db.update(attachments).set({ localUri: null, remotePath: 'uploaded' }),
  );
}

const listImageSources = (html) => [...html.matchAll(/ src="([^"]*)"/g)].map(([, source]) => source);

describe('photos', () => {
  test('embeds two local photos while offline, without a file URI', async () => {
    await addEntry(account, taskId, { photoCount: 2 });
    const { html } = await runReport();
    expect(listImageSources(html)).toEqual(
      Array(2).fill(expect.stringMatching('^data:image/jpeg;base64,/9j/')),
    );
    expect(html).not.toContain('file://');
  });

  test('draws a pin where the photo’s rotation puts it', async () => {
    const part = createPart('M8 bolt');
    const pins = [{ id: account.random.createUuid(), partId: part.id, position: { x: 0.25, y: 0.1 } }];
    const photo = { ...(await importSamplePhoto(account)), rotation: 90, pins };
    await addStep(account, taskId, { parts: [part], photos: [photo] });

    const { html } = await runReport();

    const overlayPattern = /rotate\(90deg\).*?viewBox="0 0 (\S+) (\S+)".*?cx="(\S+)" cy="(\S+)"/s;
    const [, width, height, x, y] = html.match(overlayPattern);
    expect([x / width, y / height]).toEqual([expect.closeTo(0.9), expect.closeTo(0.25)]);
  });

  test('downloads a photo that is not on the device', async () => {
    await addEntry(account, taskId, { photoCount: 1 });
    await markPhotosAsRemote();
    const [{ id }] = await readRows(account, 'attachments');
    const path = getPhotoPath(account.userId, id, 'full');
    await account.files.importFile(await account.files.resolveUri(path), 'server.jpg');
    context.downloadPhoto = async () =>
      account.files.importFile(await account.files.resolveUri('server.jpg'), path);

    expect(listImageSources((await runReport()).html)).toHaveLength(1);
  });

  test('names each photo that cannot be downloaded', async () => {
    await addEntry(account, taskId, { photoCount: 2 });
    await markPhotosAsRemote();
    const { html, missingPhotoNames } = await runReport();
    expect(missingPhotoNames).toEqual([
      'Remove impeller · Step 1 · Photo 1 of 2',
      'Remove impeller · Step 1 · Photo 2 of 2',
    ]);
    expect(html.match(/Photo missing/g)).toHaveLength(2);
  });

  test('stops downloading once the server is unreachable', async () => {
    await addEntry(account, taskId, { photoCount: 3 });
    await markPhotosAsRemote();
    await runReport();
    expect(context.downloadPhoto).toHaveBeenCalledTimes(1);
  });

  test('names a damaged photo as missing', async () => {
    const photo = await importSamplePhoto(account);
    await addStep(account, taskId, { photos: [photo] });
    await account.files.writeBytes(getPhotoPath(account.userId, photo.id, 'full'), new Uint8Array(8));
    expect((await runReport()).missingPhotoNames).toHaveLength(1);
  });

  test('fails when the disk is full', async () => {
    await addEntry(account, taskId, { photoCount: 1 });
    jest.spyOn(account.images, 'resizeToJpeg').mockRejectedValue(new Error('No space left on device'));
    await expect(runReport()).rejects.toThrow('No space left');
  });

  test('shrinks photos of pure noise to their share of a 300-photo report', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 120 };
    const jpeg = await sharp({ create: { width: 900, height: 900, channels: 3, noise } })
      .jpeg()
      .toBuffer();
    const photos = [await storeJpeg(account, jpeg), await storeJpeg(account, jpeg)];
    const maxTotalLength = (2 * REPORT_LIMITS.htmlBytes) / 300;

    const dataUris = await encodePhotos(context, photos, maxTotalLength);

    expect(dataUris.size).toBe(2);
    expect([...dataUris.values()].join('').length).toBeLessThanOrEqual(maxTotalLength);
  });

  test('leaves no resized file behind', async () => {
    await addEntry(account, taskId, { photoCount: 2 });
    const fileNames = await readdir(account.directory);
    await runReport();
    expect(await readdir(account.directory)).toEqual(fileNames);
  });

  test('prepares no further photo when cancelled', async () => {
    await addEntry(account, taskId, { photoCount: 3 });
    const controller = new AbortController();
    context.signal = controller.signal;
    context.onProgress.mockImplementation(() => controller.abort());

    await expect(runReport()).rejects.toMatchObject({ message: expect.stringContaining('aborted') });
    expect(context.onProgress.mock.calls).toEqual([[0]]);
  });
});

describe('content', () => {
  test('escapes every kind of user text', async () => {
    const text = '<b>"A" & B</b>';
    const scope = { projectId: await addProject(account, { name: text, description: text }) };
    await addStep(account, await addTask(account, { ...scope, title: text, notes: text }), {
      note: text,
      storageLocation: text,
      tags: [createDraftTag(text, [])],
      parts: [createPart(text)],
    });
    const { html } = await runReport({}, scope);
    expect(html).not.toContain('<b>');
    expect(html.match(/&lt;b&gt;&quot;A&quot; &amp; B&lt;\/b&gt;/g)).toHaveLength(10);
  });

  test.each([
    ['photos', /<img/],
    ['parts', /M8 bolt|Tray B/],
    ['hours', /1:45/],
    ['qrCodes', /class="code"/],
    ['notes', /Use the puller/],
  ])('includes %s only on request', async (section, pattern) => {
    const photos = [await importSamplePhoto(account)];
    await addStep(account, taskId, { photos, parts: [createPart('M8 bolt')], storageLocation: 'Tray B' });
    await startTimer(account, taskId);
    account.clock.advance(105 * MINUTE_MS);

    expect((await runReport()).html).toMatch(pattern);
    expect((await runReport({ [section]: false })).html).not.toMatch(pattern);
  });

  test('a task’s report has none of the project’s other tasks', async () => {
    await addEntry(account, taskId, { note: 'Cover off' });
    await addEntry(account, await addTask(account, { projectId, title: 'Paint' }), { note: 'Primer on' });
    const { html } = await runReport({}, { projectId, taskId });
    expect(html).toContain('Cover off');
    expect(html).not.toMatch(/Paint|Primer on/);
  });

  test.each([
    ['US', 215.9],
    ['DE', 210],
    [null, 210],
  ])('in region %s, pages are %d mm wide', async (regionCode, pageWidthMm) => {
    await runReport(getDefaultReportOptions(regionCode));
    expect(context.pdfRenderer.renderPdf.mock.lastCall[0].pageWidthMm).toBe(pageWidthMm);
  });

  test('rounded hours add up to their total, each within a minute of its value', () => {
    const property = fc.property(fc.array(fc.nat(DAY_MS)), (durations) => {
      const rounded = apportionMinutes(durations);
      expect(sum(rounded) / MINUTE_MS).toBe(Math.floor(sum(durations) / MINUTE_MS));
      rounded.forEach((value, index) => expect(Math.abs(value - durations[index])).toBeLessThan(MINUTE_MS));
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('limits', () => {
  async function addSteps(count, note) {
    await addEntry(account, taskId, { note });
    const [entry] = await readRows(account, 'entries');
    const copies = range(2, count + 1).map((stepNumber) => ({
      ...entry,
      id: account.random.createUuid(),
      stepNumber,
    }));
    await account.database.write((tx) => insertRecords(tx, 'entries', copies));
  }

  test.each([
    [500, 400, true, null],
    [1, 401, false, null],
    [1, 401, true, expect.stringContaining('up to 400 photos, and this one has 401')],
  ])('%i steps and %i photos, included: %s', (stepCount, photoCount, photos, expected) => {
    expect(describeExceededLimit({ stepCount, photoCount }, { ...DEFAULT_OPTIONS, photos })).toEqual(
      expected,
    );
  });

  test('refuses too many steps', async () => {
    await addSteps(REPORT_LIMITS.stepCount + 1, 'Cover off');
    expect(await runReport()).toEqual({
      status: 'refused',
      reason: expect.stringContaining('up to 500 steps'),
    });
  });

  test('refuses too much text', async () => {
    await addSteps(200, '泵'.repeat(LIMITS.entryNoteLength));
    expect(await runReport()).toEqual({
      status: 'refused',
      reason: expect.stringContaining('too much text'),
    });
  });
});
