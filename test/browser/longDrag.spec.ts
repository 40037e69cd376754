import { range } from 'es-toolkit';
import { createTasks, DEFAULT_TASK_VALUES } from '../../src/services/tasks/tasks';
import { addProject, readRows } from '../support/sampleRecords';
import { expect, test } from './support/fixtures';
import { runOnOtherDevice } from './support/otherDevice';
import { getButton, getCard } from './support/projectPages';

const TASK_COUNT = 60;
const BOTTOM_EDGE_Y = 835;

test('a task can be dragged past the rows that were mounted with it', async ({
  page,
  site,
  device,
  account,
}) => {
  const tasks = range(TASK_COUNT).map((index) => ({ ...DEFAULT_TASK_VALUES, title: `Check ${index + 1}` }));
  await runOnOtherDevice({ site, account }, async (other) =>
    createTasks(other, await addProject(other), tasks),
  );
  await device.openSignedIn(account);
  await getCard(page, 'Coolant pump').click();
  await page.getByRole('radio', { name: 'Manual' }).click();

  // A list never unmounts its first rows, so this drags a later one.
  const handle = getButton(page, 'Reorder Check 12');
  await handle.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await handle.hover();
  const { x, width } = await handle.boundingBox();
  await page.mouse.down();
  await page.waitForTimeout(500);
  await page.mouse.move(x + width / 2, BOTTOM_EDGE_Y, { steps: 80 });
  await expect(page.getByText(`Check ${TASK_COUNT}`, { exact: true })).toBeInViewport({ timeout: 60_000 });
  // Newly mounted rows become drop targets after a delay, whose end nothing on the page signals.
  await page.waitForTimeout(1500);
  await page.mouse.move(x + width / 2, BOTTOM_EDGE_Y - 250, { steps: 40 });
  await page.mouse.up();

  await expect(async () => {
    const rows = await runOnOtherDevice({ site, account }, (other) => readRows(other, 'tasks'));
    expect(rows.find((task) => task.title === 'Check 12').sortIndex).toBeGreaterThan(TASK_COUNT - 10);
  }).toPass({ timeout: 15_000 });
});
