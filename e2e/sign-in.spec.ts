import { expect, openSignInPage, signInByEmailCode, test } from './support';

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
