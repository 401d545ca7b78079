import { API_URL, captureScreen, controlFakeBrokerage, expect, getPortalButton } from '../support';

captureScreen('brokerage', async ({ page, api, signIn, translate, capture }) => {
  const getButton = (english: string | RegExp, korean: string | RegExp) =>
    page.getByRole('button', { name: translate(english, korean) }).last();
  await api.addHoldings({ symbol: 'MSFT', market: 'US', quantity: '4' });
  await signIn();
  await page.getByRole('tab', { name: translate('Settings', '설정') }).click();

  await getButton('Connect a brokerage', '증권사 연결').click();
  await expect(getPortalButton(page, 'Deny')).toBeVisible();
  await capture('brokerage-portal');

  await getButton('Close', '닫기').click();
  await capture('brokerage-cancelled');

  await getButton('Try again', '다시 시도').click();
  await getPortalButton(page, 'Deny').click();
  await expect(getButton('Try again', '다시 시도')).toBeVisible();
  await capture('brokerage-denied');

  await getButton('Try again', '다시 시도').click();
  await getPortalButton(page, 'Allow').click();
  await page.getByRole('radio', { name: translate(/^Replace/, /^바꾸기/) }).click();
  await capture('brokerage-confirm');

  await getButton('Import 3 positions', '3개 종목 가져오기').click();
  await getButton('See why', '이유 보기').click();
  await capture('brokerage-not-included');

  await page.reload();
  await page.getByRole('tab', { name: translate('Settings', '설정') }).click();
  await getButton(/^Disconnect/, /연결 해제$/).evaluate((button) =>
    button.scrollIntoView({ block: 'center' }),
  );
  await capture('brokerage-connected');

  await controlFakeBrokerage(page, 'expire-grants');
  await api.send('POST', '/connections/sync');
  await expect(getButton(/^Reconnect/, /다시 연결$/)).toBeVisible();
  await capture('brokerage-stale-settings');

  await getButton(/^Disconnect/, /연결 해제$/).click();
  await capture('brokerage-disconnect');

  await page.reload();
  await expect(getButton('Reconnect', '다시 연결')).toBeVisible();
  await capture('brokerage-stale-home');

  await getButton(/^VOO/, /^VOO/).click();
  await page.getByText(translate(/^Synced from/, /연동 종목$/)).scrollIntoViewIfNeeded();
  await capture('brokerage-stale-holding');
});

captureScreen('brokerage unavailable', async ({ page, signIn, translate, capture }) => {
  await page.route(`${API_URL}/connections`, (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({
          status: 503,
          contentType: 'application/problem+json',
          json: { code: 'brokerage_not_configured' },
        })
      : route.continue(),
  );
  await signIn();
  await page.getByRole('button', { name: translate('Connect a brokerage', '증권사 연결') }).click();
  await expect(page.getByRole('button', { name: translate('Done', '완료') })).toBeVisible();
  await capture('brokerage-unavailable');
});
