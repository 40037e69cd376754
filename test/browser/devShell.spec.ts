import { signOut, submitCredentials } from './support/accountPages';
import { getNoteInput, openNewTask, reopenTask } from './support/entryPages';
import { expect, test } from './support/fixtures';
import { getButton } from './support/projectPages';

const SIGN_IN_BUTTON = { name: 'Sign in', exact: true };

test('a second tab waits with a message until the first one closes', async ({ page, context }) => {
  await page.goto('/');
  await page.getByRole('button', SIGN_IN_BUTTON).waitFor();

  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Benchtag is open in another tab')).toBeVisible();

  await page.close();
  await expect(secondTab.getByRole('button', SIGN_IN_BUTTON)).toBeVisible();
});

test('seven accounts in one browser lose no local work', async ({ page, device, site, account }) => {
  await openNewTask(device, account);
  await getButton(page, 'Add entry').click();
  await getNoteInput(page).fill('Cover off');
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep draft').click();
  await getButton(page, /^Continue your draft/).waitFor();
  await page.reload();

  for (let count = 0; count < 6; count++) {
    await signOut(page);
    await submitCredentials(page, await site.server.registerAccount());
  }
  await signOut(page);
  await submitCredentials(page, account);

  await reopenTask(page);
  await expect(getButton(page, /^Continue your draft/)).toContainText('Cover off');
});

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false });

  test('the app runs in a phone-sized window', async ({ page }) => {
    await page.goto('/');
    const button = page.frameLocator('iframe').getByRole('button', SIGN_IN_BUTTON);
    expect(await button.evaluate(() => [window.innerWidth, window.innerHeight])).toEqual([390, 844]);
  });
});
