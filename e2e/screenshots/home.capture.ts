import type { Portfolio } from '@portfolio-brief/api-client';

import { API_URL, captureScreen, expect, VARIED_HOLDINGS, type Scene } from '../support';

function getChart({ page, translate }: Scene) {
  return page.getByRole('img', { name: translate(/past month/, /최근 1개월/) });
}

async function waitForChart(scene: Scene): Promise<void> {
  await expect(getChart(scene).locator('svg')).toBeVisible();
}

captureScreen('Sample Home and Sign-in', async (scene) => {
  const { page, translate, capture } = scene;
  const signInButton = page.getByRole('button', { name: translate('Sign in', '로그인') });
  await page.goto('/');
  await waitForChart(scene);
  await capture('sample-home');

  await signInButton.click();
  await expect(page.getByText(translate(/Know what moved/, /무엇이, 왜/))).toBeVisible();
  await capture('sign-in');

  await page.route(`${API_URL}/auth/start`, (route) => route.abort());
  await signInButton.click();
  // The toast slides in until it is 8 points from the top edge.
  await expect.poll(async () => (await page.getByRole('alert').boundingBox())?.y).toBe(8);
  await capture('sign-in-error');
});

captureScreen('Home without holdings', async ({ page, signIn, translate, capture }) => {
  await signIn();
  await expect(page.getByText(translate('Start with one holding', '한 종목부터'))).toBeVisible();
  await expect(page.getByRole('button', { name: 'AAPL' })).toBeAttached();
  await capture('home-empty');

  await page.context().setOffline(true);
  await expect(page.getByRole('button', { name: 'AAPL' })).toBeDisabled();
  await capture('home-empty-offline');
});

captureScreen('Home', async (scene) => {
  const { page, api, signIn, translate, capture } = scene;
  await api.importHoldings(VARIED_HOLDINGS);
  await signIn();
  await waitForChart(scene);
  await expect(
    page.getByRole('button', { name: translate(/min listen/, /분 듣기/) }),
  ).toBeVisible();
  await capture('home');

  const chart = getChart(scene);
  await chart.hover({ position: { x: 250, y: 30 } });
  await page.mouse.down();
  await chart.hover({ position: { x: 200, y: 30 } });
  await chart.hover({ position: { x: 150, y: 30 } });
  await capture('home-scrubbed');
  await page.mouse.up();

  await page.context().setOffline(true);
  await expect(page.getByText(translate(/You’re offline/, /오프라인/))).toBeVisible();
  await capture('home-offline');
  await page.context().setOffline(false);

  await page.getByRole('button', { name: translate('Hide amounts', '금액 숨기기') }).click();
  await capture('home-hidden');
});

captureScreen('Home with extreme amounts', async (scene) => {
  const { page, api, signIn, translate, capture } = scene;
  await api.importHoldings([
    { symbol: '012450', market: 'KOSPI', quantity: '12345' },
    { symbol: 'BTC', market: 'CRYPTO', quantity: '0.00000042' },
    { symbol: 'KRW', market: 'CASH', quantity: '12345678901' },
  ]);
  await signIn();
  await waitForChart(scene);
  await capture('home-extreme');

  await page.getByText(translate('Korean won', '원화')).scrollIntoViewIfNeeded();
  await capture('home-extreme-rows');
});

captureScreen('Home with missing and delayed prices', async (scene) => {
  const { page, api, signIn, translate, capture } = scene;
  await api.importHoldings(VARIED_HOLDINGS.filter(({ market }) => !market.startsWith('KOS')));
  const portfolio = await api.send<Portfolio>('GET', '/portfolio');
  const holdings = portfolio.holdings.map((holding) =>
    holding.symbol === 'AAPL'
      ? { ...holding, quote: null, day_change_pct: null, value: { usd: null, krw: null } }
      : { ...holding, quote: holding.quote && { ...holding.quote, as_of: '2020-01-02T15:00:00Z' } },
  );
  await page.route(`${API_URL}/portfolio`, (route) =>
    route.fulfill({ json: { ...portfolio, holdings, is_complete: false } }),
  );
  await signIn();
  await waitForChart(scene);
  await capture('home-partial');

  await page.getByText(translate('US dollar', '미국 달러')).scrollIntoViewIfNeeded();
  await capture('home-partial-rows');
});

captureScreen('Home while loading and after an error', async (scene) => {
  const { page, signIn, translate, capture } = scene;
  await page.route(`${API_URL}/portfolio`, () => {});
  await signIn();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('home-loading');

  await page.route(`${API_URL}/portfolio`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: translate('Retry', '다시 시도') })).toBeVisible();
  await capture('home-error');
});

captureScreen('Sample Home after an error and a crash', async ({ page, translate, capture }) => {
  await page.route(`${API_URL}/sample*`, (route) => route.abort());
  await page.goto('/');
  await expect(page.getByRole('button', { name: translate('Retry', '다시 시도') })).toBeVisible();
  await capture('sample-home-error');

  await page.route(`${API_URL}/sample*`, (route) => route.fulfill({ json: { portfolio: {} } }));
  await page.reload();
  await expect(
    page.getByRole('button', { name: translate('Reload', '다시 불러오기') }),
  ).toBeVisible();
  await capture('crash');
});
