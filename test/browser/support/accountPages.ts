import { expect, type Locator, type Page } from '@playwright/test';
import type { Credentials } from '../../../protocol/auth';
import { getButton, getHeading } from './projectPages';

export function getTextField(page: Page, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

/** Starts on Sign-in. */
export async function submitCredentials(
  page: Page,
  { email, password }: Credentials,
  action: 'Sign in' | 'Create account' = 'Sign in',
): Promise<void> {
  await page.getByRole('radio', { name: action }).click();
  await getTextField(page, 'E-mail').fill(email);
  await getTextField(page, 'Password').fill(password);
  await getButton(page, action).click();
}

/** Starts on Projects. */
export async function openSettings(page: Page): Promise<void> {
  await getButton(page, /^Settings/).click();
  await expect(getHeading(page, 'Settings')).toBeVisible();
}

/** Starts on Projects and ends on Sign-in. */
export async function signOut(page: Page): Promise<void> {
  await openSettings(page);
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
}
