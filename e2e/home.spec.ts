import type { Page } from '@playwright/test';

import { disconnectServer, expect, test } from './support';

const APPLE = { symbol: 'AAPL', market: 'US', quantity: '10' };

const getAppleRow = (page: Page) => page.getByRole('button', { name: /^AAPL, 10 shares/ });
const readStorage = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('acceptance check 1: a fresh install shows sample holdings and a brief', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('Sample portfolio')).toBeVisible();
  await expect(page.getByLabel(/^NVDA, \d+ shares, \$[\d,]+\.\d\d, /)).toBeVisible();
  await page.getByRole('button', { name: /min listen/ }).click();
  await expect(page.getByText(/^Data as of /)).toBeVisible();
});

test('acceptance check 10: offline, Home shows "As of" and disables Add', async ({
  page,
  context,
  api,
  signIn,
}) => {
  await api.addHoldings(APPLE);
  await signIn();
  await expect(getAppleRow(page)).toBeVisible();

  await context.setOffline(true);

  await expect(page.getByText(/Total value · As of \w+ \d+, \d+:\d\d\s[AP]M/)).toBeVisible();
  await expect(getAppleRow(page)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add holding' })).toBeDisabled();
});

test('Home recovers without user action when the network returns', async ({
  page,
  context,
  api,
  signIn,
}) => {
  await api.addHoldings(APPLE);
  await signIn();
  await expect(getAppleRow(page)).toBeVisible();
  await context.setOffline(true);
  await api.setQuote('AAPL', 'US', '300', '200');

  await context.setOffline(false);

  await expect(getAppleRow(page)).toContainText('$3,000.00');
  await expect(page.getByRole('button', { name: 'Add holding' })).toBeEnabled();
});

test('cached values survive a restart without the server', async ({ page, api, signIn }) => {
  await api.setQuote('AAPL', 'US', '204', '200');
  await api.addHoldings(APPLE);
  await signIn();
  await expect.poll(() => readStorage(page)).toContain('2040.00');
  await disconnectServer(page);

  await page.reload();

  await expect(page.getByText('You’re offline. Showing saved values.')).toBeVisible();
  await expect(getAppleRow(page)).toContainText('$2,040.00');
});

test('a new price reaches Home without a refresh', async ({ page, api, signIn }) => {
  await api.setQuote('AAPL', 'US', '204', '200');
  await api.addHoldings(APPLE);
  await signIn();
  await expect(getAppleRow(page)).toContainText('$2,040.00');

  await api.setQuote('AAPL', 'US', '210', '200');

  await expect(getAppleRow(page)).toHaveAccessibleName(/\$2,100\.00, \+5\.00%/);
});

test('a new price reaches a visitor without a refresh', async ({ page, api }) => {
  await api.setQuote('NVDA', 'US', '101', '100');
  await page.goto('/');
  await expect(page.getByLabel(/^NVDA, /)).toContainText('+1.00%');

  await api.setQuote('NVDA', 'US', '93', '100');

  await expect(page.getByLabel(/^NVDA, /)).toContainText('−7.00%');
});

test('the currency toggle converts the values and is saved', async ({ page, api, signIn }) => {
  await api.setQuote('AAPL', 'US', '150', '150');
  await api.setFxRate('1400');
  await api.addHoldings(APPLE);
  await signIn();

  await page.getByRole('radio', { name: 'KRW' }).click();

  await expect(getAppleRow(page)).toContainText('₩2,100,000');
  await expect.poll(() => api.send('GET', '/profile')).toMatchObject({ display_currency: 'KRW' });
});

test('dragging across the chart shows the value at past prices', async ({ page, api, signIn }) => {
  await api.addHoldings(APPLE);
  await signIn();
  const chart = page.getByRole('img', { name: /past month/ });

  await chart.hover({ position: { x: 300, y: 30 } });
  await page.mouse.down();
  await chart.hover({ position: { x: 200, y: 30 } });
  await chart.hover({ position: { x: 100, y: 30 } });

  await expect(page.getByText('Value at past prices')).toBeVisible();
});

test('the cache of one account is not shown to the next user', async ({ page, api, signIn }) => {
  await api.addHoldings({ symbol: 'WMT', market: 'US', quantity: '7' });
  await signIn();
  await expect.poll(() => readStorage(page)).toContain('WMT');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('Sample portfolio')).toBeVisible();
  await disconnectServer(page);

  await page.reload();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByText('WMT')).toBeHidden();
  await expect.poll(() => readStorage(page)).not.toMatch(new RegExp(`WMT|${api.email}`));
});

test('a revoked token returns to Sample Home', async ({ page, api, signIn }) => {
  await api.addHoldings(APPLE);
  await signIn();
  await expect(getAppleRow(page)).toBeVisible();

  await api.send('POST', '/auth/signout');

  await expect(page.getByText('Sample portfolio')).toBeVisible();
});
