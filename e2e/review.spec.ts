import { expect, test } from './support';

test('a first holding gets a review that opens from Home', async ({ page, api, signIn }) => {
  await api.addHoldings({ symbol: 'MSFT', market: 'US', quantity: '3' });
  await signIn();

  await page.getByRole('button', { name: /100.0% in one holding/ }).click();

  await expect(page.getByLabel('Technology, 100%')).toBeVisible();
});

test('a second change within ten minutes shows a pending update', async ({ page, api, signIn }) => {
  await api.addHoldings({ symbol: 'MSFT', market: 'US', quantity: '3' });
  await signIn();
  await page.getByRole('button', { name: /100.0% in one holding/ }).click();

  await api.addHoldings({ symbol: 'KO', market: 'US', quantity: '5' });

  await expect(page.getByText(/This review updates at about/)).toBeVisible();
});
