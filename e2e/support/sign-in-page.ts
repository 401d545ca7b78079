import { expect, type Page } from '@playwright/test';

import { API_URL } from './fixtures';

export async function openSignInPage(page: Page): Promise<Page> {
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText(/Know what moved/)).toBeVisible();
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in' }).last().click();
  return popup;
}

export async function signInByEmailCode(page: Page, email: string): Promise<void> {
  const signInPage = await openSignInPage(page);
  await signInPage.getByLabel(/email/i).fill(email);
  await signInPage.keyboard.press('Enter');
  const codeField = signInPage.getByLabel(/code/i);
  await expect(codeField).toBeVisible();

  const mail = await page.request.get(`${API_URL}/dev/mail`, { params: { email } });
  const { text } = await mail.json();
  await codeField.fill(text.match(/\d{6,}/)[0]);
  await signInPage.locator('form').getByRole('button').first().click();
}
