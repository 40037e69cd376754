import type { Locator, Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { openDraft } from '../../src/services/entries/drafts';
import { saveEntry } from '../../src/services/entries/saveEntry';
import { importPhoto } from '../../src/services/photos/photoFiles';
import { createTasks, DEFAULT_TASK_VALUES } from '../../src/services/tasks/tasks';
import { addProject, addTask } from '../support/sampleRecords';
import type { TestAccount } from '../support/testAccount';
import { addEntry, getStepRow } from './support/entryPages';
import { expect, test } from './support/fixtures';
import { runOnOtherDevice } from './support/otherDevice';
import { createPhoto } from './support/photos';
import { getButton, getCard } from './support/projectPages';

const ROW_COUNT = 1000;
const DISTANT_ROW_NUMBER = 300;
const STEP_NUMBERS_WITH_PHOTO = [1, DISTANT_ROW_NUMBER];
const THUMBNAIL_WIDTH = 400;
/** Five viewports of ten rows, and the first rows, which a list keeps for scrolling to the top. */
const MAX_MOUNTED_ROW_COUNT = 60;

async function addLongTimeline(account: TestAccount) {
  const taskId = await addTask(account);
  const photoPath = path.join(account.directory, 'photo.jpg');
  await writeFile(photoPath, await createPhoto({ width: 2048, height: 1536 }));
  for (const stepNumber of range(1, ROW_COUNT + 1)) {
    const draft = await openDraft(account, { taskId, entryId: null });
    const photos = STEP_NUMBERS_WITH_PHOTO.includes(stepNumber)
      ? [await importPhoto(account, photoPath)]
      : [];
    await saveEntry(account, { ...draft, note: 'Bolt out', photos });
  }
}

async function addLongProject(account: TestAccount) {
  const tasks = range(1, ROW_COUNT + 1).map((number) => ({
    ...DEFAULT_TASK_VALUES,
    title: `Check ${number}`,
  }));
  await createTasks(account, await addProject(account), tasks);
}

/** Scrolls by less than the mounted height, so that it cannot pass `row` unnoticed. */
async function scrollDownTo(page: Page, row: Locator) {
  await page.mouse.move(195, 420);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    expect(await row.count()).toBe(1);
  }).toPass({ intervals: [100] });
  await row.scrollIntoViewIfNeeded();
}

/** A list mounts its rows in batches, so this waits until two successive counts agree. */
async function countSettledRows(rows: Locator): Promise<number> {
  let rowCount = 0;
  await expect(async () => {
    const previousCount = rowCount;
    rowCount = await rows.count();
    expect(rowCount).toBeGreaterThan(0);
    expect(rowCount).toBe(previousCount);
  }).toPass({ intervals: [1000] });
  return rowCount;
}

function readImageWidth(row: Locator): Promise<number> {
  return row.locator('img').evaluate((image: HTMLImageElement) => image.naturalWidth);
}

test.describe('a timeline of 1,000 steps', () => {
  test.beforeEach(async ({ page, site, device, account }) => {
    await runOnOtherDevice({ site, account }, addLongTimeline);
    await device.openSignedIn(account);
    await getCard(page, 'Coolant pump').click();
    await expect(page.getByText(/1,000 steps$/)).toBeVisible();
    await getCard(page, 'Remove impeller').click();
  });

  test('mounts only the rows near the viewport', async ({ page }) => {
    const rows = getButton(page, /^Step \d+,/);
    expect(await countSettledRows(rows)).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);

    await scrollDownTo(page, getStepRow(page, DISTANT_ROW_NUMBER));

    expect(await countSettledRows(rows)).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  });

  test('loads thumbnails instead of full photos', async ({ page }) => {
    for (const stepNumber of STEP_NUMBERS_WITH_PHOTO) {
      const row = getStepRow(page, stepNumber);
      await scrollDownTo(page, row);
      await expect.poll(() => readImageWidth(row)).toBe(THUMBNAIL_WIDTH);
    }
  });

  test('scrolls to an added step', async ({ page, device }) => {
    await addEntry(device, { note: 'Last bolt' });

    await expect(getStepRow(page, ROW_COUNT + 1)).toBeInViewport({ ratio: 0.9 });
  });
});

test('a project of 1,000 tasks mounts only the rows near the viewport', async ({
  page,
  site,
  device,
  account,
}) => {
  await runOnOtherDevice({ site, account }, addLongProject);
  await device.openSignedIn(account);
  await getCard(page, 'Coolant pump').click();
  await expect(page.getByText(/^1,000 tasks/)).toBeVisible();
  const rows = getButton(page, /^Change status/);
  expect(await countSettledRows(rows)).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);

  await scrollDownTo(page, getCard(page, `Check ${DISTANT_ROW_NUMBER}`));

  expect(await countSettledRows(rows)).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});
