import { API_URL, captureScreen, expect, VARIED_HOLDINGS, type Scene } from '../support';

async function waitForChart({ page, translate }: Scene): Promise<void> {
  const chart = page.getByRole('img', { name: translate(/past month/, /최근 1개월/) });
  await expect(chart.locator('svg')).toBeVisible();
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
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await capture('sign-in-error');
});

captureScreen('Home without holdings', async ({ page, signIn, translate, capture }) => {
  await signIn();
  await expect(page.getByText(translate('Start with one holding', /한 종목부터/))).toBeVisible();
  await capture('home-empty');
});

captureScreen('Home', async (scene) => {
  const { page, api, signIn, translate, capture } = scene;
  await api.importHoldings(VARIED_HOLDINGS);
  await signIn();
  await waitForChart(scene);
  await capture('home');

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

  await page.getByText(translate('Korean won', /원화|대한민국 원/)).scrollIntoViewIfNeeded();
  await capture('home-extreme-rows');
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
