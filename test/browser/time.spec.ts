import { expect, test } from './support/fixtures';
import {
  createProject,
  createTask,
  getButton,
  getCard,
  getUtcDay,
  pickValue,
  submitManualTime,
} from './support/projectPages';

test.beforeEach(async ({ page, device, account }) => {
  await device.openSignedIn(account);
  await createProject(page, 'Coolant pump');
  await createTask(page, 'Remove impeller');
});

test('acceptance 3: single timer', async ({ page }) => {
  await getButton(page, 'Start timer').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Timer running on Remove impeller')).toBeVisible();

  await createTask(page, 'Inspect bearings');
  await getButton(page, 'Start timer').click();

  await expect(getButton(page, 'Status: In progress')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Timer running on Inspect bearings')).toBeVisible();
  await getCard(page, 'Remove impeller').click();
  await getButton(page, '1 session').click();
  await expect(getButton(page, / – .* Timer /)).toBeVisible();
  await expect(getButton(page, 'Start timer')).toBeVisible();
});

test('acceptance 4: manual time', async ({ page }) => {
  const yesterday = getUtcDay(-1);
  await expect(page.getByRole('timer')).toHaveText('0:00');

  await submitManualTime(page, `${yesterday} 10:00`, `${yesterday} 11:30`);

  await expect(page.getByRole('timer')).toHaveText('1:30');
});

test('a double tap on Stop does not restart the timer', async ({ page }) => {
  await getButton(page, 'Start timer').click();
  await getButton(page, 'Stop timer').evaluate((button: HTMLElement) => {
    const observer = new MutationObserver(() => {
      observer.disconnect();
      button.click();
    });
    observer.observe(button, { attributeFilter: ['aria-label'] });
  });

  await getButton(page, 'Stop timer').click();

  // Writes are serial, so a restart would be stored before this status.
  await getButton(page, 'Status: In progress').click();
  await page.getByRole('radio', { name: 'Blocked' }).click();
  await getButton(page, 'Status: Blocked').waitFor();
  await expect(getButton(page, 'Start timer')).toBeEnabled();
});

test('manual time can end on the next day', async ({ page }) => {
  await submitManualTime(page, '2026-02-10 23:30', '2026-02-11 01:15');

  await expect(page.getByRole('timer')).toHaveText('1:45');
});

test.describe('in Europe/Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('manual time leaves out the hour that daylight saving skips', async ({ page }) => {
    await submitManualTime(page, '2026-03-29 01:30', '2026-03-29 03:30');

    await expect(page.getByRole('timer')).toHaveText('1:00');
    await getButton(page, '1 session').click();
    await expect(getButton(page, /^29 Mar.*1:30.* – .*3:30/)).toBeVisible();
  });
});

for (const { timezoneId, utcOffset } of [
  { timezoneId: 'America/Los_Angeles', utcOffset: '-08:00' },
  { timezoneId: 'Pacific/Auckland', utcOffset: '+13:00' },
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test.beforeEach(async ({ page }) => {
      await getButton(page, 'Edit').click();
      await pickValue(page, 'Due date', '2026-03-01');
      await getButton(page, 'Save').click();
      await getButton(page, 'Edit').waitFor();
    });

    test('a due date is unchanged after three saves', async ({ page }) => {
      for (const notes of ['First', 'Second', 'Third']) {
        await getButton(page, 'Edit').click();
        await page.getByRole('textbox', { name: 'Notes' }).fill(notes);
        await getButton(page, 'Save').click();
      }

      await getButton(page, 'Edit').click();
      await getButton(page, /^Due date: /).click();
      await expect(page.getByLabel('Due date', { exact: true })).toHaveValue('2026-03-01');
    });

    test('a task is overdue from the local day after its due date', async ({ page }) => {
      for (const [localTime, expectedLabel] of [
        ['2026-03-01T23:59', 'Due today'],
        ['2026-03-02T00:00', 'Overdue · 1 Mar'],
      ] as const) {
        await page.clock.setFixedTime(`${localTime}${utcOffset}`);
        await page.reload();
        await expect(getCard(page, 'Coolant pump')).toContainText(expectedLabel);
      }
    });
  });
}
