import { expect, test } from './support/fixtures';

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

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1280, height: 900 }, hasTouch: false });

  test('the app runs in a phone-sized window', async ({ page }) => {
    await page.goto('/');
    const button = page.frameLocator('iframe').getByRole('button', SIGN_IN_BUTTON);
    expect(await button.evaluate(() => [window.innerWidth, window.innerHeight])).toEqual([390, 844]);
  });
});
