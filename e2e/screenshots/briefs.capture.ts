import type { Brief } from '@portfolio-brief/api-client';

import { API_URL, captureScreen, expect, test, VARIED_HOLDINGS, type Scene } from '../support';
import { writeWeekendRead } from '../support/brief-slots';

const BRIEF_LIST_URL = new RegExp(`^${API_URL}/briefs(\\?.*)?$`);
const BRIEF_URL = new RegExp(`^${API_URL}/briefs/[\\w-]{36}$`);

async function openBriefsTab({ page, signIn, translate }: Scene): Promise<void> {
  await signIn();
  await page.getByRole('tab', { name: translate('Briefs', '브리핑') }).click();
}

async function openBrief({ page, translate }: Scene, typeNames: [string, string]): Promise<void> {
  const name = new RegExp(`^${translate(...typeNames)}\\. `);
  await page.getByRole('button', { name }).first().click();
}

/** Applies `changes` to each brief that the reader fetches. */
async function overrideBrief({ page }: Scene, changes: Partial<Brief>): Promise<void> {
  await page.route(BRIEF_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...changes } });
  });
}

// A refetch can still be inside a route handler when the test ends.
test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

captureScreen('briefs and reader', async (scene) => {
  const { page, api, translate, capture } = scene;
  await api.importHoldings(VARIED_HOLDINGS);
  await writeWeekendRead(api);
  await openBriefsTab(scene);
  await expect(page.getByText(translate(/^Next: /, /^다음: /))).toBeVisible();
  await expect(
    page.getByText(translate('Weekend Read', '주말 리뷰'), { exact: true }),
  ).toBeVisible();
  await capture('briefs');

  await openBrief(scene, ['US close', '미국 마감']);
  await expect(page.getByRole('slider')).toBeVisible();
  await capture('reader');

  await page.getByRole('button', { name: translate('Skip forward', '앞으로') }).click();
  await page.getByRole('button', { name: translate('Play', '재생'), exact: true }).click();
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', /^(1[6-9]|[2-9]\d)$/);
  await capture('reader-playing');

  await page.getByText(translate('Explains, does not', '설명만 하고')).scrollIntoViewIfNeeded();
  await capture('reader-sources');

  await page
    .getByRole('button', { name: /^[$\d].* \(.*\)$/ })
    .first()
    .click();
  await capture('reader-figure');

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: translate('Back', '뒤로'), exact: true }).click();
  await page.context().setOffline(true);
  await capture('briefs-offline-playing');

  await openBrief(scene, ['Seoul close', '서울 마감']);
  await capture('reader-offline');
});

captureScreen('reader with huge amounts and no audio', async (scene) => {
  const { page, api, translate, capture } = scene;
  await api.importHoldings([
    { symbol: '005930', market: 'KOSPI', quantity: '98765432' },
    { symbol: '247540', market: 'KOSDAQ', quantity: '12345678' },
  ]);
  await writeWeekendRead(api);
  await overrideBrief(scene, { audio_status: 'unavailable', audio_url: null });
  await openBriefsTab(scene);
  await openBrief(scene, ['Weekend Read', '주말 리뷰']);
  await expect(page.getByText(translate('Audio isn’t available', '오디오가 없어요'))).toBeVisible();
  await capture('reader-no-audio');
});

captureScreen('reader with hidden amounts', async (scene) => {
  const { page, api, signIn, translate, capture } = scene;
  await api.addHoldings({ symbol: 'NVDA', market: 'US', quantity: '85' });
  await signIn();
  await page.getByRole('button', { name: translate('Hide amounts', '금액 숨기기') }).click();
  await page.getByRole('button', { name: translate(/^First brief ·/, /^첫 브리핑 ·/) }).click();
  await expect(page.getByRole('slider')).toBeVisible();
  await capture('reader-hidden');
});

captureScreen('brief in progress', async (scene) => {
  const { page, api, translate, capture } = scene;
  await api.importHoldings(VARIED_HOLDINGS);
  await overrideBrief(scene, { status: 'generating' });
  await page.route(BRIEF_LIST_URL, async (route) => {
    const response = await route.fetch();
    const { results } = (await response.json()) as { results: Brief[] };
    const queuedBriefs = results.map((brief) => ({ ...brief, status: 'queued', audio_url: null }));
    await route.fulfill({ response, json: { results: queuedBriefs, next_cursor: null } });
  });
  await scene.signIn();
  await expect(page.getByText(translate('Writing your first', '첫 브리핑을 쓰고'))).toBeVisible();
  await capture('home-writing-brief');

  await page.getByRole('tab', { name: translate('Briefs', '브리핑') }).click();
  await openBrief(scene, ['First brief', '첫 브리핑']);
  await capture('reader-writing');
});

captureScreen('reader of a failed brief', async (scene) => {
  const { page, api, translate, capture } = scene;
  await api.importHoldings(VARIED_HOLDINGS);
  await overrideBrief(scene, { status: 'failed' });
  await openBriefsTab(scene);
  await openBrief(scene, ['First brief', '첫 브리핑']);
  await expect(page.getByText(translate('Your next one', '다음 브리핑은'))).toBeVisible();
  await capture('reader-failed');
});

captureScreen('briefs without content', async (scene) => {
  const { page, translate, capture } = scene;
  await openBriefsTab(scene);
  await expect(page.getByText(translate('No briefs yet', '아직 브리핑이 없어요'))).toBeVisible();
  await capture('briefs-empty');
});

captureScreen('briefs loading and failing', async (scene) => {
  const { page, translate, capture } = scene;
  await page.route(BRIEF_LIST_URL, () => undefined);
  await openBriefsTab(scene);
  await capture('briefs-loading');

  await expect(page.getByRole('button', { name: translate('Retry', '다시 시도') })).toBeVisible();
  await capture('briefs-error');
});
