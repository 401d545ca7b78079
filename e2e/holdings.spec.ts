import type { Page } from '@playwright/test';

import { expect, test } from './support';

const COST_LABEL = 'Cost per share (optional)';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getSharesField(page: Page) {
  return page.getByRole('textbox', { name: 'Shares' });
}

async function openSearchResult(page: Page, query: string, resultName: RegExp) {
  await page.getByLabel('Search', { exact: true }).fill(query);
  await getButton(page, resultName).click();
}

test('acceptance check 2: a popular ticker leads to a first brief', async ({
  page,
  api,
  signIn,
}) => {
  await api.setQuote('AAPL', 'US', '204', '200');
  await signIn();
  await expect(getButton(page, 'Add your first holding')).toBeVisible();

  await getButton(page, 'AAPL').click();
  await expect(page.getByLabel(COST_LABEL)).toHaveValue('204');
  await getSharesField(page).fill('2');
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^AAPL, 2 shares, \$408\.00, \+2\.00%/)).toBeVisible();
  await expect(getButton(page, /^First brief · .*min listen$/)).toBeVisible();
});

test('acceptance check 3: a KOSPI holding is valued in dollars', async ({ page, api, signIn }) => {
  await api.setQuote('035420', 'KOSPI', '77000', '70000');
  await api.setFxRate('1400');
  await signIn();

  await getButton(page, 'Add your first holding').click();
  await openSearchResult(page, '네이버', /^Naver, 035420/);
  await getSharesField(page).fill('10');
  await page.getByLabel(COST_LABEL).fill('70,000');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('radio', { name: 'USD' })).toBeChecked();
  await expect(getButton(page, /^Naver, 10 shares, \$550\.00/)).toBeVisible();
});

test('acceptance check 4: a quantity of 0 blocks Save', async ({ page, signIn }) => {
  await signIn();
  await getButton(page, 'AAPL').click();

  await getSharesField(page).fill('0');

  await expect(page.getByRole('alert')).toHaveText('Enter more than 0 shares.');
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('a second entry merges as the form previews', async ({ page, api, signIn }) => {
  await api.addHoldings({ symbol: 'BRK.B', market: 'US', quantity: '10', cost_per_unit: '100' });
  await signIn();
  await getButton(page, 'Add holding').click();
  await openSearchResult(page, 'brk-b', /^BRK\.B, Berkshire/);
  await getSharesField(page).fill('30');
  await page.getByLabel(COST_LABEL).fill('$200');
  await expect(page.getByLabel('New average cost, $175.00')).toBeVisible();

  await getButton(page, 'Save').click();

  await getButton(page, /^BRK\.B, 40 shares/).click();
  await expect(page.getByLabel('Average cost, $175.00')).toBeVisible();
});

test('cash is added in won', async ({ page, api, signIn }) => {
  await api.setFxRate('1400');
  await signIn();
  await getButton(page, 'Add your first holding').click();
  await page.getByRole('radio', { name: 'Cash' }).click();
  await page.getByRole('radio', { name: 'Korean won' }).click();
  await page.getByLabel('Amount').fill('700,000');

  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Korean won, ₩700,000, \$500\.00/)).toBeVisible();
});

test.describe('Holding Detail', () => {
  test.beforeEach(async ({ page, api, signIn }) => {
    await api.setQuote('KO', 'US', '70', '69');
    await api.addHoldings({ symbol: 'KO', market: 'US', quantity: '10', cost_per_unit: '50' });
    await signIn();
    await getButton(page, /^KO, 10 shares/).click();
  });

  test('an edit changes the gain', async ({ page }) => {
    await getButton(page, 'Edit').click();
    await getSharesField(page).fill('20');

    await getButton(page, 'Save').click();

    await expect(page.getByLabel('Gain against cost, +$400.00 (+40.00%)')).toBeVisible();
  });

  test('a deletion returns to the empty Home', async ({ page }) => {
    await getButton(page, 'Delete holding').click();

    await getButton(page, 'Delete').click();

    await expect(getButton(page, 'Add your first holding')).toBeVisible();
  });

  test('dragging on the chart shows a past close', async ({ page }) => {
    const chart = page.getByRole('img', { name: /^Price from/ });
    await chart.hover({ position: { x: 60, y: 60 } });

    await page.mouse.down();
    await chart.hover({ position: { x: 120, y: 60 } });
    await chart.hover({ position: { x: 180, y: 60 } });

    await expect(page.getByText(/^\w{3} \d+ to \w{3} \d+$/)).toBeVisible();
  });
});
