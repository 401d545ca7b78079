import path from 'node:path';

import type { Portfolio } from '@portfolio-brief/api-client';

import { expect, test, VARIED_HOLDINGS, type ServerApi } from './support';
import { chooseFile } from './support/choose-file';

const KOREAN_SAMPLE = path.join(
  __dirname,
  '../apps/server/portfolio_brief/portfolio/tests/samples/korean_positions.csv',
);

async function getPositions(api: ServerApi) {
  const { holdings } = await api.send<Portfolio>('GET', '/portfolio');
  return holdings
    .map((holding) => [holding.symbol, holding.quantity, holding.cost_per_unit].join(' '))
    .sort();
}

test('a Korean brokerage file is saved only after confirmation', async ({ page, api, signIn }) => {
  await signIn();
  await page
    .getByRole('button', { name: /Import/ })
    .last()
    .click();

  await chooseFile(page, 'Choose a CSV file', KOREAN_SAMPLE);
  await expect(page.getByLabel(/^Samsung Electronics, 10 shares at ₩71,000/)).toBeVisible();
  expect(await getPositions(api)).toEqual([]);
  await page.getByRole('button', { name: 'Import 3 positions' }).click();

  await expect(page.getByRole('button', { name: /^Samsung Electronics, 10 shares/ })).toBeVisible();
  expect(await getPositions(api)).toEqual([
    '000660 1200 185500',
    '005930 10 71000',
    '247540 15 162400',
  ]);
});

test('a newer file replaces one holding and removes another', async ({ page, api, signIn }) => {
  await api.addHoldings(
    { symbol: 'AAPL', market: 'US', quantity: '10', cost_per_unit: '100' },
    { symbol: 'VOO', market: 'US', quantity: '2' },
  );
  await signIn();
  await page.getByRole('button', { name: 'Add holding' }).click();
  await page.getByRole('button', { name: /Import/ }).click();

  await chooseFile(page, 'Choose a CSV file', { text: 'Ticker;Shares;Avg Cost\nAAPL;12,5;180,25' });
  await page.getByRole('radio', { name: /^Replace/ }).click();
  await expect(page.getByText('10 shares now, 12.5 shares after')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Remove VOO, 2 shares' }).click();
  await page.getByRole('button', { name: 'Import 1 position' }).click();

  await expect(page.getByRole('button', { name: /^AAPL, 12\.5 shares/ })).toBeVisible();
  expect(await getPositions(api)).toEqual(['AAPL 12.5 180.25']);
});

test('an export imports back to the same portfolio', async ({ page, api, signIn }) => {
  await api.addHoldings(...VARIED_HOLDINGS);
  const expectedPositions = await getPositions(api);
  await signIn();
  await page.getByRole('tab', { name: 'Settings' }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Export/ }).click();
  const exportPath = await (await downloadPromise).path();
  const { holdings } = await api.send<Portfolio>('GET', '/portfolio');
  await Promise.all(holdings.map(({ id }) => api.send('DELETE', `/holdings/${id}`)));

  await signIn();
  await page
    .getByRole('button', { name: /Import/ })
    .last()
    .click();
  await chooseFile(page, 'Choose a CSV file', exportPath);
  await page.getByRole('button', { name: 'Import 7 positions' }).click();

  await expect(page.getByText('Imported 7 positions')).toBeVisible();
  expect(await getPositions(api)).toEqual(expectedPositions);
});

test('the day change’s lines add up to its total', async ({ page, api, signIn }) => {
  await api.addHoldings(...VARIED_HOLDINGS);
  await signIn();

  await page.getByRole('button', { name: /\$.*\(.*%\)/ }).click();

  const lines = page.getByLabel(/^(US stocks & ETFs|KOSPI|KOSDAQ|Crypto|Exchange rate|Total), /);
  await expect(lines).toHaveCount(6);
  const labels = await lines.evaluateAll((elements) => elements.map((line) => line.ariaLabel));
  const cents = labels.map((label) =>
    Number(label?.split(', ')[1]?.replace('−', '-').replace(/[$,.]/g, '')),
  );
  const totalCents = cents.pop();
  expect(cents.reduce((sum, amount) => sum + amount)).toBe(totalCents);
});
