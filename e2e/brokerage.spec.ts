import {
  API_URL,
  connectBrokerage,
  controlFakeBrokerage,
  expect,
  getPortalButton,
  test,
} from './support';

const SYNCED_ROW = /^VOO, 22 shares.*synced/;
const REVIEW_CARD = /% in one holding/;

test('acceptance check 9: imported holdings are synced, read-only and reviewed', async ({
  page,
  signIn,
}) => {
  await signIn();

  await connectBrokerage(page);

  await expect(page.getByText('1 position not included')).toBeVisible();
  await expect(page.getByRole('button', { name: REVIEW_CARD })).toBeVisible();
  await expect(page.getByText(/^First brief ·/)).toBeVisible();
  await page.getByRole('button', { name: SYNCED_ROW }).click();
  await expect(page.getByText('Synced from Sample Securities')).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Edit|Delete)/ })).toHaveCount(0);
});

test('an import replaces a duplicated manual holding on request', async ({ page, api, signIn }) => {
  await api.addHoldings({ symbol: 'VOO', market: 'US', quantity: '20' });
  await signIn();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Connect a brokerage' }).click();
  await getPortalButton(page, 'Allow').click();

  await page.getByRole('radio', { name: /^Replace/ }).click();
  await page.getByRole('button', { name: 'Import 3 positions' }).click();

  await expect(page.getByRole('button', { name: SYNCED_ROW })).toBeVisible();
  await expect(page.getByRole('button', { name: /^VOO/ })).toHaveCount(1);
});

test('a denied consent can be tried again', async ({ page, signIn }) => {
  await signIn();
  await page.getByRole('button', { name: 'Connect a brokerage' }).click();

  await getPortalButton(page, 'Deny').click();
  await expect(page.getByText('Access wasn’t allowed')).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).click();
  await getPortalButton(page, 'Allow').click();

  await expect(page.getByRole('button', { name: 'Import 3 positions' })).toBeVisible();
});

test('an expired connection is stale until it is reconnected', async ({ page, api, signIn }) => {
  await signIn();
  await connectBrokerage(page);
  await controlFakeBrokerage(page, 'expire-grants');

  await api.send('POST', '/connections/sync');
  await expect(page.getByRole('button', { name: /^VOO, 22 shares.*stale/ })).toBeVisible();
  await page.getByRole('button', { name: 'Reconnect' }).click();
  await getPortalButton(page, 'Allow').click();

  await expect(page.getByRole('button', { name: /^VOO, 22 shares.*synced$/ })).toBeVisible();
});

test('a removed account leaves the total, also after reopening offline', async ({
  page,
  signIn,
}) => {
  await signIn();
  await connectBrokerage(page);
  await expect(page.getByRole('button', { name: REVIEW_CARD })).toBeVisible();
  const getStoredData = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(getStoredData).toContain('"source\\":\\"brokerage');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Disconnect Sample Securities' }).click();
  await page.getByRole('button', { name: 'Disconnect', exact: true }).click();
  await expect.poll(getStoredData).toContain('"holdings\\":[]');
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.routeWebSocket(/\/ws$/, (socket) => socket.close());
  await page.reload();

  await expect(page.getByText('Start with one holding')).toBeVisible();
  await expect(page.getByRole('button', { name: REVIEW_CARD })).toHaveCount(0);
});
