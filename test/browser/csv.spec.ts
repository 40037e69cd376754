import { expect, test } from './support/fixtures';
import { createProject, getButton, getCard } from './support/projectPages';

const TYPED_FILE = [
  'Jobs for the van',
  '',
  'Title;Due;Status;Remarques',
  'Vidange;06/02/2025;Peut-être;Huile 5W-30',
  '=Clean filter;07/03/2025;Done;',
].join('\r\n');

test('a typed spreadsheet is corrected in the preview, imported offline and exported', async ({
  page,
  device,
  account,
}) => {
  await device.openSignedIn(account);
  await createProject(page, 'Van');
  await device.goOffline();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Import, export and backup').click();
  await getButton(page, 'Import tasks from CSV').click();

  await device.pickFile(getButton(page, 'Choose file'), {
    fileName: 'van.csv',
    bytes: Buffer.from(TYPED_FILE, 'latin1'),
  });
  await expect(page.getByText('save it as “CSV UTF-8”')).toBeVisible();
  await device.pickFile(getButton(page, 'Choose another file'), {
    fileName: 'van.csv',
    bytes: Buffer.from(TYPED_FILE),
  });
  await expect(page.getByText('“Peut-être” is not one of these')).toBeVisible();
  await expect(getButton(page, 'Import tasks')).toBeDisabled();

  await getButton(page, /^Status/).click();
  await page.getByRole('radio', { name: 'Not imported' }).click();
  await getButton(page, /^Notes/).click();
  await page.getByRole('radio', { name: 'Remarques' }).click();
  await page.getByRole('radio', { name: '6 Feb 2025' }).click();
  await getButton(page, 'Import 2 tasks').click();
  await expect(getCard(page, 'Vidange')).toBeVisible();

  await getButton(page, 'More actions').click();
  await getButton(page, 'Import, export and backup').click();
  const { fileName, bytes } = await device.receiveSharedFile(getButton(page, 'Export tasks as CSV'));
  expect(fileName).toBe('Van.csv');
  expect(bytes.toString().split('\r\n')).toEqual([
    '\ufeff"Title","Notes","Status","Priority","Due date","Progress"',
    '"Vidange","Huile 5W-30","To do","Medium","2025-02-06",0',
    `"'=Clean filter","","To do","Medium","2025-03-07",0`,
    '',
  ]);
});
