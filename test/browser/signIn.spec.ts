import { getTextField, openSettings, signOut, submitCredentials } from './support/accountPages';
import { expect, test } from './support/fixtures';
import { createProject, getButton, getCard } from './support/projectPages';

const DAY_MS = 24 * 60 * 60_000;

test.afterEach(({ site }) => site.server.clock.reset());

test('a wrong password is reported inline and the typed values stay', async ({ page, account }) => {
  await page.goto('/');

  await submitCredentials(page, { ...account, password: 'wrong-password' });

  await expect(page.getByRole('alert')).toHaveText('The e-mail or password is wrong.');
  await expect(getTextField(page, 'E-mail')).toHaveValue(account.email);
  await expect(getTextField(page, 'Password')).toHaveValue('wrong-password');
});

test('creating an account with a taken address is reported inline', async ({ page, account }) => {
  await page.goto('/');

  await submitCredentials(page, account, 'Create account');

  await expect(page.getByRole('alert')).toContainText('already has an account');
});

test('the first sign-in needs a connection', async ({ page, device, account }) => {
  await device.goOffline();
  await page.goto('/');
  await submitCredentials(page, account);
  await expect(page.getByRole('alert')).toHaveText('You are offline');

  await device.goOnline();
  await getButton(page, 'Sign in').click();

  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('a sign-in that gets no response shows a spinner and then times out', async ({ page, account }) => {
  await page.clock.install();
  await page.route('**/auth/login', () => {});
  await page.goto('/');
  await Promise.all([page.waitForRequest('**/auth/login'), submitCredentials(page, account)]);
  await expect(getButton(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');

  await page.clock.fastForward(15_000);

  await expect(page.getByRole('alert')).toContainText('took too long');
});

test('a later launch opens offline', async ({ page, device, account }) => {
  await page.goto('/');
  await submitCredentials(page, account);
  await createProject(page, 'Lathe gearbox');

  await device.goOffline();
  await page.goto('/');

  await expect(getCard(page, 'Lathe gearbox')).toBeVisible();
});

test('a mailed code sets a new password and signs in', async ({ page, site, account }) => {
  await page.goto('/');
  await getTextField(page, 'E-mail').fill(account.email);
  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send code').click();
  await getTextField(page, 'New password').fill('feeler-gauge');
  await getTextField(page, 'Code').fill((await site.server.readResetCode(account.email)).toLowerCase());
  await getButton(page, 'Save and sign in').click();

  await signOut(page);
  await submitCredentials(page, { ...account, password: 'feeler-gauge' });

  await expect(page.getByText('No projects yet')).toBeVisible();
});

test('an expired session leads to Sign-in and unsent work is sent afterwards', async ({
  page,
  device,
  site,
  account,
  addDevice,
}) => {
  await device.openSignedIn(account);
  await expect(page.getByText('No projects yet')).toBeVisible();
  await device.goOffline();
  await createProject(page, 'Lathe gearbox');
  site.server.clock.advance(181 * DAY_MS);

  await device.goOnline();
  await expect(page.getByText('Your session has expired')).toBeVisible();
  await expect(getTextField(page, 'E-mail')).toHaveValue(account.email);
  await submitCredentials(page, account);
  await openSettings(page);
  await expect(page.getByText('Up to date')).toBeVisible();

  const secondDevice = await addDevice();
  await secondDevice.openSignedIn(account);
  await expect(getCard(secondDevice.page, 'Lathe gearbox')).toBeVisible();
});

test('two accounts on one device each see only their own work', async ({ page, device, site, account }) => {
  await device.openSignedIn(account);
  await expect(page.getByText('No projects yet')).toBeVisible();
  await device.goOffline();
  await createProject(page, 'Lathe gearbox');
  await getButton(page, 'Back').click();
  await signOut(page);
  await device.goOnline();

  await submitCredentials(page, await site.server.registerAccount());
  await expect(page.getByText('No projects yet')).toBeVisible();
  await createProject(page, 'Coolant pump');
  await getButton(page, 'Back').click();
  await expect(getCard(page, 'Lathe gearbox')).toBeHidden();
  await signOut(page);
  await submitCredentials(page, account);

  await expect(getCard(page, 'Lathe gearbox')).toBeVisible();
  await expect(getCard(page, 'Coolant pump')).toBeHidden();
});

test("one account's search and filters do not reach the next", async ({ page, device, site, account }) => {
  await device.openSignedIn(account);
  await createProject(page, 'Lathe gearbox');
  await getButton(page, 'Back').click();
  await signOut(page);
  await submitCredentials(page, await site.server.registerAccount());
  await createProject(page, 'Coolant pump');
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Archived' }).click();
  await page.getByRole('searchbox').fill('pump');

  await signOut(page);
  await submitCredentials(page, account);

  await expect(page.getByRole('searchbox')).toBeEmpty();
  await expect(getCard(page, 'Lathe gearbox')).toBeVisible();
});
