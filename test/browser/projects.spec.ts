import { expect, test } from './support/fixtures';
import { addTaskToList, createProject, getButton, getCard, getHeading } from './support/projectPages';

test.beforeEach(({ device, account }) => device.openSignedIn(account));

test('acceptance 1: first run', async ({ page }) => {
  await expect(getHeading(page, 'No projects yet')).toBeVisible();
  await expect(getButton(page, 'Create')).toBeVisible();
});

test('acceptance 2: project validation', async ({ page }) => {
  await getButton(page, 'Create').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('   ');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Name is required');

  await page.reload();
  await expect(getHeading(page, 'No projects yet')).toBeVisible();
});

test.describe('with two projects', () => {
  test.beforeEach(async ({ page }) => {
    await createProject(page, 'Ölpumpe P-204');
    await addTaskToList(page, 'Drain the housing');
    await getButton(page, 'Back').click();
    await createProject(page, 'Lathe gearbox');
    await getButton(page, 'Back').click();
  });

  test('search ignores case and accents', async ({ page }) => {
    await page.getByRole('searchbox').pressSequentially('OLPUMP');

    await expect(getCard(page, 'Lathe gearbox')).toBeHidden();
    await expect(getCard(page, 'Ölpumpe P-204')).toBeVisible();
  });

  test('an archived project moves to the archived list', async ({ page }) => {
    await getButton(page, 'More actions for Lathe gearbox').click();
    await getButton(page, 'Archive').click();
    await expect(getCard(page, 'Ölpumpe P-204')).toBeVisible();
    await expect(getCard(page, 'Lathe gearbox')).toBeHidden();

    await page.getByRole('radio', { name: 'Archived' }).click();
    await expect(getCard(page, 'Lathe gearbox')).toBeVisible();
  });

  test('Undo restores a deleted project with its tasks', async ({ page }) => {
    await getCard(page, 'Ölpumpe P-204').click();
    await getButton(page, 'More actions').click();
    await getButton(page, 'Delete project').click();
    await getButton(page, 'Delete').click();
    await expect(getCard(page, 'Lathe gearbox')).toBeVisible();
    await expect(getCard(page, 'Ölpumpe P-204')).toBeHidden();

    await getButton(page, 'Undo').click();
    await getCard(page, 'Ölpumpe P-204').click();
    await expect(getCard(page, 'Drain the housing')).toBeVisible();
  });
});
