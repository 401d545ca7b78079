import type { Page } from '@playwright/test';

import { expect, test, type ServerApi } from './support';
import { addDays, getLastSaturday, writeDueBriefs, writeWeekendRead } from './support/brief-slots';

const APPLE = { symbol: 'AAPL', market: 'US', quantity: '2' };
const SAMSUNG = { symbol: '005930', market: 'KOSPI', quantity: '10' };

function formatDate(date: string, options: Intl.DateTimeFormatOptions = {}): string {
  const format = { month: 'short', day: 'numeric', timeZone: 'UTC', ...options } as const;
  return new Date(date).toLocaleDateString('en-US', format);
}

/** Runs each weekday of last week just after the Seoul open, and again after the US close. */
async function writeLastWeekBriefs(api: ServerApi): Promise<void> {
  for (const dayOffset of [-5, -4, -3, -2, -1]) {
    const date = addDays(getLastSaturday(), dayOffset);
    await writeDueBriefs(api, `${date}T10:45:00+09:00`);
    await writeDueBriefs(api, `${date}T22:00:00Z`);
  }
}

const getBriefRows = (page: Page, type: string) =>
  page.getByRole('button', { name: new RegExp(`^${type}\\. `) });

test.beforeEach(async ({ api }) => {
  await api.send('PATCH', '/profile', { time_zone: 'America/New_York' });
});

test('acceptance check 5: on a Saturday, the Weekend Read dates Friday’s figures and never says "today"', async ({
  page,
  api,
  signIn,
}) => {
  await api.addHoldings(APPLE);
  const { saturday } = await writeWeekendRead(api);
  const friday = addDays(saturday, -1);
  await page.clock.install({ time: `${saturday}T16:00:00Z` });
  await signIn();

  await page.getByRole('tab', { name: 'Briefs' }).click();
  await getBriefRows(page, 'Weekend Read')
    .filter({ hasText: `Data as of ${formatDate(friday)}` })
    .click();

  const fullDate = formatDate(friday, { weekday: 'short', year: 'numeric' });
  await expect(page.getByText(`Data as of ${fullDate}`)).toBeVisible();
  const figures = page.getByRole('button', { name: /^[$\d].* \(.*\)$/ });
  await expect(figures.first()).toBeVisible();
  await expect(figures.filter({ hasNotText: formatDate(friday) })).toHaveCount(0);
  await expect(page.locator('body')).not.toContainText(/today/i);
});

test('acceptance check 6: a holder of only US stocks gets no Seoul briefs on weekdays', async ({
  page,
  api,
  signIn,
}) => {
  await api.addHoldings(APPLE);
  await writeLastWeekBriefs(api);
  await signIn();

  await page.getByRole('tab', { name: 'Briefs' }).click();

  await expect(getBriefRows(page, 'US close').first()).toBeVisible();
  await expect(page.getByText(/^Next: (US|Weekend)/)).toBeVisible();
  await expect(getBriefRows(page, 'Seoul (open|close)')).toHaveCount(0);
});

test('a holder of a Korean stock gets the Seoul briefs', async ({ page, api, signIn }) => {
  await api.addHoldings(APPLE, SAMSUNG);
  await writeLastWeekBriefs(api);
  await signIn();

  await page.getByRole('tab', { name: 'Briefs' }).click();

  await expect(getBriefRows(page, 'Seoul open').first()).toBeVisible();
  await expect(getBriefRows(page, 'Seoul close').first()).toBeVisible();
});

test('a tap on a figure says when it was measured', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /min listen$/ }).click();

  await page
    .getByRole('button', { name: /^[$\d].* \(.*\)$/ })
    .first()
    .click();

  await expect(page.getByRole('dialog')).toContainText(/Measured\w{3} \d+, \d+:\d\d/);
});
