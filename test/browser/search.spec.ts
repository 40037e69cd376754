import { addEntry, openStep, readShortCode } from './support/entryPages';
import { expect, test } from './support/fixtures';
import { createProject, createTask, getButton, getHeading } from './support/projectPages';

const MARK_COLOR = 'rgb(255, 214, 81)';

test('search finds a step offline by its note, tag and short code', async ({ page, device, account }) => {
  await device.openSignedIn(account);
  await device.goOffline();
  await createProject(page, 'Lathe');
  await createTask(page, 'Strip headstock');
  await addEntry(device, { note: 'Größe der Ölpumpe geprüft', tags: ['Болты'] });
  await openStep(page, 1);
  const shortCode = await readShortCode(page);
  await page.reload();
  const searchbox = page.getByRole('searchbox');
  const result = getButton(page, /Lathe › Strip headstock/);

  await searchbox.pressSequentially('olpumpe GROSSE');
  await expect(getHeading(page, 'Steps')).toBeVisible();
  for (const word of ['Größe', 'Ölpumpe']) {
    await expect(result.getByText(word, { exact: true })).toHaveCSS('background-color', MARK_COLOR);
  }

  await searchbox.fill('болт');
  await expect(getHeading(page, 'Tags')).toBeVisible();

  await searchbox.fill(shortCode.toLowerCase().replace(/0/g, 'o'));
  await expect(getHeading(page, 'Label codes')).toBeVisible();
  await result.click();
  await expect(getHeading(page, 'Step 1')).toBeVisible();
});
