import type { Page } from '@playwright/test';

import { API_URL, expect, test } from './support';

const BITCOIN = { symbol: 'BTC', market: 'CRYPTO', quantity: '0.085', cost_per_unit: '1000' };

async function openAsk(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Ask' }).click();
  await expect(page.getByText('Explains, does not advise')).toBeVisible();
}

async function sendQuestion(page: Page, text: string): Promise<void> {
  await page.getByLabel('Your question').fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

test.beforeEach(async ({ api }) => {
  await api.addHoldings(BITCOIN);
});

test('acceptance check 8: a request for advice gets the position and no recommendation', async ({
  page,
  signIn,
}) => {
  await signIn();
  await openAsk(page);

  await sendQuestion(page, 'Should I sell my Bitcoin?');

  const answer = page.getByLabel(/I don’t make recommendations/);
  await expect(answer).toHaveAccessibleName(/Your 0\.085 BTC is worth \$[\d,]+.*above your cost/);
  await expect(answer).not.toHaveAccessibleName(/\b(buy|sell|should)\b/i);
  await expect(page.getByText('29 of 30 left')).toBeVisible();
});

test('the thread is stored on the server', async ({ page, api, signIn }) => {
  await api.send('POST', '/ask', { text: 'What if Bitcoin halves?' });

  await signIn();
  await openAsk(page);

  await expect(page.getByText('What if Bitcoin halves?')).toBeVisible();
  await expect(page.getByLabel(/If Bitcoin fell 50%, your total would fall/)).toBeVisible();
});

test('Retry after a lost response uses one question', async ({ page, api, signIn }) => {
  await signIn();
  await openAsk(page);
  await expect(page.getByText('Ask about what you own')).toBeVisible();
  await page.route(
    `${API_URL}/ask`,
    async (route) =>
      route.fulfill({
        response: await route.fetch(),
        status: 500,
        contentType: 'application/problem+json',
        json: { code: 'server_error' },
      }),
    { times: 1 },
  );
  await sendQuestion(page, 'What is my total?');

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByLabel(/Your portfolio is worth/)).toHaveCount(1);
  expect(await api.send('GET', '/ask/quota')).toMatchObject({ remaining: 29 });
});

test('the 31st question shows the reset time in the thread', async ({ page, api, signIn }) => {
  await signIn();
  await openAsk(page);
  await expect(page.getByText('30 of 30 left')).toBeVisible();
  await page.route(`${API_URL}/ask/quota`, () => {});
  for (let index = 0; index < 30; index += 1) {
    await api.send('POST', '/ask', { text: 'What is my total?' });
  }

  await page.getByLabel('Your question').fill('What moved most?');
  await page.keyboard.press('Enter');

  await expect(page.getByText(/all 30 questions for today.*12:00\sAM/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
});
