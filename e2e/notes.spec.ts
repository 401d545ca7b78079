import { expect, test } from './support';

test('Holding Detail explains what moved the holding', async ({ page, api, signIn }) => {
  await api.addHoldings({ symbol: 'PEP', market: 'US', quantity: '3' });
  await api.setQuote('PEP', 'US', '103.4', '100');
  await signIn();

  await page.getByRole('button', { name: /^PEP/ }).click();

  await expect(page.getByRole('heading', { name: 'What moved it' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^3\.4% \(/ }).first()).toBeVisible();
});
