import { API_URL, captureScreen, expect, VARIED_HOLDINGS, type Scene } from '../support';

async function openReview({ page, signIn, translate }: Scene): Promise<void> {
  await signIn();
  await page.getByRole('button', { name: translate(/^Review/, /^리뷰/) }).click();
}

captureScreen('review', async (scene) => {
  const { page, api, translate, capture } = scene;
  await api.importHoldings(VARIED_HOLDINGS);
  await openReview(scene);
  await expect(
    page.getByText(translate('Largest holding', '가장 큰 자산'), { exact: true }),
  ).toBeVisible();
  await capture('review');

  await page.getByRole('button', { name: translate('Show all', '모두 보기') }).click();
  await capture('review-all-sectors');

  await page
    .getByText(translate('What it leaves out', '무엇이 빠져 있나요'))
    .scrollIntoViewIfNeeded();
  await capture('review-text');

  await api.addHoldings({ symbol: 'KO', market: 'US', quantity: '5' });
  await page
    .getByText(translate(/This review updates/, /리뷰를 새로 써요/))
    .scrollIntoViewIfNeeded();
  await capture('review-pending');

  await page.context().setOffline(true);
  await page
    .getByText(translate(/^You’re offline/, /^오프라인/))
    .last()
    .scrollIntoViewIfNeeded();
  await capture('review-offline');
});

const STATES = {
  loading: undefined,
  writing: { json: { review: null, update_due_at: '2027-01-08T21:30:00Z' } },
  empty: { json: { review: null, update_due_at: null } },
  error: { status: 400, json: { code: 'bad_request' } },
};

for (const [state, response] of Object.entries(STATES)) {
  captureScreen(`review ${state}`, async (scene) => {
    const { page, api, translate, capture } = scene;
    await api.addHoldings({ symbol: 'AAPL', market: 'US', quantity: '2' });
    await page.route(`${API_URL}/review`, (route) => response && route.fulfill(response));
    await openReview(scene);
    await expect(
      page.getByRole('heading', { name: translate('Review', '리뷰'), exact: true }),
    ).toBeVisible();
    await capture(`review-${state}`);
  });
}
