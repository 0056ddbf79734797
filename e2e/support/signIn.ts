import type { Page } from '@playwright/test';

import { pressButton } from './phone';

/** Completes the first step of sign-in, and waits for the code cells. */
export async function enterEmail(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await pressButton(page, 'Sign in');
  await page.getByLabel('6-digit code').waitFor();
}
