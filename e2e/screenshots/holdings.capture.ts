import type { Portfolio } from '@portfolio-brief/api-client';

import { captureScreen, expect, VARIED_HOLDINGS } from '../support';

captureScreen('Add Holding', async ({ page, api, signIn, translate, capture }) => {
  await api.addHoldings({ symbol: 'BTC', market: 'CRYPTO', quantity: '0.085' });
  await signIn();
  await page.getByRole('button', { name: translate('Add holding', '종목 추가') }).click();
  await expect(page.getByRole('button', { name: 'AAPL' })).toBeVisible();
  await capture('add-holding');

  const searchField = page.getByRole('textbox', { name: translate('Search', '검색') });
  await searchField.fill('sam');
  await expect(page.getByRole('button', { name: /^SAM,/ })).toBeVisible();
  await capture('add-holding-search');

  await searchField.fill('zzzz');
  await expect(page.getByText(/zzzz/)).toBeVisible();
  await capture('add-holding-no-match');

  await page.getByRole('radio', { name: translate('Cash', '현금'), exact: true }).click();
  await capture('add-holding-cash');

  await page.getByRole('radio', { name: translate('Stock or crypto', '주식·가상자산') }).click();
  await page.getByRole('button', { name: 'BTC', exact: true }).click();
  const quantityField = page.getByRole('textbox', { name: translate('Quantity', '보유 수량') });
  await quantityField.fill('0');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('holding-form-error');

  await quantityField.fill('85.5');
  await page.getByRole('radio', { name: translate('Korean won', '원화') }).click();
  await capture('holding-form-merge');

  await page.context().setOffline(true);
  await expect(
    page.getByRole('button', { name: translate('Save', '저장'), exact: true }),
  ).toBeDisabled();
  await capture('holding-form-offline');

  await page.getByRole('button', { name: translate('Back', '뒤로'), exact: true }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('holding-form-discard');
});

captureScreen('Holding Detail', async ({ page, api, signIn, translate, capture }) => {
  await api.addHoldings(...VARIED_HOLDINGS, {
    symbol: '329180',
    market: 'KOSPI',
    quantity: '123456',
    cost_per_unit: '1000',
  });
  await signIn();
  const chart = page.getByRole('img', { name: translate(/^Price from/, /가격 흐름/) });
  const backButton = page.getByRole('button', { name: translate('Back', '뒤로'), exact: true });

  await page.getByRole('button', { name: /^NVDA,/ }).click();
  await expect(chart).toBeVisible();
  await expect(page.getByText(translate(/^Price as of/, /시세 기준$/))).toBeAttached();
  await capture('holding-detail');

  await page.getByRole('button', { name: translate('Edit', '수정'), exact: true }).click();
  await expect(page.getByRole('textbox')).toHaveCount(2);
  await capture('holding-form-edit');
  await backButton.click();

  await page.getByRole('radio', { name: translate('1 year', '1년') }).click();
  await chart.hover({ position: { x: 60, y: 60 } });
  await page.mouse.down();
  await chart.hover({ position: { x: 120, y: 60 } });
  await chart.hover({ position: { x: 200, y: 60 } });
  await capture('holding-detail-scrubbed');
  await page.mouse.up();

  await page.getByRole('button', { name: translate('Delete holding', '보유 내역 삭제') }).click();
  await capture('holding-detail-delete');
  await page.getByRole('button', { name: translate('Cancel', '취소') }).click();

  await backButton.click();
  await page.getByRole('button', { name: /^HD/ }).click();
  await expect(chart).toBeVisible();
  await capture('holding-detail-long');

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: translate('Edit', '수정') })).toBeDisabled();
  await capture('holding-detail-offline');
  await page.context().setOffline(false);

  await backButton.click();
  await page.getByRole('button', { name: translate(/^US dollar,/, /^미국 달러,/) }).click();
  await capture('holding-detail-cash');
});

captureScreen('Holding form while loading and after an error', async (scene) => {
  const { page, signIn, translate, capture } = scene;
  await page.route('**/instruments/US/AAPL', () => {});
  await page.route('**/instruments/US/NVDA', (route) => route.fulfill({ status: 404 }));
  await signIn();

  await page.getByRole('button', { name: 'AAPL' }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('holding-form-loading');

  await page.getByRole('button', { name: translate('Back', '뒤로'), exact: true }).click();
  await page.getByRole('button', { name: 'NVDA' }).click();
  await expect(page.getByRole('button', { name: translate('Retry', '다시 시도') })).toBeVisible();
  await capture('holding-form-load-error');
});

captureScreen('Holding Detail without a price, and deleted', async (scene) => {
  const { page, api, signIn, translate, capture } = scene;
  await api.importHoldings([{ symbol: 'TSLA', market: 'US', quantity: '12' }]);
  const portfolio = await api.send<Portfolio>('GET', '/portfolio');
  const value = { usd: null, krw: null };
  const holdings = portfolio.holdings.map((holding) => ({ ...holding, quote: null, value }));
  await page.route('**/portfolio', (route) => route.fulfill({ json: { ...portfolio, holdings } }));
  await signIn();

  await page.getByRole('button', { name: /^TSLA,/ }).click();
  await expect(page.getByText(translate('Not entered', '입력 안 함'))).toBeVisible();
  await capture('holding-detail-no-price');

  await page.unroute('**/portfolio');
  await api.send('DELETE', `/holdings/${holdings[0]?.id}`);
  await expect(page.getByText(translate(/is gone/, /없는 종목/))).toBeVisible();
  await capture('holding-detail-missing');
});

captureScreen('Split notice', async ({ page, api, signIn, translate, capture }) => {
  await api.addHoldings({ symbol: 'TSLA', market: 'US', quantity: '12', cost_per_unit: '75' });
  const portfolio = await api.send<Portfolio>('GET', '/portfolio');
  const notice = { date: '2027-01-07', numerator: 4, denominator: 1, previous_quantity: '3' };
  const holdings = portfolio.holdings.map((holding) => ({ ...holding, split_notice: notice }));
  await page.route('**/portfolio', (route) => route.fulfill({ json: { ...portfolio, holdings } }));
  await page.route('**/TSLA/history*', (route) => route.fulfill({ status: 500 }));
  await signIn();

  await page.getByRole('button', { name: /^TSLA,/ }).click();

  await expect(page.getByText(translate(/load the chart/, /차트를 불러오지/))).toBeVisible();
  await capture('holding-detail-split-and-chart-error');
});
