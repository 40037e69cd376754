import { expect, test } from './support/fixtures';
import { addTaskToList, createProject, getButton, getCard, getUtcDay } from './support/projectPages';

test('Due groups the tasks of all projects and starts a timer from a row', async ({
  page,
  device,
  account,
}) => {
  await device.openSignedIn(account);
  await createProject(page, 'Coolant pump');
  await addTaskToList(page, 'Order seal', { dueDate: getUtcDay(-2) });
  await getButton(page, 'Back').click();
  await createProject(page, 'Lathe');
  await addTaskToList(page, 'Adjust gibs', { dueDate: getUtcDay(5) });
  await getButton(page, 'Back').click();

  await getButton(page, 'Due tasks, 1 overdue').click();
  await expect(page.getByRole('heading')).toHaveText(['Due', 'Overdue', 'Next 7 days']);
  await expect(getCard(page, 'Order seal')).toContainText('Coolant pump');

  await getButton(page, 'Start timer: Adjust gibs').click();
  await expect(getButton(page, 'Timer running on Adjust gibs')).toBeVisible();
  await expect(getCard(page, 'Adjust gibs')).toContainText('In progress');
});
