import { openNewTask } from './support/entryPages';
import { expect, test } from './support/fixtures';
import { getButton, getHeading, submitManualTime } from './support/projectPages';

test.use({ timezoneId: 'Europe/Berlin', locale: 'en-GB' });

test.beforeEach(async ({ page, device, account }) => {
  // The Wednesday after the clocks went forward.
  await page.clock.setSystemTime('2026-04-01T12:00:00Z');
  await openNewTask(device, account);
  await submitManualTime(page, '2026-03-28 23:30', '2026-03-29 03:15');
  await expect(getButton(page, '1 session')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Time').click();
  await expect(getHeading(page, 'No time in this period')).toBeVisible();
});

test('a week’s bars split a session at midnight and lead to its task', async ({ page }) => {
  await getButton(page, 'Previous week').click();

  await expect(getHeading(page, '23 Mar – 29 Mar')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Saturday 28 Mar: 0:30, Coolant pump: 0:30' })).toBeVisible();
  await page.getByRole('img', { name: 'Sunday 29 Mar: 2:15, Coolant pump: 2:15' }).click();
  await getButton(page, /^Remove impeller 2:15/).click();
  await expect(getHeading(page, 'Remove impeller')).toBeVisible();
});

test('shares a month’s timesheet', async ({ page, device }) => {
  await page.getByRole('radio', { name: 'Month' }).click();
  await getButton(page, 'Previous month').click();

  const { fileName, bytes } = await device.receiveSharedFile(getButton(page, 'Share timesheet (CSV)'));

  expect(fileName).toBe('Timesheet 2026-03-01 to 2026-03-31.csv');
  expect(bytes.toString().trim().split('\r\n')).toEqual([
    '"Date","Project","Task","Start","End","Duration","Hours","Source"',
    '"2026-03-28","Coolant pump","Remove impeller","23:30:00","24:00:00","0:30:00",0.5,"Added manually"',
    '"2026-03-29","Coolant pump","Remove impeller","00:00:00","03:15:00","2:15:00",2.25,"Added manually"',
  ]);
});
