import type { Page } from '@playwright/test';

import { API_URL, expect, test } from './support';

async function openSignInPage(page: Page): Promise<Page> {
  await page.goto('/');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText(/Know what moved/)).toBeVisible();
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in' }).last().click();
  return popup;
}

async function signInByEmailCode(page: Page, email: string): Promise<void> {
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

test('a new address signs up by e-mail code and lands on Add Holding', async ({ page }) => {
  await signInByEmailCode(page, `${crypto.randomUUID().slice(0, 8)}@example.com`);

  await expect(page.getByRole('heading', { name: 'Add holding' })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Start with one holding')).toBeVisible();
});

test('an investor signs in by e-mail code and lands on Home', async ({ page, api }) => {
  await api.addHoldings({ symbol: 'TSLA', market: 'US', quantity: '3' });

  await signInByEmailCode(page, api.email);

  await expect(page.getByRole('button', { name: /^TSLA, 3 shares/ })).toBeVisible();
});

test('closing the browser leaves the visitor on Sign-in', async ({ page }) => {
  const signInPage = await openSignInPage(page);

  await signInPage.close();

  await expect(page.getByRole('button', { name: 'Sign in' }).last()).toBeEnabled();
});
